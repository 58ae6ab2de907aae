import {
  type Check,
  decisionSchema,
  instantSchema,
  reflectionSchema,
  type ScoredCheck,
} from '@forelook/contract';
import { z } from 'zod';
import type { UserApi } from '@/lib/api/api';

const checkId = z.string();
const form = reflectionSchema.pick({ feeling: true, rating: true, note: true });

/** Something that the user did to a check. It carries its time, so a replay changes nothing. */
export const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('decide'), checkId, decision: decisionSchema, at: instantSchema }),
  z.object({ kind: z.literal('reflect'), checkId, form, at: instantSchema }),
  z.object({ kind: z.literal('delete'), checkId }),
]);
export type Change = z.infer<typeof changeSchema>;

/** Now, or just after the action that this one replaces, so that a slow clock cannot lose it. */
export function actionTime(replaces: string | null | undefined): string {
  return new Date(Math.max(Date.now(), replaces ? Date.parse(replaces) + 1 : 0)).toISOString();
}

function wins(at: string, rival: string | null | undefined): boolean {
  return !rival || Date.parse(at) >= Date.parse(rival);
}

/** The check as the server will have it after the change, or null when it is deleted. */
export function applyChange(check: ScoredCheck | null, change: Change): ScoredCheck | null {
  if (!check || change.kind === 'delete') return null;
  const { at } = change;

  if (change.kind === 'decide') {
    const { decision } = change;
    return {
      ...check,
      ...(wins(at, check.decidedAt) && { decision, decidedAt: at }),
      ...(decision === 'opened' && wins(at, check.openedAt) && { openedAt: at }),
    };
  }

  if (!wins(at, check.reflection?.reflectedAt)) return check;
  const earlier = check.reflection ?? { id: check.id, checkId: check.id, createdAt: at };
  return { ...check, reflection: { ...earlier, ...change.form, reflectedAt: at } };
}

/** Resolves to the check as the server now has it, or null after a deletion. */
export async function sendChange(api: UserApi, change: Change): Promise<Check | null> {
  switch (change.kind) {
    case 'decide':
      return api.decide(change.checkId, { decision: change.decision, decidedAt: change.at });
    case 'reflect':
      return api.reflect(change.checkId, { ...change.form, reflectedAt: change.at });
    case 'delete':
      await api.deleteCheck(change.checkId);
      return null;
  }
}
