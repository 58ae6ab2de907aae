import { randomUUID } from 'node:crypto';
import { createHttpApi } from '@/lib/api/http-api';
import { createMemoryApi } from './memory-api';

/** The phone's app store. `outcome` is how purchases end: a status, or an error to throw. */
function createAppStore(server) {
  const listeners = new Set();
  const appStore = {
    outcome: 'purchased',
    held: [],
    finished: [],
    /** A purchase that the store has taken money for. */
    sell(accountId, days = 30) {
      const receipt = randomUUID();
      server.purchases.set(receipt, { accountId, days });
      appStore.held.push(receipt);
      return receipt;
    },
    announce: (receipt) => listeners.forEach((listener) => listener(receipt)),
  };

  const storeClient = {
    store: 'apple',
    loadOffer: async () => ({ price: '$3.99', period: { unit: 'month', count: 1 } }),
    async buy(accountId) {
      const status = appStore.outcome;
      if (status instanceof Error) throw status;
      return status === 'purchased' ? { status, receipt: appStore.sell(accountId) } : { status };
    },
    receipts: async () => [...appStore.held],
    finish: async (receipt) => void appStore.finished.push(receipt),
    onReceipt(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { appStore, storeClient };
}

function createShares() {
  const undelivered = [];
  let listener = null;
  return {
    /** Shares text with the app, whether or not it is running. `link` makes it a deep link. */
    share(text, kind = 'share') {
      if (listener) listener({ kind, text });
      else undelivered.push({ kind, text });
    },
    incomingShares(next) {
      listener = next;
      undelivered.splice(0).forEach((incoming) => next(incoming));
      return () => (listener = null);
    },
  };
}

/** `services` for `createApp` or `createRuntime`, with what a test needs to drive and inspect them. */
export function createTestServices(server = createMemoryApi(), isOnline = undefined) {
  const { appStore, storeClient } = createAppStore(server);
  const { share, incomingShares } = createShares();
  const keychain = { token: null };
  const thumbnailFiles = new Set();

  const services = {
    api: createHttpApi(server.connect(isOnline)),
    storeClient,
    incomingShares,
    platformSignIn: jest.fn(async () => null),
    shareFile: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    tokenStore: {
      read: async () => keychain.token,
      write: async (token) => void (keychain.token = token),
      clear: async () => void (keychain.token = null),
    },
    thumbnails: {
      async keep(checkId) {
        thumbnailFiles.add(`${checkId}.jpg`);
        return `${checkId}.jpg`;
      },
      uriOf: (path) => `file:///thumbnails/${path}`,
      remove: async (path) => void thumbnailFiles.delete(path),
      discard: jest.fn(async () => {}),
      clear: async () => thumbnailFiles.clear(),
    },
  };
  return { services, server, share, appStore, keychain, thumbnailFiles };
}
