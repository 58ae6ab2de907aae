import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { Topic } from '../causes';
import { exactMinutesOf } from '../length';
import { siteKindOf, type SiteKind } from '../lexicon/sites';
import { ramp } from '../shares';
import type { Wording } from '../text/wording';

/** The Cost of a wholly calm item, by its minutes. Both columns rise. */
const CURVE = [
  [0, 0.05],
  [1, 0.08],
  [4, 0.11],
  [8, 0.19],
  [16, 0.26],
  [32, 0.37],
  [64, 0.46],
  [128, 0.56],
  [256, 0.64],
  [512, 0.7],
  [1440, 0.76],
] as const;

const LIVE_MINUTES = 90;
const USUAL_MINUTES: Record<SourceType, number> = {
  article: 3,
  other: 15,
  video: 8,
  short: 0.5,
  social: 1,
  image: 0.5,
};
const USUAL_VIDEO_MINUTES: Partial<Record<Topic, number>> = {
  lesson: 25,
  interview: 25,
  analysis: 20,
  gaming: 15,
  music: 4,
  screen: 3,
};
const USUAL_PAGE_MINUTES: Partial<Record<SiteKind, number>> = {
  scholarly: 20,
  long_form: 12,
  technical: 8,
};

export function timeShare(minutes: number): number {
  return CURVE.reduce<number>((share, [to, high], at) => {
    const [from, low] = CURVE[at - 1] ?? [-1, 0];
    return share + (high - low) * ramp(minutes, from, to);
  }, 0);
}

function usualMinutes({ sourceType, host }: Preview, { title }: Wording): number | undefined {
  if (sourceType === 'video') {
    return title.topics.map(({ kind }) => USUAL_VIDEO_MINUTES[kind]).find(Boolean);
  }
  const site = siteKindOf(host ?? '');
  return site && USUAL_PAGE_MINUTES[site];
}

/** The item's length or, where that is unknown, the usual length of its kind. */
export function likelyMinutes(preview: Preview, wording: Wording): number {
  if (preview.live) return LIVE_MINUTES;
  return (
    exactMinutesOf(preview) ?? usualMinutes(preview, wording) ?? USUAL_MINUTES[preview.sourceType]
  );
}
