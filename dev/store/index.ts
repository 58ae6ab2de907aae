import type { FastifyInstance } from 'fastify';
import { signTransaction } from './app-store';
import { startStores } from './start-stores';
import type { Subscription } from './subscription';

interface ForAccount {
  Params: { accountId: string };
}

/** A store where each Forelook account has one subscription, and nothing is charged. */
export async function startDevStore() {
  const { verifiers, books, chain, sell, close } = await startStores();

  async function subscribe(accountId: string, terms?: Partial<Subscription>) {
    return (await sell('apple', { id: accountId, accountId, ...terms })).request;
  }

  /** Adds the routes that the app's store stand-in calls. */
  function mount(server: FastifyInstance): void {
    server.get<ForAccount>('/dev/store/:accountId', async ({ params }) => {
      const subscription = books.get(params.accountId);
      return subscription?.state === 'active' ? [await signTransaction(chain, subscription)] : [];
    });
    server.post<ForAccount>('/dev/store/:accountId/subscribe', ({ params }) =>
      subscribe(params.accountId),
    );
    server.post<ForAccount>('/dev/store/:accountId/lapse', ({ params }) =>
      subscribe(params.accountId, { state: 'expired', paidUntil: new Date(), renews: false }),
    );
  }

  return { stores: verifiers, subscribe, mount, close };
}
