import type { Profile, ReceiptRequest, Store } from '@forelook/contract';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { Clock } from '../clock';
import type { SubscriptionRow } from '../database/schema/subscriptions';
import { ApiError } from '../http/api-error';
import { describeError } from '../logging/describe-error';
import type { ServerServices } from '../services';
import { SERVICES } from '../tokens';
import type { Purchase } from './store-verifier';
import { type Claim, SubscriptionLedger } from './subscription-ledger';
import { plusExpiry } from './timing';

/** A signed transaction from Apple, and a purchase token from Google. */
const RECEIPT_SHAPES: Record<Store, RegExp> = {
  apple: /^eyJ[\w-]+\.eyJ[\w-]+\.[\w-]+$/,
  google: /^\w[\w.-]{23,1023}$/,
};

@Injectable()
export class BillingService {
  private readonly logger = new Logger('Billing');

  constructor(
    @Inject(SERVICES) private readonly services: ServerServices,
    private readonly ledger: SubscriptionLedger,
    private readonly clock: Clock,
  ) {}

  subscriptionOf(userId: string): Promise<Profile['subscription']> {
    return this.ledger.latestPaid(userId);
  }

  /** Sets the user's tier from what the store says now. A real but ended purchase is no error. */
  async redeem(userId: string, { store, receipt }: ReceiptRequest): Promise<void> {
    if (!RECEIPT_SHAPES[store].test(receipt)) throw new ApiError('invalid_receipt');
    const verifier = this.services.stores[store];
    if (!verifier) throw new ApiError('billing_unavailable');
    const purchaseId = await verifier.identify(receipt);
    if (!purchaseId) throw new ApiError('invalid_receipt');

    const claim = { store, purchaseId, userId };
    const answer = await this.ask(claim);
    if (!answer) {
      await this.ledger.defer(claim);
      throw new ApiError('store_unavailable');
    }
    if (!answer.purchase) throw new ApiError('invalid_receipt');
    const ownerId = await this.deliver(claim, answer.purchase, answer.askedAt);
    if (ownerId !== userId) throw new ApiError('purchase_taken');
  }

  /** Brings a kept purchase up to date. False when its store could not be asked. */
  async refresh(row: SubscriptionRow): Promise<boolean> {
    const answer = await this.ask(row);
    if (!answer) {
      await this.ledger.settleTier(row.userId);
    } else if (answer.purchase) {
      await this.deliver(row, answer.purchase, answer.askedAt);
    } else if (row.expiresAt) {
      // A store that has forgotten a purchase has not refunded it: what was paid for runs out.
      const runningOut = { accountId: null, grantedUntil: row.expiresAt, renews: false };
      await this.ledger.record(row, runningOut, answer.askedAt);
    } else {
      await this.ledger.forgetUnpaid(row);
    }
    return answer !== null;
  }

  /** True only when every store that the user bought from answers that nothing is paid for. */
  async confirmLapse(userId: string): Promise<boolean> {
    for (const row of await this.ledger.ownedBy(userId)) {
      if (!(await this.refresh(row))) return false;
    }
    return plusExpiry(null, await this.ledger.ownedBy(userId), this.clock.now()) === null;
  }

  private async ask({ store, purchaseId }: Claim) {
    const verifier = this.services.stores[store];
    if (!verifier) return null;
    const askedAt = this.clock.now();
    try {
      return { askedAt, purchase: await verifier.lookUp(purchaseId) };
    } catch (error) {
      this.logger.warn({ msg: 'store did not answer', store, error: describeError(error) });
      return null;
    }
  }

  // Plus is granted before the store hears of it. If telling it fails, the next check does so.
  private async deliver(claim: Claim, purchase: Purchase, askedAt: Date) {
    const ownerId = await this.ledger.record(claim, purchase, askedAt);
    if (ownerId) {
      await purchase.acknowledge?.().catch((error: unknown) => {
        this.logger.warn({ msg: 'purchase not acknowledged', error: describeError(error) });
      });
    }
    return ownerId;
  }
}
