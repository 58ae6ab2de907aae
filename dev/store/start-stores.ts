import { randomUUID } from 'node:crypto';
import { APP_ID, PLUS_PRODUCT_ID, type ReceiptRequest, type Store } from '@forelook/contract';
import { addMonths } from 'date-fns';
import { createVerifiers } from '../../apps/server/src/billing/create-verifiers';
import { serveAppStore, signTransaction } from './app-store';
import { mintChain } from './certificates';
import { serveGooglePlay } from './google-play';
import { createLoopback, issueKey } from './loopback';
import type { Books, Subscription } from './subscription';

/** Both stores on loopback, and the server's real verifiers pointed at them. */
export async function startStores() {
  const books: Books = new Map();
  const chain = await mintChain();
  const keys = { apple: issueKey('ec'), google: issueKey('rsa') };
  const { app, faults, listen } = createLoopback();
  serveAppStore(app, books, chain, keys.apple.publicKey);
  serveGooglePlay(app, books, keys.google.publicKey);
  const url = await listen();

  const verifiers = createVerifiers(
    {
      APP_STORE_ISSUER_ID: randomUUID(),
      APP_STORE_KEY_ID: 'LOOPBACK00',
      APP_STORE_PRIVATE_KEY: keys.apple.privateKey,
      GOOGLE_PLAY_CLIENT_EMAIL: 'billing@forelook.test',
      GOOGLE_PLAY_PRIVATE_KEY: keys.google.privateKey,
    },
    {
      apple: {
        rootFingerprint: chain.rootFingerprint,
        urls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
      },
      google: { url, tokenUrl: `${url}/token` },
    },
  );

  /** Enters a month of Plus in the books. A change to `subscription` changes the store's answers. */
  async function sell(store: Store, terms: Partial<Subscription>) {
    const subscription: Subscription = {
      id: randomUUID(),
      appId: APP_ID,
      productId: PLUS_PRODUCT_ID,
      state: 'active',
      paidUntil: addMonths(Date.now(), 1),
      renews: true,
      environment: 'Production',
      acknowledged: false,
      ...terms,
    };
    books.set(subscription.id, subscription);
    const request: ReceiptRequest = {
      store,
      receipt: store === 'apple' ? await signTransaction(chain, subscription) : subscription.id,
    };
    return { subscription, request };
  }

  return { verifiers, books, chain, faults, sell, close: () => app.close() };
}
