import { Image } from 'expo-image';
import { useCheckRun } from '@/lib/checking/use-check-run';
import { useLinkField } from '@/lib/checking/use-link-field';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { useUsage } from '@/lib/usage/use-usage';
import { EMAIL, perform, signedInPhone, wait } from '@/test/test-phone';
import { useAccount } from '../use-account';
import { useSession } from '../use-session';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const OTHER = 'grace@example.com';
const LINK = 'https://example.com/secret-link';

async function inUse() {
  const { phone, server, account, seeded } = await signedInPhone((account) =>
    account.addCheck({ title: 'A secret title' }),
  );
  phone.thumbnailFiles.add('private.jpg');
  const [session, settings, recent] = [useSession, useAccount, useRecentChecks].map(phone.mount);
  const skip = () => perform(() => phone.actions().decide(seeded, 'skipped'));
  const decision = () => account.checks.get(seeded.id)?.decision;

  function expectNothingLeft() {
    expect(phone.storage.text()).not.toMatch(new RegExp(`secret|${EMAIL}|${account.id}`));
    expect(phone.thumbnailFiles.size).toBe(0);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  }
  const hooks = { session, settings, recent };
  return { phone, server, account, seeded, ...hooks, skip, decision, expectNothingLeft };
}

describe('signing out', () => {
  test('sends the queue, ends the session, and leaves nothing on the phone', async () => {
    const { phone, server, account, seeded, session, settings, expectNothingLeft } = await inUse();
    account.charge(5);
    await phone.comeBack();
    await perform(() => phone.share(LINK));
    await perform(() => phone.actions().remove(seeded));

    expect(await perform(settings().signOut)).toEqual({ unsent: 0 });
    expect([account.checks.size, server.sessions.size, phone.keychain.token]).toEqual([0, 0, null]);
    expect(session()).toMatchObject({ status: 'signed_out', profile: null, lastEmail: null });
    expect([phone.read(useUsage), phone.read(useLinkField).text]).toEqual([null, '']);
    expectNothingLeft();
  });

  test('asks before losing unsent changes, which the next user does not inherit', async () => {
    const { phone, server, session, settings, recent, skip, expectNothingLeft } = await inUse();
    await phone.setOnline(false);
    await skip();
    expect(await perform(settings().signOut)).toEqual({ unsent: 1 });
    expect(session().status).toBe('signed_in');

    await perform(() => settings().signOut({ discard: true }));
    expectNothingLeft();
    await phone.setOnline(true);
    await phone.signIn(OTHER);
    expect([recent().items, server.sent('PATCH /checks/:id')]).toEqual([[], []]);
  });

  test('ignores replies that come afterwards', async () => {
    const { phone, server, account, session, settings, recent, expectNothingLeft } = await inUse();
    account.addCheck({ title: 'Another secret' });
    server.delayReply(5000);
    await phone.comeBack();
    await perform(() => phone.share(LINK));
    server.heal();

    await perform(settings().signOut);
    await phone.signIn(OTHER);
    phone.events.length = 0;
    await wait(60_000);

    expect([recent().items, phone.events, phone.read(useCheckRun).run]).toEqual([[], [], null]);
    expect(session().profile.email).toBe(OTHER);
    expectNothingLeft();
  });
});

describe('an expired session', () => {
  async function expired() {
    const use = await inUse();
    const field = use.phone.mount(useLinkField);
    await perform(() => field().setText(LINK));
    use.server.expireSessions(use.account);
    await use.skip();
    return use;
  }

  test('leads to sign-in, and keeps the queue and the typed link for the same user', async () => {
    const { phone, server, decision } = await expired();
    await phone.restart();
    expect(phone.read(useSession)).toMatchObject({
      status: 'signed_out',
      expired: true,
      onboarded: true,
      lastEmail: EMAIL,
    });

    await phone.signIn();
    expect([decision(), phone.read(useLinkField).text]).toEqual(['skipped', LINK]);
    expect(server.sent('POST /checks')).toEqual([]);
  });

  test('loses nothing to another user who signs in and out meanwhile', async () => {
    const { phone, server, settings, recent, decision } = await expired();
    await phone.signIn(OTHER);
    expect([recent().items, phone.read(useLinkField).text]).toEqual([[], '']);
    expect(server.sent('PATCH /checks/:id')).toHaveLength(1);
    expect(phone.storage.text()).not.toContain('secret');

    await perform(settings().signOut);
    await phone.signIn();
    expect([decision(), phone.thumbnailFiles.size]).toEqual(['skipped', 1]);
  });

  test("never pairs the next user's token with the last user's queue on a full disk", async () => {
    const { phone, server } = await expired();
    phone.storage.capacity = 0;
    await phone.signIn(OTHER);
    await phone.restart();
    expect(phone.read(useSession).status).toBe('signed_out');
    expect(server.sent('PATCH /checks/:id')).toHaveLength(1);
  });

  test('is erased when the account turns out to have been deleted elsewhere', async () => {
    const { phone, server, account, expectNothingLeft, settings } = await expired();
    server.deleteAccount(account);
    await phone.signIn();
    await perform(settings().signOut);
    expectNothingLeft();
  });
});

describe('deleting', () => {
  test('the history or the account needs the network, and is never queued', async () => {
    const { phone, settings, recent, decision } = await inUse();
    await phone.setOnline(false);
    for (const attempt of [settings().deleteHistory, settings().deleteAccount]) {
      await expect(perform(attempt)).rejects.toMatchObject({ code: 'network' });
    }
    await phone.setOnline(true);
    expect([recent().items.length, decision()]).toEqual([1, 'none']);
  });

  test('the history empties both phones and the queue', async () => {
    const { phone, server, settings, recent, skip } = await inUse();
    const second = await signedInPhone(undefined, server);
    server.fail(500, { times: 1 });
    await skip();
    await perform(settings().deleteHistory);
    expect(recent().items).toEqual([]);
    expect(phone.storage.text()).not.toMatch(/secret|queue/);

    await second.phone.comeBack();
    expect(second.phone.read(useRecentChecks).items).toEqual([]);
    expect(second.phone.storage.text()).not.toContain('secret');
  });

  test('the account leaves nothing, and signing in again starts empty', async () => {
    const { phone, session, settings, recent, expectNothingLeft } = await inUse();
    await perform(settings().deleteAccount);
    expect(session()).toMatchObject({ status: 'signed_out', expired: false });
    expectNothingLeft();
    await phone.signIn();
    expect(recent()).toMatchObject({ items: [], loading: false });
  });

  test('the account leaves nothing even when the reply is lost', async () => {
    const { phone, server, settings, expectNothingLeft } = await inUse();
    server.loseReply({ times: 1 });
    await expect(perform(settings().deleteAccount)).rejects.toMatchObject({ code: 'network' });
    await phone.comeBack();
    expectNothingLeft();
  });
});

test('an export is handed over as a dated file, a CSV with the mark that spreadsheets need', async () => {
  const { phone, seeded, settings } = await inUse();
  await perform(() => settings().exportData('json'));
  await perform(() => settings().exportData('csv'));

  const [[json], [csv]] = phone.services.shareFile.mock.calls;
  expect(json).toMatchObject({
    name: expect.stringMatching(/^forelook-2027-03-1\d\.json$/),
    mimeType: 'application/json',
  });
  expect(JSON.parse(json.text).checks).toEqual([seeded]);
  expect(csv).toMatchObject({ mimeType: 'text/csv', text: expect.stringMatching(/^\uFEFFid,/) });
});
