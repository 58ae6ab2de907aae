import { SchedulerRegistry } from '@nestjs/schedule';
import { afterAll, beforeEach } from 'vitest';
import { startStores } from '../../../../dev/store/start-stores';
import { RenewalsJob } from '../../src/billing/renewals.job';
import { DAY } from '../support/clock';
import { useServer } from '../support/use-server';

/** Leaves it to the test to run the jobs. */
export function stopSchedule({ app }) {
  app
    .get(SchedulerRegistry)
    .getCronJobs()
    .forEach((job) => job.stop());
}

/** A server whose real verifiers talk to loopback stores. Each test starts with no purchases. */
export async function useStores() {
  const stores = await startStores();
  const server = useServer({ services: { stores: stores.verifiers } });
  beforeEach(async () => {
    stopSchedule(server);
    stores.faults.outage = null;
    await server.database.query('delete from subscriptions');
  });
  afterAll(stores.close);

  /** A new user who has paid the store for 30 days, and not yet told the server. */
  async function buyer(store, terms = {}) {
    const user = await server.signIn();
    const paidUntil = server.clock.in(30 * DAY);
    const sale = await stores.sell(store, { accountId: user.id, paidUntil, ...terms });
    return {
      ...user,
      ...sale,
      verify: (request = sale.request) => user.post('/billing/verify', request),
      profile: async () => (await user.get('/me')).body,
    };
  }

  async function subscriber(store, terms = {}) {
    const user = await buyer(store, terms);
    await user.verify();
    return user;
  }

  async function runJobAfter(ms) {
    server.clock.advance(ms);
    await server.app.get(RenewalsJob).run();
  }

  return { server, stores, buyer, subscriber, runJobAfter };
}
