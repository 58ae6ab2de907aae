import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { useUsage } from '@/lib/usage/use-usage';
import { createPhone, EMAIL, perform, signedInPhone, wait } from '@/test/test-phone';
import { useSession } from '../use-session';
import { useSignIn } from '../use-sign-in';

async function newPhone() {
  const phone = createPhone();
  await phone.start();
  const [session, signIn] = [useSession, useSignIn].map(phone.mount);
  await wait();
  return { phone, server: phone.server, session, signIn };
}

test('onboarding is shown once', async () => {
  const { phone, session } = await newPhone();
  expect(session()).toMatchObject({ status: 'signed_out', onboarded: false, expired: false });
  await perform(session().finishOnboarding);
  await phone.restart();
  expect(phone.read(useSession).onboarded).toBe(true);
});

test('a wrong code is refused, and the right one signs in with the time zone', async () => {
  const { phone, session, signIn } = await newPhone();
  phone.timezone = 'Asia/Tokyo';
  await expect(perform(() => signIn().verifyCode(EMAIL, '000000'))).rejects.toMatchObject({
    code: 'invalid_code',
  });

  await phone.signIn();
  expect(session()).toMatchObject({
    status: 'signed_in',
    isPlus: false,
    profile: { email: EMAIL, timezone: 'Asia/Tokyo' },
  });
  expect(phone.server.sent('PATCH /me')).toEqual([]);
  expect(phone.storage.text()).not.toContain(phone.keychain.token);
});

test('a time zone that the server does not know locks nobody out', async () => {
  const { phone, server, session } = await newPhone();
  phone.timezone = 'Mars/Olympus';
  await phone.signIn();
  await phone.comeBack();
  expect(session().profile.timezone).toBe('UTC');
  expect(server.sent('PATCH /me')).toHaveLength(1);
});

test('a new time zone is sent once, on return to the app', async () => {
  const { phone, server } = await signedInPhone();
  phone.timezone = 'Europe/Lisbon';
  await phone.comeBack();
  await phone.restart();
  expect(server.sent('PATCH /me')).toHaveLength(1);
  expect(phone.read(useSession).profile.nextTimezone).toBe('Europe/Lisbon');
});

test('a platform account signs in, unless the user backs out or it fails', async () => {
  const { phone, server, session, signIn } = await newPhone();
  expect(signIn().providers).toEqual(['apple', 'google']);
  const tryApple = () => perform(() => signIn().signInWith('apple'));

  await tryApple();
  phone.services.platformSignIn.mockRejectedValueOnce(new Error('state mismatch'));
  await expect(tryApple()).rejects.toMatchObject({ code: 'invalid_identity' });
  expect(session().status).toBe('signed_out');

  server.identities.set('a.b.c', EMAIL);
  const identity = { provider: 'apple', identityToken: 'a.b.c', nonce: 'n'.repeat(32) };
  phone.services.platformSignIn.mockResolvedValueOnce(identity);
  await tryApple();
  expect(session().profile.email).toBe(EMAIL);
});

test('the app starts from its cache with no network', async () => {
  const { phone, seeded } = await signedInPhone((account) => {
    account.grantPlus().charge(8);
    return account.addCheck();
  });
  await phone.setOnline(false);
  await phone.restart();

  expect(phone.read(useSession)).toMatchObject({ status: 'signed_in', isPlus: true });
  expect(phone.read(useUsage).left).toBe(42);
  expect(phone.read(useRecentChecks)).toEqual({ items: [seeded], loading: false, failed: false });
});

test('a token left by an earlier install is thrown away', async () => {
  const { phone } = await signedInPhone();
  await phone.stop();
  phone.storage.items.clear();
  await phone.start();
  expect(phone.read(useSession)).toMatchObject({ status: 'signed_out', expired: false });
  expect(phone.keychain.token).toBeNull();
});
