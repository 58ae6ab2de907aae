import { randomUUID } from 'node:crypto';
import { Account } from './account';
import { accountRoutes, publicRoutes } from './account-routes';
import { checkRoutes } from './check-routes';
import { historyRoutes } from './history-routes';
import { Refusal, refuse } from './refusal';
import { createSwitches } from './switches';
import { serve } from './transport';

export { daysAgo, reflection, scoredCheck } from './checks';

const ROUTES = { ...publicRoutes, ...accountRoutes, ...checkRoutes, ...historyRoutes };

/** The API without a database or a web to read. `test/contract` holds it to the real one. */
export function createMemoryApi() {
  const switches = createSwitches();

  async function answer(request) {
    try {
      const account = server.sessions.get(request.token);
      if (!account && !(request.route in publicRoutes)) refuse('unauthorized');
      const handle = ROUTES[request.route] ?? refuse('not_found');
      const body = await handle({ ...request, server, account });
      if (body === undefined) return { status: 204 };
      return { status: 200, body: typeof body === 'string' ? body : JSON.stringify(body) };
    } catch (error) {
      if (error instanceof Refusal) return error.reply;
      throw error;
    }
  }

  const server = {
    ...switches.controls,
    /** Every request that left a phone: `{ route, id, query, body, token }`. */
    requests: [],
    capabilities: { providers: ['apple', 'google'], stores: ['apple', 'google'] },
    syncPageSize: 200,
    /** By link, or `image`: fields of its check, a `failure` code, and `readMs` and `scoreMs`. */
    pages: new Map(),
    /** The last sign-in code, by email. */
    codes: new Map(),
    /** The email behind each identity token. */
    identities: new Map(),
    /** `{ accountId, days }`, by receipt. */
    purchases: new Map(),
    accounts: new Map(),
    sessions: new Map(),

    /** Returns an address for one phone, which gets through while `isOnline` says so. */
    connect: (isOnline = () => true) =>
      serve(async ({ method, path, ...rest }) => {
        if (!isOnline()) return null;
        const [, kind, id, action = ''] =
          /^\/(checks|goals)\/(?!image$)([^/]+)(.*)/.exec(path) ?? [];
        const route = `${method} ${id ? `/${kind}/:id${action}` : path}`;
        const request = { route, id, ...rest };
        server.requests.push(request);
        return switches.pass(route, () => answer(request));
      }),
    sent: (route) => server.requests.filter((request) => request.route === route),

    /** Finds the account, or creates it. */
    account(email) {
      if (!server.accounts.has(email)) server.accounts.set(email, new Account(email));
      return server.accounts.get(email);
    },
    openSession(email, timezone = undefined) {
      const [account, token] = [server.account(email), randomUUID()];
      if (timezone) account.moveTo(timezone);
      server.sessions.set(token, account);
      return { token, profile: account.profile() };
    },
    expireSessions(account) {
      for (const [token, owner] of server.sessions) {
        if (owner === account) server.sessions.delete(token);
      }
    },
    deleteAccount(account) {
      server.expireSessions(account);
      server.accounts.delete(account.email);
    },
  };
  return server;
}
