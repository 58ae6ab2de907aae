import {
  CHECK_TIMEOUT_MS,
  DAY_MS,
  HISTORY_DAYS,
  isScored,
  LAPSE_GRACE_DAYS,
  type Profile,
} from '@forelook/contract';
import { SaveFormat } from 'expo-image-manipulator';
import { z } from 'zod';
import { createStore } from 'zustand';
import { ApiError } from '@/lib/api/api-error';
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

  function exists(checkId: string): Promise<boolean> {
    return api.check(checkId).then(isScored, (error: unknown) => {
      if (ApiError.from(error).code === 'not_found') return false;
      throw error;
    });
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
    async sweep(): Promise<void> {
      const gone = removedBefore(profile.store.getState().profile);
      const found = new Set<string>();
      for (const [id, { madeAt, confirmed }] of all()) {
        // The server says "not found" of a hidden check too, and of one that is still on its way.
        const canAsk =
          madeAt > profile.historyStart() + DAY_MS && madeAt < Date.now() - 2 * CHECK_TIMEOUT_MS;
        if (madeAt < gone) remove([id]);
        else if (confirmed) continue;
        else if (cache.store.getState().rows.has(id) || (canAsk && (await exists(id))))
          found.add(id);
        else if (canAsk) remove([id]);
      }
      if (found.size === 0) return;
      setAll(all().map(([id, kept]) => [id, found.has(id) ? { ...kept, confirmed: true } : kept]));
    },
  };
}
