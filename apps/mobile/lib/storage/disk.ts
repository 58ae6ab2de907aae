import { CACHE_FOLDER } from '@/lib/history/cache-pieces';
import { clearImageCaches } from '@/lib/images/image-caches';
import { thumbnailPaths } from '@/lib/images/local-thumbnails';
import type { AppBase } from '@/lib/runtime/base';
import { createShelf, type Shelf } from './shelf';

const DEVICE = 'forelook/device/';
const USERS = 'forelook/users/';

const prefixOf = (userId: string) => `${USERS}${userId}/`;

export type Disk = ReturnType<typeof createDisk>;

/** Where things are stored: one shelf for the phone itself, and one for each user. */
export function createDisk({ system: { storage }, services, emit }: AppBase) {
  const report = () => emit({ type: 'storage_failed' });
  const shelfOf = (userId: string): Shelf => createShelf(storage, prefixOf(userId), report);

  async function keysUnder(prefix: string) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function eraseKeys(prefix: string) {
    await Promise.all((await keysUnder(prefix)).map((key) => storage.removeItem(key)));
  }

  async function eraseThumbnails(userId: string) {
    // Somebody whose session expired may have thumbnails here too.
    const isAlone = (await keysUnder(USERS)).every((key) => key.startsWith(prefixOf(userId)));
    if (isAlone) return services.thumbnails.clear();
    const shelf = shelfOf(userId);
    await shelf.load();
    await Promise.all(thumbnailPaths(shelf).map((path) => services.thumbnails.remove(path)));
  }

  return {
    device: createShelf(storage, DEVICE, report),
    shelfOf,
    report,
    async erase(userId: string): Promise<void> {
      await eraseThumbnails(userId).catch(report);
      await eraseKeys(prefixOf(userId)).catch(report);
      await clearImageCaches();
    },
    /** Erases the history, which the server has too, and keeps what exists only on this phone. */
    async eraseCache(userId: string): Promise<void> {
      await eraseKeys(prefixOf(userId) + CACHE_FOLDER).catch(report);
      await clearImageCaches();
    },
  };
}
