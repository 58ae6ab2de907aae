import { usageSchema, type Usage } from '@forelook/contract';
import { Controller, Get } from '@nestjs/common';
import { CurrentUser, type User } from '../auth/access';
import { Answers } from '../http/answers';
import { UsageService } from './usage.service';

@Controller('usage')
export class UsageController {
  constructor(private readonly usage: UsageService) {}

  @Get()
  @Answers(usageSchema)
  read(@CurrentUser() user: User): Promise<Usage> {
    return this.usage.of(user);
  }
}
