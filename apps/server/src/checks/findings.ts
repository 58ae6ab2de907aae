import {
  clampSignal,
  foldForSearch,
  MAX_AUTHOR_LENGTH,
  MAX_GIST_LENGTH,
  MAX_REASON_LENGTH,
  MAX_TITLE_LENGTH,
  scoreOf,
  truncate,
  verdictOf,
} from '@forelook/contract';
import type { CheckRow } from '../database/schema/checks';
import { storable } from '../database/storable';
import { findGist } from '../preview/gist/find-gist';
import type { Preview } from '../preview/preview';
import { basisOf, minutesOf } from '../scoring/built-in/length';
import type { Assessment } from '../scoring/scorer';

export const FINDING_FIELDS = [
  ...(['title', 'searchTitle', 'host', 'sourceType', 'author', 'hasThumbnail'] as const),
  ...(['value', 'bait', 'cost', 'score', 'verdict', 'scorer'] as const),
  ...(['valueReason', 'baitReason', 'costReason'] as const),
  ...(['minutes', 'basis', 'paywalled', 'baitPhrases', 'gist'] as const),
];

/** What reading and scoring add to a check's row. */
export type Findings = Pick<CheckRow, (typeof FINDING_FIELDS)[number]>;

/** Folding can multiply a title's length, and an index entry holds about 2,700 bytes. */
const MAX_SEARCH_TITLE_LENGTH = 800;
/** A page that claims more than a year has no known length. */
const MAX_MINUTES = 525_600;

/** All text from a page or a model passes through here on its way to a row. */
const fit = (text: string, max: number) => truncate(storable(text).trim(), max);

function judged(title: string, assessment: Assessment) {
  const score = scoreOf(assessment);
  return {
    title,
    searchTitle: fit(foldForSearch(title), MAX_SEARCH_TITLE_LENGTH),
    value: clampSignal(assessment.value),
    bait: clampSignal(assessment.bait),
    cost: clampSignal(assessment.cost),
    score,
    verdict: verdictOf(score),
    scorer: assessment.scorer,
    valueReason: fit(assessment.reasons.value, MAX_REASON_LENGTH),
    baitReason: fit(assessment.reasons.bait, MAX_REASON_LENGTH),
    costReason: fit(assessment.reasons.cost, MAX_REASON_LENGTH),
    baitPhrases: assessment.baitPhrases
      .map((phrase) => fit(phrase, MAX_TITLE_LENGTH))
      .filter((phrase) => phrase && title.includes(phrase)),
  };
}

export function pageFindings(preview: Preview, assessment: Assessment, linkHost: string): Findings {
  const host = preview.host ?? linkHost;
  const minutes = minutesOf(preview);
  return {
    ...judged(fit(preview.title, MAX_TITLE_LENGTH) || host, assessment),
    host,
    sourceType: preview.sourceType,
    author: fit(preview.author ?? '', MAX_AUTHOR_LENGTH) || null,
    hasThumbnail: Boolean(preview.imageUrl),
    minutes: minutes !== null && minutes <= MAX_MINUTES ? minutes : null,
    basis: basisOf(preview),
    paywalled: preview.paywalled ?? false,
    gist: fit(findGist(preview) ?? '', MAX_GIST_LENGTH) || null,
  };
}

/** The title is our own, so that nothing in the picture reaches the row. An upload has no host. */
export function pictureFindings(assessment: Assessment, host: string | null): Findings {
  return {
    ...judged(host ? `Picture from ${host}` : 'Private image', assessment),
    host,
    sourceType: 'image',
    author: null,
    hasThumbnail: false,
    minutes: null,
    basis: 'image',
    paywalled: false,
    gist: null,
  };
}
