import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { BodyTrait, Cause, Judgement, Topic } from '../causes';
import { siteKindOf } from '../lexicon/sites';
import { oneLine, quoted, withEvidence } from './phrasing';
import { SITE_SUBJECTS, TOPIC_SUBJECTS, type Subject } from './subjects';

const OUTLOOKS: [from: number, outlook: string][] = [
  [65, 'looks substantial'],
  [45, 'looks fairly informative'],
  [25, 'looks like a passing interest'],
  [0, 'shows little to learn or use'],
];
const SOME_VALUE_FROM = 45;
const NOTABLE_POINTS = 2.5;

const FORMATS: Record<SourceType, string> = {
  article: 'a web page',
  other: 'a document',
  video: 'a video',
  short: 'a short clip',
  social: 'a post',
  image: 'an image',
};

function roughly(words = 0): string {
  return Number(words.toPrecision(2)).toLocaleString('en');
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

/** The strongest topic, or else the kind of site, that can account for the bar. */
function subjectOf({ title, host }: Preview, { value, causes }: Judgement) {
  const fits = ([, from, to]: Subject) => value >= from && value <= to;
  const topics = causes.value.filter(isTopic).filter(({ kind }) => fits(TOPIC_SUBJECTS[kind]));
  // One word outside the title is too little to name an item by. A declared topic has no quotes.
  const topic =
    topics.find(({ quotes }) => quotes.every((text) => title.includes(text))) ??
    topics.find(({ quotes }) => quotes.length > 1);
  if (topic) return { claim: TOPIC_SUBJECTS[topic.kind][0], quotes: topic.quotes };

  const siteKind = siteKindOf(host ?? '');
  const site = siteKind && SITE_SUBJECTS[siteKind];
  return site && fits(site) ? { claim: site[0], quotes: [] } : undefined;
}

function drafts(preview: Preview, judgement: Judgement): string[] {
  const { value, causes, wordingJudged } = judgement;
  const agreeing = causes.value.filter((cause) => agrees(cause, value));
  const traits = agreeing.filter(isTrait).map(({ kind }) => TRAITS[kind](preview));
  const subject = subjectOf(preview, judgement);
  const name = subject?.claim ?? FORMATS[preview.sourceType];

  if (traits.length > 0) {
    return [2, 1].map((most) => `${name} with ${traits.slice(0, most).join(' and ')}`);
  }
  if (subject) return withEvidence(subject.claim, subject.quotes);
  if (!wordingJudged) return [`${name} with no English or Spanish to go on`];
  if (preview.sourceType === 'short' && value < SOME_VALUE_FROM) {
    return ['a short clip, too brief to leave you much'];
  }

  const outlook = OUTLOOKS.find(([from]) => value >= from)?.[1];
  const words = quoted(agreeing.find(({ kind }) => kind === 'wording')?.quotes ?? [], 2);
  return [words ? `${outlook}, going by ${words}` : `${name} that ${outlook}`];
}

export function valueReason(preview: Preview, judgement: Judgement): string {
  return oneLine(drafts(preview, judgement), judgement);
}
