import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createClient } from '../../../apps/server/test/support/client';
import { createTestDatabase } from '../../../apps/server/test/support/database';
import { TEST_ENV } from '../../../apps/server/test/support/env';
import { startLoopbackWeb } from '../../../apps/server/test/support/loopback-web';
import { createGate } from '../../../apps/server/test/support/stand-ins';
import { startInbox } from '../../../dev/inbox/inbox';
import { SAMPLES } from '../../../dev/sample-web/samples';
import { startServerProcess } from '../../support/server-process';
import { signInByMail } from '../../support/sign-in';

const { url: ARTICLE, page: HTML } = SAMPLES.article;

/** The same page each time, as a new item. */
export const newLink = () => `${ARTICLE}?copy=${randomUUID()}`;

/** A database, a mail server and a web, among which real server processes are started. */
export async function startWorld() {
  const database = await createTestDatabase();
  const web = await startLoopbackWeb({ [ARTICLE]: HTML });
  const servers = [];

  const world = {
    database,
    inbox: await startInbox(),

    async startServer(env = {}) {
      const server = await startServerProcess('test/faults/support/server.ts', {
        ...TEST_ENV,
        DATABASE_URL: database.url,
        DATABASE_TLS: 'off',
        SMTP_URL: world.inbox.smtpUrl,
        WEB_PORT: String(web.port),
        ...env,
      });
      servers.push(server);
      return server;
    },

    async signIn(server, { plus = false } = {}) {
      const { token, profile } = await signInByMail(server.url, world.inbox);
      const own = (statement) => database.query(statement, [profile.id]);
      if (plus) await own(`update profiles set plus_expires_at = now() + '1 day' where id = $1`);
      return {
        at: ({ url }) => createClient(url, token),
        charged: async () =>
          (
            await own('select coalesce(sum(count), 0)::int n from daily_usage where user_id = $1')
          )[0].n,
        /** How many of the user's checks have each status. */
        stored: async () =>
          tally(
            (await own('select status from checks where user_id = $1')).map((row) => row.status),
          ),
      };
    },

    /** A site that takes requests, and answers none until it is released. */
    holdSite() {
      const gate = createGate();
      const address = web.serve(`https://${randomUUID()}.example/story`, async (_, response) => {
        await gate.pass();
        response.writeHead(200, { 'content-type': 'text/html' }).end(HTML);
      });
      return {
        newLink: () => `${address}?copy=${randomUUID()}`,
        release: gate.open,
        reached: (times = 1) => vi.waitUntil(() => gate.arrivals >= times, 20_000),
      };
    },

    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([world.inbox.close(), web.close(), database.drop()]);
    },
  };
  return world;
}

export function tally(names) {
  return names.reduce((counts, name) => ({ ...counts, [name]: (counts[name] ?? 0) + 1 }), {});
}
