import { type Usage, usageSchema } from '@forelook/contract';
import { addDays, differenceInDays } from 'date-fns';
import { z } from 'zod';
import { createStore } from 'zustand';
import { ignore } from '@/lib/async/lane';
import type { UserBase } from '@/lib/runtime/base';
import { refresherOf } from '@/lib/stores/refresher';
import { hasPassed } from '@/lib/time/clock';

const storedSchema = z.object({ usage: usageSchema.nullable(), heardAt: z.number() });

export function checksLeft({ count, limit }: Usage): number {
  return Math.max(0, limit - count);
}

export type DailyUsage = ReturnType<typeof createUsage>;

/** The phone's copy of today's count. It is shown at once, and the server has the last word. */
export function createUsage({ api, shelf, clock }: UserBase) {
  const store = createStore<z.infer<typeof storedSchema>>(() => ({ usage: null, heardAt: 0 }));
  shelf.keep('usage', storedSchema, store);
  const refresh = refresherOf(store, async () => ({
    usage: await api.usage(),
    heardAt: Date.now(),
  }));

  clock.store.subscribe(({ now }) => {
    const { usage, heardAt } = store.getState();
    if (!usage || !hasPassed(usage.resetsAt, heardAt, now)) return;
    const nextReset = addDays(usage.resetsAt, differenceInDays(now, usage.resetsAt) + 1);
    store.setState({ usage: { ...usage, count: 0, resetsAt: nextReset.toISOString() } });
  });

  return {
    store,
    refresh,
    count: () => store.getState().usage?.count ?? 0,
    isSpent(): boolean {
      clock.tick();
      const { usage } = store.getState();
      return usage !== null && checksLeft(usage) === 0;
    },
    /** Shows at least `count` checks as used, then asks the server. */
    raiseTo(count: number) {
      const { usage } = store.getState();
      if (usage && count > usage.count) {
        store.setState({ usage: { ...usage, count: Math.min(count, usage.limit) } });
      }
      refresh().catch(ignore);
    },
  };
}
