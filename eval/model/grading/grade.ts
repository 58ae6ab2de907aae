import { CHECK_TIMEOUT_MS, type Signal, type SourceType } from '@forelook/contract';
import type { Preview } from '../../../apps/server/src/preview/preview';
import type { Assessment, Scorer } from '../../../apps/server/src/scoring/scorer';
import { readPublicSet, readVerdicts } from '../data';
import { areaUnderCurve } from './metrics';

const LABELLED_BY_PEOPLE: [name: string, file: string, signal: Signal, shownAs: SourceType][] = [
  ['Bait on Webis, as posts', 'bait-webis17', 'bait', 'social'],
  ['Bait on Webis, as headlines', 'bait-webis17', 'bait', 'article'],
  ['Bait on TA1C', 'bait-ta1c-es', 'bait', 'article'],
  ['Cost on GoodNewsEveryone', 'cost-goodnews', 'cost', 'article'],
];

/** `answers` counts who really answered, since a language model may fail or be stood in for. */
export async function gradeScorer(scorer: Pick<Scorer, 'scorePreview'>, folder: string) {
  const answers = new Map<string, number>();

  async function scoreAll<Row extends { preview: Preview }>(rows: Row[]) {
    const scored: (Row & { predicted: Assessment })[] = [];
    for (const row of rows) {
      const predicted = await scorer
        .scorePreview(row.preview, AbortSignal.timeout(CHECK_TIMEOUT_MS))
        .catch(() => undefined);
      const by = predicted?.scorer ?? 'failed, and left out';
      answers.set(by, (answers.get(by) ?? 0) + 1);
      if (predicted) scored.push({ ...row, predicted });
    }
    return scored;
  }

  const outcomes = await scoreAll(readVerdicts(folder, 'test'));
  const people = [];
  for (const [name, file, signal, sourceType] of LABELLED_BY_PEOPLE) {
    const scored = await scoreAll(
      readPublicSet(folder, file, 'test').map(({ text, label }) => ({
        preview: { sourceType, title: text },
        label,
      })),
    );
    const auc = areaUnderCurve(
      scored.map(({ predicted }) => predicted[signal]),
      scored.map(({ label }) => label > 0.5),
    );
    people.push({ name, rows: scored.length, auc });
  }
  return { answers, outcomes, people };
}
