import { systemNetwork } from '../apps/server/src/preview/net/network';
import { createDevServer } from './create-dev-server';
import { startInbox } from './inbox/inbox';
import { INBOX_PATH } from './inbox/page';
import { TROUBLES } from './sample-web/content/troubles';
import { SCORABLE_SAMPLES } from './sample-web/samples';
import { seedTestLogins, TEST_LOGINS } from './seed/test-logins';

const greeting = (origin: string) =>
  [
    ...SCORABLE_SAMPLES.map(({ url }) => `Sample link: ${url}`),
    '\nLinks that fail or take their time:',
    ...Object.values(TROUBLES).map(({ url }) => `  ${url}`),
    '\nTest logins (any other address works too; codes are printed here):',
    ...Object.values(TEST_LOGINS).map(({ email, about }) => `  ${email.padEnd(24)}${about}`),
    `\nAPI:    ${origin}`,
    `Inbox:  ${origin}${INBOX_PATH}`,
  ].join('\n');

try {
  const inbox = await startInbox({
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  const { app, settings, seeder } = await createDevServer(inbox, systemNetwork);
  await seedTestLogins(seeder);
  await app.listen(settings.PORT, settings.HOST).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.PORT} is in use. Set PORT to a free one.`);
  });
  const { port } = new URL(await app.getUrl());
  console.log(greeting(`http://localhost:${port}`));
  process.send?.({ apiPort: port });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
