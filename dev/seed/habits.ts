import { hash } from 'node:crypto';
import type { Decision, ReflectionForm, Verdict } from '@forelook/contract';

/** A number from 0 up to 1 that is the same on every run. */
export const chance = (seed: string): number =>
  parseInt(hash('sha1', seed).slice(0, 8), 16) / 2 ** 32;

export const pick = <T>(choices: T[], seed: string): T =>
  choices[Math.floor(chance(seed) * choices.length)]!;

/** Someone who mostly heeds the verdict. */
export const DECISIONS: Record<Verdict, Decision[]> = {
  worth_it: ['opened', 'opened', 'opened', 'opened', 'opened', 'saved', 'skipped', 'none'],
  maybe_later: ['opened', 'opened', 'saved', 'skipped', 'skipped', 'skipped', 'none'],
  skip_it: ['opened', 'skipped', 'skipped', 'skipped'],
};

export const REFLECTIONS: Record<Verdict, (ReflectionForm | null)[]> = {
  worth_it: [
    { feeling: 'worth_it', rating: 5, note: 'Clear, and I have already put it to use.' },
    { feeling: 'worth_it', rating: 5, note: 'Finally makes sense.' },
    { feeling: 'worth_it', rating: 4, note: '' },
    { feeling: 'neutral', rating: 3, note: 'Good, but I knew most of it.' },
    null,
    null,
    null,
  ],
  maybe_later: [
    { feeling: 'worth_it', rating: 4, note: 'Better than its title.' },
    { feeling: 'neutral', rating: 3, note: '' },
    { feeling: 'regret', rating: 2, note: 'Could have been one sentence.' },
    null,
  ],
  skip_it: [
    { feeling: 'regret', rating: 1, note: 'Led to ten more like it.' },
    { feeling: 'regret', rating: 2, note: 'Left me in a worse mood.' },
    { feeling: 'regret', rating: 2, note: '' },
    { feeling: 'neutral', rating: 3, note: '' },
  ],
};
