import { loadSettings } from '../apps/server/src/config/settings';
import { createServer } from '../apps/server/src/create-server';
import { migrateDatabase } from '../apps/server/src/database/migrate';
import { createReader } from '../apps/server/src/preview/create-reader';
import type { Network } from '../apps/server/src/preview/net/network';
import { createThumbnailer } from '../apps/server/src/preview/net/thumbnailer';
import { createServices } from '../apps/server/src/services';
import { ensureDatabase } from './database';
import { startDevIdentity } from './identity';
import type { Inbox } from './inbox/inbox';
import { mountInboxPage } from './inbox/page';
import { startSampleFetcher } from './sample-web/sample-fetcher';
import { createSeeder } from './seed/seeder';
import { TEST_LOGINS } from './seed/test-logins';
import { DEV_ENV } from './settings';
import { startDevStore } from './store';

/** The real server with the stand-ins handed in. Links other than the samples go to `outside`. */
export async function createDevServer(inbox: Inbox, outside: Network) {
  const settings = loadSettings({
    ...DEV_ENV,
    LOG_LEVEL: 'warn',
    ...process.env,
    SMTP_URL: inbox.smtpUrl,
  });
  await ensureDatabase(settings);
  await migrateDatabase(settings);

  const [fetcher, store, identity] = await Promise.all([
    startSampleFetcher(outside),
    startDevStore(),
    startDevIdentity(Object.values(TEST_LOGINS).map(({ email }) => email)),
  ]);
  const services = {
    ...createServices(settings, outside),
    fetcher,
    reader: createReader(fetcher),
    thumbnailer: createThumbnailer(fetcher),
    stores: store.stores,
    identityProviders: identity.identityProviders,
  };

  const app = await createServer(settings, services);
  const fastify = app.getHttpAdapter().getInstance();
  store.mount(fastify);
  identity.mount(fastify);
  mountInboxPage(fastify, inbox);
  return { app, fastify, settings, seeder: createSeeder(app, services, store) };
}
