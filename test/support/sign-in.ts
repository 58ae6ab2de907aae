import { randomUUID } from 'node:crypto';
import { createClient } from '../../apps/server/test/support/client';
import type { Inbox } from '../../dev/inbox/inbox';

/** Signs in with the code that the server mails, as a new user unless an address is given. */
export async function signInByMail(
  serverUrl: string,
  inbox: Inbox,
  email = `${randomUUID()}@example.com`,
) {
  const visitor = createClient(serverUrl);
  await visitor.post('/auth/email', { email });
  const reply = await visitor.post('/auth/verify', { email, code: inbox.latestCode(email) });
  if (!reply.body?.token) throw new Error(`Sign-in failed: ${reply.text}`);
  return reply.body;
}
