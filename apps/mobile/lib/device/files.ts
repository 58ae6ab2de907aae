import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile, ThumbnailStore } from '../services';

const THUMBNAILS = 'thumbnails';
const EXPORTS = 'exports';
/** Where expo-image-picker and expo-image-manipulator leave their copies, on both platforms. */
const WORKING_COPIES = ['ImagePicker', 'ImageManipulator'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Paths are kept relative, because iOS moves the app's folders at an update.
const fileAt = (path: string) => new File(Paths.document, path);

export const thumbnails: ThumbnailStore = {
  async keep(checkId, uri) {
    new Directory(Paths.document, THUMBNAILS).create({ idempotent: true });
    const path = `${THUMBNAILS}/${checkId}.jpg`;
    await new File(uri).copy(fileAt(path), { overwrite: true });
    return path;
  },

  uriOf: (path) => fileAt(path).uri,

  async remove(path) {
    deleteIfPresent(fileAt(path));
  },

  async discard(uri) {
    // Anything outside the cache could be the user's own picture.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  async clear() {
    deleteIfPresent(new Directory(Paths.document, THUMBNAILS));
    for (const name of [...WORKING_COPIES, EXPORTS]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};

/** The file stays until the next export or sign-out: the receiving app may read it late. */
export async function shareFile({ name, mimeType, text }: ExportedFile): Promise<void> {
  const folder = new Directory(Paths.cache, EXPORTS);
  deleteIfPresent(folder);
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
