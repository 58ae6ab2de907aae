import { DAY_MS, MAX_IMAGE_BYTES } from '@forelook/contract';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useAccount } from '@/lib/auth/use-account';
import { useCheckRun } from '@/lib/checking/use-check-run';
import { UNDO_MS } from '@/lib/history/use-check-actions';
import { useThumbnail } from '@/lib/history/use-thumbnail';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useImageCheck } from '../use-image-check';

const mockPhoto = { size: null };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const BYTES = { jpeg: '/9j/4AAQ', png: 'iVBORw0KGgo=' };
  const contextOf = ({ width, height }) => ({
    release() {},
    resize(to) {
      const scale = to.width ? to.width / width : to.height / height;
      return contextOf({ width: Math.round(width * scale), height: Math.round(height * scale) });
    },
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync({ format }) {
        return { uri: `file:///cache/${width}.${format}`, width, height, base64: BYTES[format] };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => contextOf(mockPhoto.size) },
  };
});

async function atImageCheck() {
  const signedIn = await signedInPhone((account) => account.grantPlus({ days: 1000 }));
  const [image, checking] = [useImageCheck, useCheckRun].map(signedIn.phone.mount);

  async function pick({ size = { width: 4032, height: 3024 }, ...file } = {}) {
    const asset = { uri: 'file:///cache/picked', mimeType: 'image/jpeg', fileSize: 1000, ...file };
    mockPhoto.size = size;
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
    await perform(image().pick);
  }
  async function check() {
    await pick();
    await perform(image().submit);
    return checking().run?.check;
  }
  async function returnAfter(days) {
    jest.setSystemTime(Date.now() + days * DAY_MS);
    await signedIn.phone.comeBack();
  }
  const kept = () => signedIn.phone.thumbnailFiles.size;
  return { ...signedIn, image, checking, pick, check, returnAfter, kept };
}

test.each([
  ['image/heic', [3024, 4032], 'image/jpeg', [1176, 1568]],
  ['image/jpeg', [4032, 3024], 'image/jpeg', [1568, 1176]],
  ['image/png', [390, 844], 'image/png', [390, 844]],
])('%s at %j is encoded anew, as %s at %j', async (mimeType, from, sentAs, [width, height]) => {
  const { image, pick } = await atImageCheck();
  await pick({ mimeType, size: { width: from[0], height: from[1] }, fileSize: MAX_IMAGE_BYTES });
  expect(image()).toMatchObject({ problem: null, busy: false, picked: { width, height } });
  expect(image().picked.uri).toMatch(`data:${sentAs};base64,`);
});

test.each([
  ['too_large', { fileSize: MAX_IMAGE_BYTES + 1 }],
  ['wrong_type', { mimeType: 'image/gif' }],
  ['wrong_type', { mimeType: undefined, fileName: 'png.webp' }],
  ['unreadable', { size: null }],
])("a file is refused as %s, and the picker's copy is deleted", async (problem, file) => {
  const { phone, image, pick } = await atImageCheck();
  await pick();
  await pick({ ...file, uri: 'file:///cache/refused' });
  await perform(image().submit);
  expect([image().problem, image().picked, phone.events]).toEqual([problem, null, []]);
  expect(phone.services.thumbnails.discard).toHaveBeenLastCalledWith('file:///cache/refused');
});

test('backing out keeps the last image, and only a real refusal is about permission', async () => {
  const { image, pick } = await atImageCheck();
  await pick();
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await perform(image().pick);
  expect(image()).toMatchObject({ problem: null, picked: { width: 1568 } });

  launchImageLibraryAsync.mockRejectedValueOnce(new Error('User rejected permissions'));
  await perform(image().pick);
  expect(image().problem).toBe('permission');
});

test('of a checked image only a thumbnail stays, which goes when its row goes', async () => {
  const { phone, check, kept } = await atImageCheck();
  const scored = await check();
  expect(phone.services.thumbnails.discard.mock.calls.flat()).toEqual(
    ['1568.jpeg', 'picked', '480.jpeg'].map((name) => `file:///cache/${name}`),
  );
  expect(phone.storage.text()).not.toContain('/9j/');

  await phone.restart();
  expect(phone.read(useThumbnail, scored)).toEqual({ uri: `file:///thumbnails/${scored.id}.jpg` });
  await perform(() => phone.actions().remove(scored));
  expect(kept()).toBe(1);
  await wait(2 * UNDO_MS);
  expect([kept(), phone.read(useThumbnail, scored)]).toEqual([0, null]);
});

test('an image that fails, is cancelled or is refused leaves no thumbnail', async () => {
  const { phone, server, account, checking, check, kept } = await atImageCheck();
  server.pages.set('image', { failure: 'image_unreadable' });
  await check();
  expect([checking().run.error.code, kept()]).toEqual(['image_unreadable', 0]);

  server.pages.set('image', { scoreMs: 5000 });
  await check();
  await perform(checking().cancel);
  expect(kept()).toBe(0);

  account.grantPlus({ days: -1 });
  await check();
  await check();
  const upgrade = { type: 'upgrade', reason: 'image' };
  expect([kept(), ...phone.events.slice(-2)]).toEqual([0, upgrade, upgrade]);
  expect(server.sent('POST /checks/image')).toHaveLength(3);
});

test.each([
  ['loseReply', 1],
  ['loseRequest', 0],
])('after %s and a restart, %i thumbnail is kept', async (fault, count) => {
  const { phone, server, check, returnAfter, kept } = await atImageCheck();
  server[fault]({ times: 1 });
  await check();
  await phone.restart();
  await returnAfter(1);
  expect(kept()).toBe(count);
});

test.each([
  ['its check is deleted elsewhere', ({ account }, { id }) => account.deleteCheck(id)],
  ['the history is deleted elsewhere', ({ account }) => account.deleteHistory()],
  ['the history is deleted here', ({ phone }) => perform(phone.read(useAccount).deleteHistory)],
  ['it is a year old', ({ returnAfter }) => returnAfter(300)],
])('a thumbnail outlasts the synced days, and goes when %s', async (_, end) => {
  const screen = await atImageCheck();
  const scored = await screen.check();
  await screen.returnAfter(100);
  await screen.phone.restart();
  expect(screen.kept()).toBe(1);

  await end(screen, scored);
  await screen.phone.comeBack();
  expect(screen.kept()).toBe(0);
});

test('a thumbnail that a lapse hid is kept until the server removes its check', async () => {
  const { account, check, returnAfter, kept } = await atImageCheck();
  await check();
  account.grantPlus({ days: 60 });
  await returnAfter(100);
  expect(kept()).toBe(1);

  account.lapseCleared = true;
  await returnAfter(1);
  expect(kept()).toBe(0);
});
