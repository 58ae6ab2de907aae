import { openBrowserAsync } from 'expo-web-browser';
import { reflection, scoredCheck } from '@/test/memory-api';
import { perform, signedInPhone } from '@/test/test-phone';
import { useFeelingPrompt } from '../use-feeling-prompt';
import { useTrackRecord } from '../use-track-record';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

async function opening(browser) {
  const { phone, seeded: check } = await signedInPhone((account) => account.addCheck());
  await phone.setOnline(false);
  const prompt = phone.mount(useFeelingPrompt);
  openBrowserAsync.mockImplementation(async () => ({ type: browser(phone) }));
  await perform(() => phone.actions().open(check));
  return { phone, check, prompt };
}

test('the decision is on the disk before the browser opens', async () => {
  let stored;
  const { check } = await opening((phone) => void (stored = phone.storage.text()));
  expect(openBrowserAsync).toHaveBeenCalledWith(check.url);
  expect(stored).toMatch(/queue.*decision\W+opened/);
});

test('an image has nothing to open', async () => {
  const { phone, server } = await signedInPhone();
  await perform(() => phone.actions().open(scoredCheck({ inputKind: 'image', url: null })));
  expect([openBrowserAsync.mock.calls, server.sent('PATCH /checks/:id')]).toEqual([[], []]);
});

test('on iOS the question comes when the browser closes, and goes with the answer', async () => {
  const { phone, check, prompt } = await opening(() => 'cancel');
  expect(prompt().check).toMatchObject({ id: check.id, decision: 'opened' });
  await perform(() => phone.actions().reflect(check, { feeling: 'neutral', rating: 3, note: '' }));
  expect(prompt().check).toBeNull();
});

test('on Android the question waits for the return to the app, and comes once', async () => {
  const { phone, check, prompt } = await opening(() => 'opened');
  expect(prompt().check).toBeNull();
  await phone.comeBack();
  expect(prompt().check.id).toBe(check.id);

  await perform(prompt().dismiss);
  await phone.comeBack();
  expect(prompt().check).toBeNull();
});

test('a phone without a browser says so, and asks nothing', async () => {
  const { phone, prompt } = await opening(() => {
    throw new Error('No matching browser activity found');
  });
  await phone.comeBack();
  expect([phone.events, prompt().check]).toEqual([[{ type: 'browser_failed' }], null]);
});

test('a track record needs three reflections on other checks of the site or channel', async () => {
  const [site, channel] = [{ host: 'example.com' }, { host: 'youtube.com', author: 'Tide Talk' }];
  const { phone, seeded } = await signedInPhone((account) =>
    [
      ['regret', site],
      ['regret', { host: 'm.example.com', author: 'Anyone' }],
      ['worth_it', site],
      ['regret', channel],
      ['neutral', { ...channel, host: 'youtu.be' }],
      ['neutral', channel],
      ['regret', { ...channel, author: 'Another channel' }],
    ].map(([feeling, from]) => account.addCheck({ ...from, reflection: reflection(feeling) })),
  );
  const recordOf = (fields) => phone.read(useTrackRecord, scoredCheck(fields));

  expect(recordOf(site)).toEqual({ regrets: 2, total: 3 });
  expect(recordOf(channel)).toEqual({ regrets: 1, total: 3 });
  for (const without of [
    seeded[0],
    { host: 'youtube.com' },
    { host: 'example.org' },
    { host: null },
  ]) {
    expect(recordOf(without)).toBeNull();
  }
});
