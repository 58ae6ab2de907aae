import type { Decision, ReflectionForm, ScoredCheck } from '@forelook/contract';
import * as Haptics from 'expo-haptics';
import { ignore } from '@/lib/async/lane';
import { browse } from '@/lib/links/browse';
import type { FeelingPrompt } from '@/lib/reflections/feeling-prompt';
import type { UserBase } from '@/lib/runtime/base';
import { actionTime } from '@/lib/sync/change';
import type { Queue } from '@/lib/sync/queue';
import type { VisibleChecks } from './visible-checks';

/** How long a deletion offers Undo. */
export const UNDO_MS = 5000;
/** A tap on Undo still counts while the offer slides away. */
const UNDO_GRACE_MS = 500;

interface Parts {
  queue: Queue;
  visible: VisibleChecks;
  prompt: FeelingPrompt;
}

const feelSaved = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
const feelChosen = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
const feelDeleted = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

export function createCheckActions({ shelf, emit }: UserBase, { queue, visible, prompt }: Parts) {
  const latest = (check: ScoredCheck) => visible.find(check.id) ?? check;

  function decide(check: ScoredCheck, decision: Decision) {
    const at = actionTime(latest(check).decidedAt);
    queue.add({ kind: 'decide', checkId: check.id, decision, at });
    (decision === 'saved' ? feelSaved() : feelChosen()).catch(ignore);
  }

  return {
    decide,
    async open(check: ScoredCheck): Promise<void> {
      if (!check.url) return;
      decide(check, 'opened');
      // The system may end the app while the browser is in front.
      await shelf.saved();
      const visit = await browse(check.url, emit);
      if (visit === 'over') prompt.ask(check.id);
      if (visit === 'under_way') prompt.askOnReturn(check.id);
    },
    reflect(check: ScoredCheck, { feeling, rating, note }: ReflectionForm) {
      const at = actionTime(latest(check).reflection?.reflectedAt);
      queue.add({ kind: 'reflect', checkId: check.id, form: { feeling, rating, note }, at });
      feelSaved().catch(ignore);
    },
    remove(check: ScoredCheck): { undo(): void } {
      feelDeleted().catch(ignore);
      const change = { kind: 'delete', checkId: check.id } as const;
      return { undo: queue.addUndoable(change, UNDO_MS + UNDO_GRACE_MS) };
    },
  };
}
