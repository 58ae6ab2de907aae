import {
  type Profile,
  profileSchema,
  type ReceiptRequest,
  receiptRequestSchema,
} from '@forelook/contract';
import { Body, Controller, Post } from '@nestjs/common';
import { CurrentUser, type User } from '../auth/access';
import { Database } from '../database/database';
import { Answers } from '../http/answers';
import { RateLimiter } from '../http/rate-limiter';
import { ProfileService } from '../profile/profile.service';
import { BillingService } from './billing.service';

/** The stores ration their answers, and one user must not use up everyone's. */
const RECEIPTS_PER_USER = { name: 'receipts', max: 120 };

@Controller('billing')
export class BillingController {
  constructor(
    private readonly billing: BillingService,
    private readonly profiles: ProfileService,
    private readonly database: Database,
    private readonly limiter: RateLimiter,
  ) {}

  @Post('verify')
  @Answers(profileSchema)
  async verify(
    @CurrentUser() user: User,
    @Body({ schema: receiptRequestSchema }) request: ReceiptRequest,
  ): Promise<Profile> {
    await this.limiter.take(this.database.orm, RECEIPTS_PER_USER, user.id);
    await this.billing.redeem(user.id, request);
    return this.profiles.present(user.id);
  }
}
