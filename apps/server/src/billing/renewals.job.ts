import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { describeError } from '../logging/describe-error';
import { BillingService } from './billing.service';
import { SubscriptionLedger } from './subscription-ledger';

const BATCH_SIZE = 5;

/** Follows renewals, grace, refunds and lapses by asking the stores, so it needs no webhook. */
@Injectable()
export class RenewalsJob {
  private readonly logger = new Logger('Renewals');

  constructor(
    private readonly ledger: SubscriptionLedger,
    private readonly billing: BillingService,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async run(): Promise<void> {
    try {
      let due;
      do {
        due = await this.ledger.takeDue(BATCH_SIZE);
        await Promise.all(due.map((row) => this.billing.refresh(row)));
      } while (due.length > 0);
    } catch (error) {
      this.logger.error({ msg: 'job failed', error: describeError(error) });
    }
  }
}
