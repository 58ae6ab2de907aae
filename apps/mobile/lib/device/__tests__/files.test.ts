import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile, thumbnails } from '../files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function write(folder, path, text = 'pixels') {
  const file = new File(folder, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : [entry.name]));

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('a thumbnail outlives the working copy that it came from', async () => {
  const copy = write(Paths.cache, 'ImageManipulator/small.jpg');
  const path = await thumbnails.keep('check-1', copy.uri);
  await thumbnails.discard(copy.uri);

  expect(path).toBe('thumbnails/check-1.jpg');
  expect(copy.exists).toBe(false);
  expect(await new File(thumbnails.uriOf(path)).text()).toBe('pixels');
});

test('keeping again replaces the thumbnail, and removing twice is harmless', async () => {
  await thumbnails.keep('check-1', write(Paths.cache, 'a.jpg', 'old').uri);
  const path = await thumbnails.keep('check-1', write(Paths.cache, 'b.jpg', 'new').uri);
  expect(await new File(thumbnails.uriOf(path)).text()).toBe('new');

  await thumbnails.remove(path);
  await thumbnails.remove(path);
  expect(namesIn(Paths.document)).toEqual([]);
});

test('a picture outside the cache is never discarded', async () => {
  const original = write(Paths.document, 'photo.jpg');
  await thumbnails.discard(original.uri);
  expect(original.exists).toBe(true);
});

test('an export is shared as a file, and replaces the one before', async () => {
  await shareFile({ name: 'old.json', mimeType: 'application/json', text: '{}' });
  await shareFile({ name: 'forelook.csv', mimeType: 'text/csv', text: 'título,🙂' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('título,🙂');
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect(namesIn(Paths.cache)).toEqual(['forelook.csv']);
});

test('clearing leaves no thumbnail, picked or resized copy, or export, and spares other files', async () => {
  write(Paths.cache, 'ImagePicker/picked.heic');
  write(Paths.cache, 'font.ttf');
  await thumbnails.keep('check-1', write(Paths.cache, 'ImageManipulator/small.jpg').uri);
  await shareFile({ name: 'forelook.csv', mimeType: 'text/csv', text: 'title' });

  await thumbnails.clear();
  expect([...namesIn(Paths.document), ...namesIn(Paths.cache)]).toEqual(['font.ttf']);
});
