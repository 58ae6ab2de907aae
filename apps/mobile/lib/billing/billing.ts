import type { Profile } from '@forelook/contract';
import { ApiError } from '@/lib/api/api-error';
import { createLane, ignore, shareRuns } from '@/lib/async/lane';
import { heardNow, type UserProfile } from '@/lib/auth/profile';
import { isOffline, type UserBase } from '@/lib/runtime/base';
import type { Offer } from '@/lib/services';

const RETRY_MS = 60_000;

interface Billing {
  /** Null when the store has no offer, or the server could not verify a purchase from it. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<'purchased' | 'pending' | 'cancelled'>;
  restore(): Promise<'restored' | 'nothing'>;
  entitlement(): Pick<Profile, 'tier' | 'plusExpiresAt'>;
  /** Quietly settles what the store still holds: a purchase cut short, an approval, a renewal. */
  recover(): Promise<void>;
}

function storeFailed(error: unknown): never {
  throw ApiError.from(error, 'billing_unavailable');
}

export function createBilling(base: UserBase, profile: UserProfile, onTier: () => void): Billing {
  const { api, capabilities, lifetime } = base;
  const { storeClient } = base.services;
  const { store } = storeClient;
  const lane = createLane();
  /** Receipts that the server has ruled on since the app started. */
  const answered = new Set<string>();
  let cancelRetry: (() => void) | undefined;

  const entitlement = () => ({
    tier: profile.tier(),
    plusExpiresAt: profile.store.getState().profile?.plusExpiresAt ?? null,
  });

  function recoverLater(askedSeconds = 0) {
    cancelRetry?.();
    cancelRetry = lifetime.after(Math.max(RETRY_MS, askedSeconds * 1000), recover);
  }

  /** The store goes on offering a receipt until it is finished, so an outage loses nothing. */
  async function settle(receipt: string) {
    try {
      const verified = await api.verifyReceipt({ store, receipt });
      const tierChanged = verified.tier !== entitlement().tier;
      profile.store.setState(heardNow(verified));
      if (tierChanged) onTier();
    } catch (error) {
      const { isFinal, retryAfterSeconds } = ApiError.from(error);
      if (isFinal) answered.add(receipt);
      else recoverLater(retryAfterSeconds);
      throw error;
    }
    await storeClient.finish(receipt).then(() => answered.add(receipt), ignore);
  }

  const recover = shareRuns(lane, async () => {
    if (isOffline(base) || lifetime.signal.aborted) return;
    for (const receipt of await storeClient.receipts({ refresh: false }).catch(() => [])) {
      if (!answered.has(receipt)) await settle(receipt).catch(ignore);
    }
  });

  lifetime.hold(
    storeClient.onReceipt((receipt) => {
      answered.delete(receipt);
      lane(() => settle(receipt)).catch(ignore);
    }),
  );

  return {
    entitlement,
    recover,
    async getOffer() {
      await capabilities.refresh();
      if (!capabilities.store.getState().stores.includes(store)) return null;
      return storeClient.loadOffer().catch(storeFailed);
    },
    async purchase() {
      const buyer = profile.store.getState().profile;
      const canVerify = capabilities.store.getState().stores.includes(store);
      if (!buyer || !canVerify) throw ApiError.of('billing_unavailable');

      const outcome = await storeClient.buy(buyer.id).catch(storeFailed);
      if (outcome.status !== 'purchased') return outcome.status;
      await lane(() => settle(outcome.receipt));
      return entitlement().tier === 'plus' ? 'purchased' : 'pending';
    },
    async restore() {
      const errors: unknown[] = [];
      for (const receipt of await storeClient.receipts({ refresh: true }).catch(storeFailed)) {
        await lane(() => settle(receipt)).catch((error: unknown) => errors.push(error));
      }
      if (entitlement().tier === 'plus') return 'restored';
      if (errors.length > 0) throw errors[0];
      return 'nothing';
    },
  };
}
