import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { Cause, Distraction, Judgement, Mood } from '../causes';
import { isWatched, minutesOf } from '../length';
import { keyWords, oneLine, withEvidence } from './phrasing';

const CALM_UP_TO = 20;
const LOW_UP_TO = 35;
const DEMANDING_FROM_VALUE = 65;
const NOTABLE_POINTS = 4;
/** Of the Cost that time does not account for: little enough to call calm, and enough to warn of. */
const UNEXPLAINED = { calm: 13, heavy: 22 };

const STRAINS: Record<Mood | Distraction, string> = {
  anger: ', heated in tone',
  distress: ' on a grim subject',
  fear: ' on a worrying subject',
  envy: ' that may stir envy',
  feed: ' that leads into an endless feed',
  endless_feed: ' that ends in an endless feed',
  autoplay: ' with autoplaying media',
  ads: ' on a page heavy with ads',
  slideshow: ' spread over a slideshow',
};

const BRIEF_FORMATS: Partial<Record<SourceType, string>> = {
  short: 'a short clip',
  social: 'a quick post',
  image: 'a quick look',
};

/** By the points that time was assumed to cost. */
const GUESSES: [from: number, guess: string][] = [
  [28, 'probably a long'],
  [15, 'probably a mid-length'],
  [0, 'probably a brief'],
];

function spanOf(minutes: number): string {
  const [count, unit] = minutes < 180 ? [minutes, 'minute'] : [Math.round(minutes / 60), 'hour'];
  return `${/^(8|1[18]$)/.test(String(count)) ? 'an' : 'a'} ${count}-${unit}`;
}

function lengthOf(preview: Preview, timePoints: number): string {
  if (preview.live) return 'an open-ended live stream';
  const minutes = minutesOf(preview);
  const brief = BRIEF_FORMATS[preview.sourceType];
  if (brief && (minutes ?? 1) === 1) return brief;
  const isPlayed = minutes !== null && minutes === minutesOf({ ...preview, words: 0 });
  const noun = isWatched(preview) ? 'video' : isPlayed ? 'recording' : 'read';
  return `${minutes ? spanOf(minutes) : GUESSES.find(([from]) => timePoints >= from)?.[1]} ${noun}`;
}

function drafts(preview: Preview, { value, cost, causes, wordingJudged }: Judgement): string[] {
  const timePoints = causes.cost.find(({ kind }) => kind === 'time')?.points ?? 0;
  const length = lengthOf(preview, timePoints);
  const strain = causes.cost.find(
    (cause): cause is Cause<Mood | Distraction> =>
      cause.kind !== 'time' && cause.points >= NOTABLE_POINTS,
  );
  if (strain && cost > CALM_UP_TO)
    return withEvidence(length + STRAINS[strain.kind], keyWords(strain.quotes));
  if (strain || !wordingJudged) return [length];

  const unexplained = (100 * (cost - timePoints)) / (100 - timePoints);
  if (unexplained <= UNEXPLAINED.calm) return [`${length}, calm in tone`];
  if (cost <= LOW_UP_TO || unexplained < UNEXPLAINED.heavy) return [length];
  if (value >= DEMANDING_FROM_VALUE) return [`${length} that takes concentration`];
  return [timePoints > 0.75 * cost ? length : `${length} that may weigh on mood or focus`];
}

export function costReason(preview: Preview, judgement: Judgement): string {
  return oneLine(drafts(preview, judgement), judgement);
}
