import serveStatic from '@fastify/static';
import { SessionService } from '../../apps/server/src/auth/session.service';
import { daysBefore } from '../../apps/server/src/clock';
import { createDevServer } from '../../dev/create-dev-server';
import { startInbox } from '../../dev/inbox/inbox';
import { noNetwork } from '../../test/support/no-network';

const inbox = await startInbox();
const { app, fastify, settings, seeder } = await createDevServer(inbox, noNetwork);

fastify.post('/e2e/accounts', async ({ body }) => {
  const { email, plus = false, used = 0, history = 0, days = plus ? 60 : 25 } = body;
  const { userId } = await seeder.ensureAccount(email);
  if (plus) await seeder.subscribe(userId);
  if (used) await seeder.spend(userId, used);
  await seeder.addHistory({ userId, count: history, since: daysBefore(new Date(), days) });
  const { token } = await app.get(SessionService).open(userId);
  return { id: userId, token };
});
fastify.get('/e2e/codes/:email', async ({ params }) => ({ code: inbox.latestCode(params.email) }));
await fastify.register(serveStatic, { root: process.env.E2E_WEB_BUILD });

await app.listen(settings.PORT, settings.HOST);
console.log(JSON.stringify({ msg: 'listening', url: await app.getUrl() }));
