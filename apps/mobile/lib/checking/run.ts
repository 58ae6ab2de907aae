import type { Link, ScoredCheck } from '@forelook/contract';
import type { PickedImage } from '@/lib/images/pick-image';

export interface Problem {
  code: string;
  message: string;
}

type Subject = { kind: 'url'; host: string } | { kind: 'image' };

/** One check, as the Checking screen sees it. */
export interface CheckRun {
  subject: Subject;
  state: 'reading' | 'scoring' | 'scored' | 'failed';
  check?: ScoredCheck;
  error?: Problem;
}

export type Job =
  | { kind: 'url'; link: Link; origin: 'field' | 'share' | 'waiting' | 'recheck' }
  | { kind: 'image'; image: PickedImage };

export function subjectOf(job: Job): Subject {
  return job.kind === 'url' ? { kind: 'url', host: job.link.host } : { kind: 'image' };
}
