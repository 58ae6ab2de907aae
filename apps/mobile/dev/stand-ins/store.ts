import type { Profile, ReceiptRequest } from '@forelook/contract';
import axios from 'axios';
import type { StoreClient, StoreOutcome, TokenStore } from '@/lib/services';

type NextPurchase = StoreOutcome['status'] | 'failed';

/** The phone's side of the dev server's store. Its customer is whoever is signed in. */
export function createStore(apiUrl: string, tokenStore: TokenStore) {
  const http = axios.create({ baseURL: apiUrl });
  let next: NextPurchase = 'purchased';

  const asUser = async () => ({ headers: { authorization: `Bearer ${await tokenStore.read()}` } });
  const customer = async () => (await http.get<Profile>('/me', await asUser())).data.id;
  const change = async (accountId: string, action: 'subscribe' | 'lapse') =>
    (await http.post<ReceiptRequest>(`/dev/store/${accountId}/${action}`, {})).data;

  const storeClient: StoreClient = {
    store: 'apple',
    loadOffer: async () => ({ price: '$3.99', period: { unit: 'month', count: 1 } }),
    async buy(accountId) {
      const status = next;
      next = 'purchased';
      if (status === 'failed') throw new Error('The store declined the payment.');
      if (status !== 'purchased') return { status };
      return { status, receipt: (await change(accountId, 'subscribe')).receipt };
    },
    receipts: async () => (await http.get<string[]>(`/dev/store/${await customer()}`)).data,
    finish: async () => {},
    onReceipt: () => () => {},
  };

  const controls = {
    /** Sets how the next purchase ends. The one after it succeeds again. */
    async nextPurchase(outcome: NextPurchase) {
      next = outcome;
    },
    /** Ends the subscription at the store, and has the server look at it now. */
    async lapse() {
      await http.post('/billing/verify', await change(await customer(), 'lapse'), await asUser());
    },
    /** Renews at the store alone, so that Restore has something to bring back. */
    async renew() {
      await change(await customer(), 'subscribe');
    },
  };

  return { storeClient, controls };
}
