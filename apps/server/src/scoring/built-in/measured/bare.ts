import type { Preview } from '../../../preview/preview';
import { hasWholeBody } from '../length';

const MOST_VALUE = 35;

/** Points of Value lost by a page that was read, and holds a few words and no description. */
export function bareValue(preview: Preview, promised: number): number {
  const { sourceType, text, description, durationSeconds, paywalled } = preview;
  const hasMore = description || durationSeconds || paywalled || hasWholeBody(preview);
  return sourceType === 'article' && text && !hasMore ? Math.min(0, MOST_VALUE - promised) : 0;
}
