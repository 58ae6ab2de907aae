import { useAccount } from '@/lib/auth/use-account';
import { useCheckRun } from '@/lib/checking/use-check-run';
import { useLinkField } from '@/lib/checking/use-link-field';
import { useWaitingLinks } from '@/lib/checking/use-waiting-links';
import { createPhone, perform, signedInPhone, wait } from '@/test/test-phone';

const SHORT = 'https://www.youtube.com/shorts/abcdefghijk';
const ARTICLE = 'https://example.com/tides';

const checked = (phone) => phone.server.sent('POST /checks').map(({ body }) => body.url);
const waitingOn = (phone) => phone.read(useWaitingLinks).links.map(({ url }) => url);
const share = (phone, ...incoming) => perform(() => phone.share(...incoming));

test('a share fills the field and starts its check at once', async () => {
  const { phone, server } = await signedInPhone();
  server.pages.set(SHORT, { readMs: 1000 });
  await share(phone, `You won't believe this: ${SHORT} 😱`);
  expect(phone.events).toEqual([{ type: 'home' }, { type: 'checking' }]);
  expect(phone.read(useLinkField).text).toBe(SHORT);
  await wait(1000);
  expect(phone.read(useCheckRun).run.check.sourceType).toBe('short');
});

test('a deep link only fills the field', async () => {
  const { phone } = await signedInPhone();
  await share(phone, ARTICLE, 'link');
  expect(phone.events).toEqual([{ type: 'home' }]);
  expect([phone.read(useLinkField).text, checked(phone)]).toEqual([ARTICLE, []]);
});

test.each([
  ['no_link_shared', 'Just some words'],
  ['no_link_shared', 'lorem ipsum '.repeat(100_000)],
  ['not_public', 'http://192.168.0.1/admin'],
  ['too_long', `${ARTICLE}/${'a'.repeat(9000)}`],
])('a share that cannot be checked says why: %s', async (code, text) => {
  const { phone } = await signedInPhone();
  await share(phone, text);
  expect([phone.read(useLinkField).error.code, checked(phone)]).toEqual([code, []]);
});

test('a share that starts the app runs once', async () => {
  const { phone } = await signedInPhone();
  await phone.stop();
  phone.share(ARTICLE);
  await phone.start();
  await phone.restart();
  expect(checked(phone)).toEqual([ARTICLE]);
});

test('a share that comes signed out outlasts a restart, and runs once after sign-in', async () => {
  const phone = createPhone();
  phone.share(ARTICLE);
  await phone.start();
  await phone.restart();
  await phone.signIn();
  await perform(phone.read(useAccount).signOut);
  await phone.restart();
  await phone.signIn();
  expect(checked(phone)).toEqual([ARTICLE]);
});

test('a share that meets an expired session runs after sign-in', async () => {
  const { phone, server, account } = await signedInPhone();
  await phone.stop();
  server.expireSessions(account);
  phone.share(ARTICLE);
  await phone.start();
  await phone.signIn();
  expect(account.history()).toMatchObject([{ url: ARTICLE }]);
});

test('a link shared offline waits once, and only a tap checks it', async () => {
  const { phone } = await signedInPhone();
  await phone.setOnline(false);
  await phone.stop();
  phone.share(`${ARTICLE}?utm_source=chat`);
  await phone.start();
  expect(phone.events).toEqual([{ type: 'home' }, { type: 'link_waiting', why: 'offline' }]);
  await share(phone, ARTICLE);

  await phone.setOnline(true);
  await phone.restart();
  expect([waitingOn(phone), checked(phone)]).toEqual([[ARTICLE], []]);

  const { check } = phone.read(useWaitingLinks);
  await perform(() => check(ARTICLE));
  expect([waitingOn(phone), checked(phone)]).toEqual([[], [ARTICLE]]);
});

test('a link shared with no checks left waits past the reset, until it is removed', async () => {
  const { phone, server } = await signedInPhone((account) => account.charge(5));
  await share(phone, ARTICLE);
  expect(phone.events.slice(1)).toEqual([
    { type: 'link_waiting', why: 'quota' },
    { type: 'upgrade', reason: 'quota' },
  ]);

  jest.setSystemTime(new Date('2027-03-11T09:00:00Z'));
  await phone.comeBack();
  expect(checked(phone)).toEqual([]);

  const { check, remove } = phone.read(useWaitingLinks);
  server.pages.set(ARTICLE, { failure: 'site_error' });
  await perform(() => check(ARTICLE));
  expect([waitingOn(phone), checked(phone)]).toEqual([[ARTICLE], [ARTICLE]]);
  await perform(() => remove(ARTICLE));
  expect(waitingOn(phone)).toEqual([]);
});

test('a share during a check waits, unless it is the link being checked', async () => {
  const { phone, server } = await signedInPhone();
  server.pages.set(SHORT, { readMs: 1000 });
  for (const link of [SHORT, SHORT, ARTICLE]) await share(phone, link);
  await wait(1000);
  expect(phone.events.slice(2)).toEqual([{ type: 'link_waiting', why: 'busy' }]);
  expect([waitingOn(phone), checked(phone)]).toEqual([[ARTICLE], [SHORT]]);
});
