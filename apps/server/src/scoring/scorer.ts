import type { Reasons, ScorerName, Signals } from '@forelook/contract';
import type { Preview } from '../preview/preview';

/** Three whole numbers from 0 to 100, each with a reason of at most 120 characters. */
export interface Assessment extends Signals {
  reasons: Reasons;
  /** The parts of the title, letter for letter, that raised Bait. Always empty for an image. */
  baitPhrases: string[];
  scorer: ScorerName;
}

/** Both methods reject with a `CheckFailure`, or with the signal's reason once that aborts. */
export interface Scorer {
  scorePreview(preview: Preview, signal: AbortSignal): Promise<Assessment>;
  /** Nothing read from the image appears in the answer or in an error. */
  scoreImage(image: Buffer, signal: AbortSignal): Promise<Assessment>;
  close(): Promise<void>;
}
