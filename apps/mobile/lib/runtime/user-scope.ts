import { createLifetime } from '@/lib/async/lifetime';
import { createProfile, type KnownProfile } from '@/lib/auth/profile';
import { createBilling } from '@/lib/billing/billing';
import { createChecker } from '@/lib/checking/checker';
import { createLinkField } from '@/lib/checking/link-field';
import { createWaitingLinks } from '@/lib/checking/waiting-links';
import { createGoals } from '@/lib/goals/goals';
import { createCache } from '@/lib/history/cache';
import { createCheckActions } from '@/lib/history/check-actions';
import { createVisibleChecks } from '@/lib/history/visible-checks';
import { createLocalThumbnails } from '@/lib/images/local-thumbnails';
import { createFeelingPrompt } from '@/lib/reflections/feeling-prompt';
import type { Shelf } from '@/lib/storage/shelf';
import { createQueue } from '@/lib/sync/queue';
import { createSync } from '@/lib/sync/sync';
import { createClock } from '@/lib/time/clock';
import { createUsage } from '@/lib/usage/usage';
import type { AppBase, UserBase } from './base';

const TICK_MS = 30_000;

interface Opening {
  token: string;
  known: KnownProfile;
  shelf: Shelf;
  onUnauthorized?(): void;
}

export type UserScope = ReturnType<typeof createUserScope>;

/**
 * Every store of one signed-in user. `close` drops them all at once: requests are aborted, and
 * nothing that finishes later can reach the disk, the screens or the next user.
 */
export function createUserScope(app: AppBase, { token, known, shelf, onUnauthorized }: Opening) {
  const lifetime = createLifetime();
  const { signal } = lifetime;
  const clock = createClock();
  const api = app.services.api.asUser({ token, signal, onUnauthorized });
  const emit: AppBase['emit'] = (event) => (signal.aborted ? undefined : app.emit(event));
  const base: UserBase = { ...app, api, shelf, clock, lifetime, emit };

  const profile = createProfile(base, known);
  const queue = createQueue(base);
  const cache = createCache(base, queue);
  const stores = {
    profile,
    queue,
    cache,
    usage: createUsage(base),
    goals: createGoals(base, profile),
    visible: createVisibleChecks(base, { profile, cache, queue }),
    thumbnails: createLocalThumbnails(base, profile, cache),
    field: createLinkField(),
    waiting: createWaitingLinks(base),
    prompt: createFeelingPrompt(base),
  };
  const sync = createSync(base, stores);
  const billing = createBilling(base, profile, sync.run);

  function keepTime() {
    const tier = profile.tier();
    clock.tick();
    if (profile.tier() !== tier) void sync.run();
    lifetime.after(TICK_MS, keepTime);
  }
  keepTime();

  return {
    ...stores,
    api,
    clock,
    sync,
    billing,
    lifetime,
    checker: createChecker(base, stores),
    actions: createCheckActions(base, stores),
    /** Brings everything up to date: at the start, on return to the app and on reconnecting. */
    catchUp() {
      clock.tick();
      void sync.run();
      void billing.recover();
    },
    close(): Promise<void> {
      lifetime.end();
      return shelf.close();
    },
  };
}
