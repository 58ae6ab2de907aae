import { verdictOf, type Signal, type Verdict } from '@forelook/contract';

/** The colour and icon that stand for each of the product's terms, wherever it appears. */
export const verdictLook = {
  worth_it: { color: 'good', icon: 'done' },
  maybe_later: { color: 'fair', icon: 'time' },
  skip_it: { color: 'poor', icon: 'stop' },
} as const satisfies Record<Verdict, unknown>;

export const feelingLook = {
  worth_it: { color: 'good', icon: 'pleased' },
  neutral: { color: 'muted', icon: 'neutral' },
  regret: { color: 'poor', icon: 'regret' },
} as const;

export const decisionLook = {
  opened: { color: 'sky', icon: 'open' },
  saved: { color: 'accent', icon: 'save' },
  skipped: { color: 'violet', icon: 'skip' },
  none: { color: 'stone', icon: 'time' },
} as const;

export const sourceLook = {
  article: { color: 'sky', icon: 'article' },
  video: { color: 'accent', icon: 'play' },
  short: { color: 'rose', icon: 'short' },
  social: { color: 'violet', icon: 'post' },
  image: { color: 'teal', icon: 'image' },
  other: { color: 'stone', icon: 'file' },
} as const;

export function scoreColor(score: number) {
  return verdictLook[verdictOf(score)].color;
}

/** High Value is good. High Bait and Cost are not. */
export function signalColor(signal: Signal, level: number) {
  const merit = signal === 'value' ? level : 100 - level;
  if (merit >= 65) return 'good';
  return merit >= 45 ? 'fair' : 'poor';
}
