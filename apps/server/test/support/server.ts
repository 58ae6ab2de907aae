import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { loadSettings } from '../../src/config/settings';
import { createServer } from '../../src/create-server';
import { migrateDatabase } from '../../src/database/migrate';
import { createLog } from '../../src/logging/log';
import type { ServerServices } from '../../src/services';
import { createClient } from './client';
import { createTestClock, DAY } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { TEST_ENV } from './env';
import { createFixedScorer, createMailbox, readFromLink } from './stand-ins';

interface Overrides {
  services?: Partial<ServerServices>;
  env?: Record<string, string | undefined>;
  /** Shared with another server, and so not dropped by `close`. */
  database?: TestDatabase;
}

/** Listed from Fastify's creation on, so that a route added outside Nest is seen too. */
const routeLists = new WeakMap<object, { method: string; path: string }[]>();
subscribe('fastify.initialization', ({ fastify }) => {
  routeLists.set(fastify, []);
  fastify.addHook('onRoute', ({ method, url }) => {
    routeLists.get(fastify).push(...[method].flat().map((one) => ({ method: one, path: url })));
  });
});

export const newLink = (query = '') => `https://news.example.com/${randomUUID()}${query}`;
export const newEmail = () => `${randomUUID()}@example.com`;

/** The real server on a loopback port and a throwaway database. Its services are stand-ins. */
export async function startTestServer(overrides: Overrides = {}) {
  const database = overrides.database ?? (await createTestDatabase());
  const dropOwn = async () => void (overrides.database || (await database.drop()));
  try {
    const server = await startOn(database, overrides);
    return { ...server, close: () => server.app.close().finally(dropOwn) };
  } catch (error) {
    await dropOwn();
    throw error;
  }
}

async function startOn(database: TestDatabase, overrides: Overrides) {
  const settings = loadSettings({
    ...TEST_ENV,
    DATABASE_URL: database.url,
    DATABASE_TLS: 'off',
    DATABASE_POOL_SIZE: '5',
    REQUESTS_PER_MINUTE: '1000000',
    CODES_PER_CALLER_HOURLY: '1000000',
    ...overrides.env,
  });
  const mailbox = createMailbox();
  const clock = createTestClock();
  const services: ServerServices = {
    mailer: mailbox,
    reader: readFromLink,
    thumbnailer: async () => null,
    scorer: createFixedScorer(),
    stores: {},
    identityProviders: {},
    clock,
    ...overrides.services,
  };

  await migrateDatabase(settings);
  const logs: string[] = [];
  const log = createLog('info', { write: (line) => logs.push(line) });
  const app = await createServer(settings, services, log);
  const routes = routeLists.get(app.getHttpAdapter().getInstance());
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const anonymous = createClient(url);

  const setPlusExpiry = (userId: string, expiresAt: Date | null) =>
    database.query('update profiles set plus_expires_at = $2 where id = $1', [userId, expiresAt]);

  /** Signs in by emailed code, as a new user unless an address is given. */
  async function signIn({ email = newEmail(), plus = false, timezone = undefined } = {}) {
    await anonymous.post('/auth/email', { email });
    const code = mailbox.codeFor(email);
    const { body } = await anonymous.post('/auth/verify', { email, code, timezone });
    const { token, profile } = body;
    if (plus) await setPlusExpiry(profile.id, new Date(+services.clock.now() + 30 * DAY));
    const client = createClient(url, token);
    return {
      ...client,
      id: profile.id,
      email,
      token,
      check: async (link = newLink(), extra = {}) =>
        (await client.post('/checks', { url: link, ...extra })).body,
      used: async () => (await client.get('/usage')).body.count,
    };
  }

  return {
    ...anonymous,
    ...{ app, url, settings, services, database, clock, mailbox, logs, routes },
    signIn,
    setPlusExpiry,
    as: (token: string) => createClient(url, token),
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
