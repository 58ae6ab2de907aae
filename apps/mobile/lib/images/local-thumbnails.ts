import {
  CHECK_TIMEOUT_MS,
  DAY_MS,
  HISTORY_DAYS,
  LAPSE_GRACE_DAYS,
  type Profile,
} from '@forelook/contract';
import { SaveFormat } from 'expo-image-manipulator';
import { z } from 'zod';
import { createStore } from 'zustand';
import { nullIfMissing } from '@/lib/api/api-error';
import { ignore } from '@/lib/async/lane';
import type { UserProfile } from '@/lib/auth/profile';
import type { Cache } from '@/lib/history/cache';
import type { UserBase } from '@/lib/runtime/base';
import type { Shelf } from '@/lib/storage/shelf';
import { shrink } from './shrink';

const ENTRY = 'thumbnails';
const LONG_EDGE = 480;

const keptSchema = z.object({
  path: z.string(),
  madeAt: z.number(),
  /** Its check is known to exist, so syncing will tell of its deletion. */
  confirmed: z.boolean(),
});
const storedSchema = z.object({ byCheck: z.record(z.string(), keptSchema) });
type Kept = z.infer<typeof keptSchema>;

export function thumbnailPaths(shelf: Shelf): string[] {
  return Object.values(shelf.read(ENTRY, storedSchema)?.byCheck ?? {}).map(({ path }) => path);
}

/** The server has removed, and not just hidden, the checks made before this time. */
function removedBefore(profile: Profile | null): number {
  const byAge = Date.now() - HISTORY_DAYS.plus * DAY_MS;
  if (!profile?.plusExpiresAt || profile.hiddenHistoryRemovedAt) return byAge;
  const lapse = Date.parse(profile.plusExpiresAt);
  const graceIsOver = Date.now() > lapse + LAPSE_GRACE_DAYS * DAY_MS;
  return graceIsOver ? Math.max(byAge, lapse - HISTORY_DAYS.free * DAY_MS) : byAge;
}

export type LocalThumbnails = ReturnType<typeof createLocalThumbnails>;

/** The thumbnails of private image checks. Each one goes when its check goes. */
export function createLocalThumbnails(base: UserBase, profile: UserProfile, cache: Cache) {
  const { api, shelf, lifetime, emit } = base;
  const files = base.services.thumbnails;
  const store = createStore<z.infer<typeof storedSchema>>(() => ({ byCheck: {} }));
  shelf.keep(ENTRY, storedSchema, store);

  const all = () => Object.entries(store.getState().byCheck);
  const setAll = (kept: [string, Kept][]) => store.setState({ byCheck: Object.fromEntries(kept) });

  function remove(checkIds: string[]) {
    const { byCheck } = store.getState();
    const paths = new Set(checkIds.flatMap((id) => byCheck[id]?.path ?? []));
    if (paths.size === 0) return;
    paths.forEach((path) => files.remove(path).catch(ignore));
    setAll(all().filter(([, { path }]) => !paths.has(path)));
  }

  /** Never while its check may be hidden or still on its way: the server finds neither. */
  function isInDoubt({ madeAt, confirmed }: Kept): boolean {
    if (madeAt < removedBefore(profile.store.getState().profile)) return true;
    const hasArrived = madeAt < Date.now() - 2 * CHECK_TIMEOUT_MS;
    return !confirmed && hasArrived && madeAt > profile.historyStart() + DAY_MS;
  }

  async function exists(checkId: string): Promise<boolean> {
    if (cache.store.getState().rows.has(checkId)) return true;
    return (await api.check(checkId).catch(nullIfMissing))?.status === 'scored';
  }

  return {
    store,
    remove,
    clear: () => remove(all().map(([id]) => id)),
    /** Called before the image is sent, so that a check whose reply is lost still has one. */
    async keep(checkId: string, uri: string): Promise<void> {
      try {
        const small = await shrink(uri, LONG_EDGE, { format: SaveFormat.JPEG, compress: 0.7 });
        const path = await files
          .keep(checkId, small.uri)
          .finally(() => files.discard(small.uri).catch(ignore));
        setAll([...all(), [checkId, { path, madeAt: Date.now(), confirmed: false }]]);
        if (lifetime.signal.aborted) remove([checkId]);
      } catch {
        emit({ type: 'storage_failed' });
      }
    },
    /** For when syncing starts over, and so may have missed deletions. */
    doubtAll: () => setAll(all().map(([id, kept]) => [id, { ...kept, confirmed: false }])),
    /** Removes the thumbnails whose checks went without a word, or were never scored. */
    async sweep(): Promise<void> {
      const found = new Set<string>();
      for (const [id, kept] of all()) {
        if (!isInDoubt(kept)) continue;
        if (await exists(id)) found.add(id);
        else remove([id]);
      }
      if (found.size === 0) return;
      setAll(all().map(([id, kept]) => [id, found.has(id) ? { ...kept, confirmed: true } : kept]));
    },
  };
}
