import type { Signals } from '@forelook/contract';
import type { Preview } from '../../../apps/server/src/preview/preview';
import {
  gatherEvidence,
  type Evidence,
} from '../../../apps/server/src/scoring/built-in/learned/inputs';
import type { Vocabulary } from '../../../apps/server/src/scoring/built-in/text/vocabulary';
import { readWording, withoutWords } from '../../../apps/server/src/scoring/built-in/text/wording';
import type { RatedItem } from '../data';

export interface Example {
  evidence: Evidence;
  labels: Signals;
  weight: number;
  /** All the views of one item share a fold. */
  fold: number;
  /** Only an item as it really is counts towards calibration and figures. */
  graded: boolean;
}

export const FOLDS = 8;

export function examine(preview: Preview, vocabulary: Vocabulary): Evidence {
  return gatherEvidence(preview, readWording(preview, vocabulary), vocabulary);
}

/**
 * Each item as it is, then with less to go on. Most real links come from a site that training never
 * saw, so a title must carry its own weight; and some are in a language that the model cannot read.
 */
export function examplesOf(items: RatedItem[], vocabulary: Vocabulary): Example[] {
  return items.flatMap(({ preview, labels }, at) => {
    const whole = examine(preview, vocabulary);
    const view = (evidence: Evidence, weight: number) => ({
      evidence,
      labels,
      weight,
      fold: at % FOLDS,
      graded: evidence === whole,
    });
    const host = preview.sourceType === 'article' || at % 3 === 0 ? undefined : preview.host;
    const bare = { ...preview, host, description: undefined };
    const views =
      host === preview.host && !preview.description
        ? [view(whole, 1)]
        : [view(whole, 0.7), view(examine(bare, vocabulary), 0.3)];
    if (at % 5 > 0) return views;
    return [...views, view(gatherEvidence(preview, withoutWords(whole.wording), vocabulary), 0.3)];
  });
}
