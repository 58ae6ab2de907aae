import type { Preview } from '../../../preview/preview';
import type { BodyTrait, Cause, Judgement, Topic } from '../causes';
import { siteKindOf } from '../lexicon/sites';
import { keyWords, oneLine, withEvidence } from './phrasing';
import { SITE_SUBJECTS, TOPIC_SUBJECTS, type Subject } from './subjects';

const OUTLOOKS: [from: number, outlook: string][] = [
  [65, 'clear signs of something to learn or use'],
  [45, 'some signs of substance'],
  [25, 'few signs of anything lasting'],
  [0, 'little sign of anything to learn or use'],
];
const SOME_VALUE_FROM = 45;
const NOTABLE_POINTS = 2.5;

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
  // A declared topic has no quotes. One word outside the title is too little to name an item by.
  const stated = topics.find(({ quotes }) => quotes.every((text) => title.includes(text)));
  const topic = stated ?? topics.find(({ quotes }) => quotes.length > 1);
  // In a grim story, one word such as “market” is where it happened, not what it is about.
  const grim = causes.cost.find(({ kind }) => kind === 'distress')?.quotes ?? [];
  const isStray =
    topic?.quotes.length === 1 && grim.filter((text) => title.includes(text)).length > 1;
  if (isStray && fits(TOPIC_SUBJECTS.news)) return { claim: TOPIC_SUBJECTS.news[0], quotes: [] };
  const siteKind = siteKindOf(host ?? '');
  const site = siteKind && SITE_SUBJECTS[siteKind];
  const siteSaysMore = !topic || (!stated && siteKind !== 'news');
  if (site && fits(site) && siteSaysMore) return { claim: site[0], quotes: [] };
  return topic && { claim: TOPIC_SUBJECTS[topic.kind][0], quotes: keyWords(topic.quotes) };
}

function drafts(preview: Preview, judgement: Judgement): string[] {
  const { value, causes, wordingJudged } = judgement;
  const agreeing = causes.value.filter((cause) => agrees(cause, value));
  const traits = agreeing.filter(isTrait).map(({ kind }) => TRAITS[kind](preview));
  const subject = subjectOf(preview, judgement);

  if (traits.length > 0) {
    const verdict = value >= SOME_VALUE_FROM ? 'has substance:' : 'short on substance:';
    const lead = subject ? `${subject.claim}, with` : verdict;
    return [2, 1].map((most) => `${lead} ${traits.slice(0, most).join(' and ')}`);
  }
  if (subject) return withEvidence(subject.claim, subject.quotes);
  if (!wordingJudged) return ['no English or Spanish, so rated by format'];
  const isBrief = preview.sourceType === 'short' || preview.sourceType === 'social';
  const isOnUsefulTopic = causes.value
    .filter(isTopic)
    .some(({ kind, points }) => TOPIC_SUBJECTS[kind][2] === 100 && points >= NOTABLE_POINTS);
  if (isBrief && isOnUsefulTopic && value >= 30 && value < SOME_VALUE_FROM) {
    return ['a useful topic, but too brief to teach much'];
  }
  if (preview.sourceType === 'short' && value < SOME_VALUE_FROM) {
    return ['a short clip, too brief to leave you much'];
  }

  const words = agreeing.find(({ kind }) => kind === 'wording')?.quotes ?? [];
  if (words.length > 1 && value >= 55) return withEvidence('words common in useful items', words);
  if (words.length > 1 && value < 30) return withEvidence('words common in idle items', words);
  return [`shows ${OUTLOOKS.find(([from]) => value >= from)?.[1]}`];
}

export function valueReason(preview: Preview, judgement: Judgement): string {
  return oneLine(drafts(preview, judgement), judgement);
}
