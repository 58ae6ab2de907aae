import { exportQuerySchema, type ExportFormat } from '@forelook/contract';
import { Controller, Delete, Get, HttpCode, Query, type StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { CurrentUser, type User } from '../auth/access';
import { AccountService } from './account.service';

@Controller('me')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get('export')
  @ApiProduces('application/json', 'text/csv')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  export(
    @CurrentUser() user: User,
    @Query({ schema: exportQuerySchema }) { format }: { format: ExportFormat },
  ): Promise<StreamableFile> {
    return this.account.export(user, format);
  }

  @Delete()
  @HttpCode(204)
  delete(@CurrentUser() user: User): Promise<void> {
    return this.account.delete(user);
  }
}
