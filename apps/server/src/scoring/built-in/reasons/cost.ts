import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { Cause, Distraction, Judgement, Mood } from '../causes';
import { isWatched, minutesOf } from '../length';
import { combine } from '../shares';
import { NOT_JUDGED, sentence, withEvidence } from './phrasing';

const CALM_UP_TO = 20;
const NOTABLE_POINTS = 3;
/** Cost beyond the named causes that is too much to call the item calm. */
const UNNAMED_POINTS = 12;

const STRAINS: Record<Mood | Distraction, string> = {
  anger: 'heated in tone',
  distress: 'on a grim subject',
  fear: 'on a worrying subject',
  envy: 'apt to stir envy',
  feed: 'in a feed built to keep you scrolling',
  endless_feed: 'followed by an endless feed',
  autoplay: 'with media that plays by itself',
  ads: 'on a page heavy with ads',
  slideshow: 'spread over a slideshow',
};

const BRIEF_FORMATS: Partial<Record<SourceType, string>> = {
  short: 'a short clip',
  social: 'a quick post',
  image: 'a quick look',
};

/** By the points that time was assumed to cost. */
const GUESSES: [from: number, guess: string][] = [
  [28, 'probably a long'],
  [15, 'probably a medium'],
  [0, 'probably a short'],
];

function spanOf(minutes: number): string {
  const [count, unit] = minutes < 120 ? [minutes, 'minute'] : [Math.round(minutes / 60), 'hour'];
  return `${/^(8|1[18]$)/.test(String(count)) ? 'an' : 'a'} ${count}-${unit}`;
}

function lengthOf(preview: Preview, { causes }: Judgement): string {
  if (preview.live) return 'a live stream with no set end';
  const minutes = minutesOf(preview);
  const brief = BRIEF_FORMATS[preview.sourceType];
  if (brief && (minutes ?? 1) === 1) return brief;
  const noun = isWatched(preview) || (preview.durationSeconds && !preview.words) ? 'video' : 'read';
  if (minutes) return `${spanOf(minutes)} ${noun}`;
  const points = causes.cost.find(({ kind }) => kind === 'time')?.points ?? 0;
  return `${GUESSES.find(([from]) => points >= from)?.[1]} ${noun}`;
}

function toneOf({ cost, causes }: Judgement): string {
  const named = 100 * combine(causes.cost.map(({ points }) => Math.max(0, points) / 100));
  return cost > CALM_UP_TO && cost - named >= UNNAMED_POINTS
    ? 'of a kind that tends to weigh on mood or focus'
    : 'calm in tone';
}

export function costReason(preview: Preview, judgement: Judgement): string {
  const { cost, causes, wordingJudged } = judgement;
  const strains = causes.cost
    .filter((cause): cause is Cause<Mood | Distraction> => cause.kind !== 'time')
    .filter(({ points }) => cost > CALM_UP_TO && points >= NOTABLE_POINTS)
    .filter(({ kind }, at, all) => all.findIndex((other) => other.kind === kind) === at)
    .slice(0, 2);
  return sentence((mostQuotes) => {
    const length = lengthOf(preview, judgement);
    const named = strains
      .map(({ kind, quotes }) => withEvidence(STRAINS[kind], quotes, mostQuotes))
      .join(' and ');
    if (!wordingJudged) return `${length}${named && `, ${named}`}. ${NOT_JUDGED}`;
    return `${length}, ${named || toneOf(judgement)}`;
  });
}
