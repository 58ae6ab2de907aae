import { Module } from '@nestjs/common';
import { BillingController } from './billing.controller';
import { BillingService } from './billing.service';
import { RenewalsJob } from './renewals.job';
import { SubscriptionLedger } from './subscription-ledger';

@Module({
  controllers: [BillingController],
  providers: [BillingService, RenewalsJob, SubscriptionLedger],
  exports: [BillingService],
})
export class BillingModule {}
