import { isScored } from '@forelook/contract';
import { createStore } from 'zustand';
import { ApiError } from '@/lib/api/api-error';
import { createLane, shareRuns } from '@/lib/async/lane';
import type { UserProfile } from '@/lib/auth/profile';
import type { Goals } from '@/lib/goals/goals';
import type { Cache } from '@/lib/history/cache';
import { clearImageCaches } from '@/lib/images/image-caches';
import type { LocalThumbnails } from '@/lib/images/local-thumbnails';
import { isOffline, type UserBase } from '@/lib/runtime/base';
import type { DailyUsage } from '@/lib/usage/usage';
import { type Change, sendChange } from './change';
import type { Queue } from './queue';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

interface Parts {
  profile: UserProfile;
  usage: DailyUsage;
  goals: Goals;
  cache: Cache;
  queue: Queue;
  thumbnails: LocalThumbnails;
}

/**
 * Sends the queue and fetches what changed. They take turns, so that a page that was read before a
 * change can never land after it.
 */
export function createSync(base: UserBase, parts: Parts) {
  const { api, emit, lifetime } = base;
  const { profile, usage, goals, cache, queue, thumbnails } = parts;
  const store = createStore(() => ({ failed: false }));
  const lane = createLane();
  let failures = 0;
  let queueIsWaiting = false;
  let cancelRetry: (() => void) | undefined;

  function dropDeleted(ids: string[]) {
    cache.remove(ids);
    thumbnails.remove(ids);
  }

  async function deliver(change: Change) {
    try {
      const check = await sendChange(api, change);
      if (!check) dropDeleted([change.checkId]);
      else if (isScored(check)) cache.replace(check);
    } catch (error) {
      const { isFinal, code, message } = ApiError.from(error);
      if (!isFinal) throw error;
      if (code === 'not_found') cache.remove([change.checkId]);
      if (code === 'not_found' && change.kind === 'delete') thumbnails.remove([change.checkId]);
      else emit({ type: 'change_dropped', message });
    }
  }

  async function push() {
    queueIsWaiting = true;
    for (let next = queue.next(); next; next = queue.next()) {
      await deliver(next.change);
      queue.remove(next.name);
    }
    queueIsWaiting = false;
  }

  async function pullChecks() {
    for (let more = true; more;) {
      const { cursor, rows } = cache.store.getState();
      const page = await api.sync(cursor ?? undefined);
      if (page.reset) thumbnails.doubtAll();
      thumbnails.remove(page.deletedIds);
      cache.applyPage(page, rows);
      more = page.hasMore;
    }
  }

  /** Resolves to whether the work got done. If not, a whole sync follows after a wait. */
  async function attempt(work: () => Promise<unknown>): Promise<boolean> {
    if (isOffline(base)) return false;
    try {
      await work();
      return true;
    } catch (error) {
      const backOff = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures++);
      const asked = (ApiError.from(error).retryAfterSeconds ?? 0) * 1000;
      cancelRetry?.();
      cancelRetry = lifetime.after(Math.max(backOff, asked), run);
      return false;
    }
  }

  const send = shareRuns(lane, () => attempt(push));

  const run: () => Promise<void> = shareRuns(lane, async () => {
    cancelRetry?.();
    const done = await attempt(async () => {
      const steps = [push().finally(pullChecks), profile.refresh(), usage.refresh(), goals.load()];
      await Promise.allSettled(steps);
      await Promise.all(steps);
      await thumbnails.sweep();
    });
    if (done) failures = 0;
    store.setState({ failed: !done });
  });

  queue.store.subscribe(() => {
    if (!queueIsWaiting && queue.next()) void send();
  });

  return {
    store,
    run,
    /** Sends all that is queued, and resolves to the number of changes that are left. */
    async drain(): Promise<number> {
      queue.releaseAll();
      if (queue.size() > 0) await send();
      return queue.size();
    },
    deleteHistory: () =>
      lane(async () => {
        await api.deleteHistory();
        cache.clear();
        queue.clear();
        thumbnails.clear();
        await clearImageCaches();
      }),
  };
}
