import type { Basis } from '@forelook/contract';
import type { Preview } from '../../preview/preview';

const WORDS_A_MINUTE = 230;
/** Less text than this is a caption or a teaser, not a body. */
const BODY_FROM_WORDS = 50;

export function isWatched({ sourceType }: Pick<Preview, 'sourceType'>): boolean {
  return sourceType === 'video' || sourceType === 'short';
}

/** The time that the item takes, unrounded. A page with both text and a clip takes the longer. */
export function exactMinutesOf(preview: Preview): number | null {
  if (preview.live) return null;
  const playing = (preview.durationSeconds ?? 0) / 60;
  if (isWatched(preview)) return playing || null;
  if (preview.paywalled) return null;
  return Math.max(playing, (preview.words ?? 0) / WORDS_A_MINUTE) || null;
}

/** Whole minutes to read or watch. Null when unknown, live or cut by a paywall. */
export function minutesOf(preview: Preview): number | null {
  const minutes = exactMinutesOf(preview);
  return minutes === null ? null : Math.max(1, Math.round(minutes));
}

/** Whether the item is a text to read, and all of it was counted. */
export function hasWholeBody(preview: Preview): boolean {
  return (preview.words ?? 0) >= BODY_FROM_WORDS && !preview.paywalled && !isWatched(preview);
}

export function basisOf(preview: Preview): Basis {
  return preview.text && hasWholeBody(preview) ? 'full_text' : 'preview';
}
