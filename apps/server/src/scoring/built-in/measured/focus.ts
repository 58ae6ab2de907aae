import type { Preview } from '../../../preview/preview';
import type { Distraction } from '../causes';
import { isWatched } from '../length';
import { siteKindOf } from '../lexicon/sites';
import { ramp } from '../shares';

/** How hard the platform around an item pulls on to the next one. */
export function feedShare({ sourceType, host }: Preview): number {
  if (sourceType === 'short') return 0.36;
  if (sourceType !== 'social') return 0;
  return siteKindOf(host ?? '') === 'swipe_feed' ? 0.33 : 0.08;
}

/** What the page itself does to focus, as shares of Cost. */
export function pageDistractions(preview: Preview): [Distraction, number][] {
  const { structure } = preview;
  if (!structure || isWatched(preview) || preview.sourceType === 'social') return [];
  return [
    ['slideshow', structure.gallery ? 0.18 : 0],
    ['endless_feed', structure.endlessFeed ? 0.06 : 0],
    ['autoplay', structure.autoplay ? 0.05 : 0],
    ['ads', 0.08 * ramp(structure.adSlots, 3, 16)],
  ];
}
