import {
  type Profile,
  profileSchema,
  type ReceiptRequest,
  receiptRequestSchema,
} from '@forelook/contract';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { CurrentUser, type User } from '../auth/access';
import { ProfileService } from '../profile/profile.service';
import { BillingService } from './billing.service';

@Controller('billing')
export class BillingController {
  constructor(
    private readonly billing: BillingService,
    private readonly profiles: ProfileService,
  ) {}

  @Post('verify')
  @HttpCode(200)
  @ApiOperation({ summary: 'Confirm a receipt with its store, and set the tier from it' })
  @ApiOkResponse({ standardSchema: profileSchema })
  async verify(
    @CurrentUser() user: User,
    @Body({ schema: receiptRequestSchema }) request: ReceiptRequest,
  ): Promise<Profile> {
    await this.billing.redeem(user.id, request);
    return this.profiles.present(user.id);
  }
}
