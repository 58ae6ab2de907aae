import { type Goal, type GoalForm, type GoalPatch, goalSchema } from '@forelook/contract';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';
import { ApiError, nullIfMissing } from '@/lib/api/api-error';
import { ignore } from '@/lib/async/lane';
import type { UserProfile } from '@/lib/auth/profile';
import type { UserBase } from '@/lib/runtime/base';
import { refresherOf } from '@/lib/stores/refresher';

/** `goals` is null until the server has listed them once. */
const storedSchema = z.object({ goals: z.array(goalSchema).nullable() });

export type Goals = ReturnType<typeof createGoals>;

export function createGoals({ api, shelf }: UserBase, profile: UserProfile) {
  const store = createStore<z.infer<typeof storedSchema>>(() => ({ goals: null }));
  shelf.keep('goals', storedSchema, store);
  /** Saving the same form again after a lost reply reuses its id, and makes no second goal. */
  const unconfirmedIds = new Map<string, string>();

  function edit(change: (goals: Goal[]) => Goal[]) {
    store.setState(({ goals }) => ({ goals: change(goals ?? []) }));
  }

  /** A refusal can be the phone's first news that Plus has ended. */
  function noticeLapse(error: unknown): never {
    if (ApiError.from(error).code === 'plus_required') profile.refresh().catch(ignore);
    throw error;
  }

  return {
    store,
    load: refresherOf(store, async () => ({ goals: await api.goals() })),
    async create(form: GoalForm): Promise<void> {
      const key = `${form.type} ${form.target}`;
      const id = unconfirmedIds.get(key) ?? randomUUID();
      unconfirmedIds.set(key, id);
      const goal = await api.createGoal({ ...form, id }).catch(noticeLapse);
      unconfirmedIds.delete(key);
      edit((goals) => [...goals.filter((other) => other.id !== id), goal]);
    },
    async update(id: string, patch: GoalPatch): Promise<void> {
      const goal = await api.updateGoal(id, patch).catch(noticeLapse);
      edit((goals) => goals.map((other) => (other.id === id ? goal : other)));
    },
    async remove(id: string): Promise<void> {
      await api.deleteGoal(id).catch(nullIfMissing).catch(noticeLapse);
      edit((goals) => goals.filter((other) => other.id !== id));
    },
  };
}
