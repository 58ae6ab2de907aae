import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { BodyTrait, Cause, Judgement, Topic } from '../causes';
import { siteKindOf } from '../lexicon/sites';
import { NOT_JUDGED, quoted, sentence, withEvidence } from './phrasing';
import { SITE_SUBJECTS, TOPIC_SUBJECTS, type Subject } from './subjects';

const OUTLOOKS: [from: number, outlook: string][] = [
  [80, 'likely to teach you something that lasts'],
  [65, 'likely to leave you with something useful'],
  [45, 'you may get something out of it'],
  [25, 'likely of passing interest only'],
  [0, 'little to take away'],
];
const SOME_VALUE_FROM = 45;
const NOTABLE_POINTS = 2.5;

const FORMATS: Record<SourceType, string> = {
  article: 'a page',
  other: 'a document',
  video: 'a video',
  short: 'a short clip',
  social: 'a post',
  image: 'an image',
};

function roughly(words = 0): string {
  return words.toLocaleString('en', { maximumSignificantDigits: 2 });
}

const TRAITS: Record<BodyTrait, (preview: Preview) => string> = {
  depth: ({ words }) => `about ${roughly(words)} words`,
  structure: () => 'clear sections',
  specifics: () => 'concrete figures',
  code: () => 'code samples',
  references: ({ structure }) => `${structure?.references} outside links`,
  thin: ({ words }) => `only about ${roughly(words)} words`,
  filler: () => 'padded text',
  gallery: () => 'a picture gallery',
  shop_links: ({ structure }) => `${structure?.shopLinks} shop links`,
};

const isTopic = (cause: Cause<string>): cause is Cause<Topic> => cause.kind in TOPIC_SUBJECTS;
const isTrait = (cause: Cause<string>): cause is Cause<BodyTrait> => cause.kind in TRAITS;

function agrees({ points }: Cause<string>, value: number): boolean {
  return (value >= SOME_VALUE_FROM ? points : -points) >= NOTABLE_POINTS;
}

/** Names the item by its strongest cause that can account for the bar. */
function subjectOf(preview: Preview, { value, causes }: Judgement, mostQuotes: number): string {
  const fits = ([, from, to]: Subject) => value >= from && value <= to;
  const topic = causes.value.filter(isTopic).find(({ kind }) => fits(TOPIC_SUBJECTS[kind]));
  if (topic) return withEvidence(TOPIC_SUBJECTS[topic.kind][0], topic.quotes, mostQuotes);

  const siteKind = siteKindOf(preview.host ?? '');
  const site = siteKind && SITE_SUBJECTS[siteKind];
  if (site && fits(site)) return site[0];

  const words = causes.value.find((cause) => cause.kind === 'wording' && agrees(cause, value));
  const evidence = quoted(words?.quotes ?? [], mostQuotes);
  return `${FORMATS[preview.sourceType]}${evidence && ` that mentions ${evidence}`}`;
}

export function valueReason(preview: Preview, judgement: Judgement): string {
  const { value, causes, wordingJudged } = judgement;
  const traits = causes.value
    .filter(isTrait)
    .filter((cause) => agrees(cause, value))
    .map(({ kind }) => TRAITS[kind](preview));
  const outlook = OUTLOOKS.find(([from]) => value >= from)?.[1];
  return sentence((mostQuotes) => {
    const body = traits.slice(0, Math.max(1, mostQuotes)).join(' and ');
    const seen = `${subjectOf(preview, judgement, mostQuotes)}${body && `, with ${body}`}`;
    return wordingJudged ? `${seen}: ${outlook}` : `${seen}. ${NOT_JUDGED}`;
  });
}
