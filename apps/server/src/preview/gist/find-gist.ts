import { MAX_GIST_LENGTH } from '@forelook/contract';
import type { Preview } from '../preview';
import { countWords } from '../text';
import { readHeadline, termsOf, type Headline } from './headline';
import { sentencesOf, type Sentence } from './sentences';
import { CAUSE, isChatter, isDependent, isQuotable, isReveal } from './signs';

/** A plain headline is answered at the top of its page. Any other may be answered far down. */
const OPENING_LENGTH = 2000;
const SEARCHED_LENGTH = 9000;
const OPENING_SENTENCES = 10;

const GOOD_FROM = 1;
/** A second sentence is added only while the gist stays short enough to take in at a glance. */
const ROOM_FOR_TWO = 300;

interface Candidate {
  sentence: Sentence;
  merit: number;
}

/** Up to two consecutive sentences of the page that answer its headline, or null if none does. */
export function findGist({
  sourceType,
  title,
  text = '',
  description = '',
}: Preview): string | null {
  if (sourceType === 'social' || sourceType === 'image') return null;
  const headline = readHeadline(title);
  if (headline.isList) return null;

  const body = text.slice(
    0,
    headline.withholds || headline.asks ? SEARCHED_LENGTH : OPENING_LENGTH,
  );
  // The mark keeps a cut from passing for the end of a sentence.
  const sources = [body.length < text.length ? `${body}-` : body, description];
  const candidates = sources
    .flatMap((source) => sentencesOf(source).map((each, place) => weigh(each, place, headline)))
    .filter(({ merit }) => merit >= GOOD_FROM)
    .sort((a, b) => b.merit - a.merit);

  for (const { sentence } of candidates) {
    const passage = passageAround(sentence, headline);
    if (passage && passage.length <= MAX_GIST_LENGTH) return passage;
  }
  return null;
}

function weigh(sentence: Sentence, place: number, headline: Headline): Candidate {
  return { sentence, merit: meritOf(sentence, place, headline) };
}

function meritOf(sentence: Sentence, place: number, headline: Headline): number {
  const { text } = sentence;
  if (text.length > MAX_GIST_LENGTH) return 0;
  const reveals = (headline.withholds || headline.asks) && givesThePoint(sentence, headline);
  const explains = headline.asksWhy && CAUSE.test(text);
  if (!reveals && !explains && (headline.withholds || place >= OPENING_SENTENCES)) return 0;

  const { shared, fresh, repeats } = compare(text, headline);
  if (repeats || !isQuotable(text)) return 0;
  if (!reveals && (shared === 0 || fresh < 4 || countWords(text) < 8)) return 0;

  const relevance = Math.min(1, shared / Math.min(4, headline.terms.size || 1));
  return (
    relevance +
    0.6 / (1 + place / 2) +
    0.3 * Math.min(1, fresh / 10) +
    (/\d/.test(text) ? 0.1 : 0) +
    (reveals ? 1 : 0) +
    (explains ? 0.6 : 0) -
    (isChatter(text) && !reveals ? 0.6 : 0) -
    (isDependent(text) && !reveals ? 0.3 : 0)
  );
}

function givesThePoint({ text, previous }: Sentence, { naming }: Headline): boolean {
  const answersCue = previous && previous.text.endsWith('?') && countWords(previous.text) <= 4;
  return isReveal(answersCue ? previous.text : text) || Boolean(naming?.test(text));
}

function compare(text: string, headline: Headline) {
  const terms = termsOf(text);
  const shared = [...terms].filter((term) => headline.terms.has(term)).length;
  const fresh = terms.size - shared;
  return { shared, fresh, repeats: fresh <= shared * 0.7 };
}

/** The sentence with the neighbour that it needs, or that adds to it. */
function passageAround({ text, previous, next }: Sentence, headline: Headline): string | null {
  const fits = (neighbour: Sentence) =>
    isQuotable(neighbour.text) && !compare(neighbour.text, headline).repeats;

  if (isDependent(text) && !isReveal(text)) {
    const standsAlone = previous && fits(previous) && !isDependent(previous.text);
    return standsAlone ? joined(previous.text, text) : null;
  }
  const hasRoom = next && text.length + next.text.length < ROOM_FOR_TWO;
  return hasRoom && fits(next) && !isChatter(next.text) ? joined(text, next.text) : text;
}

function joined(first: string, second: string): string {
  return /[。」』]$/.test(first) ? first + second : `${first} ${second}`;
}
