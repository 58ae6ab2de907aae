import { MAX_GIST_LENGTH } from '@forelook/contract';
import type { Preview } from '../preview';
import { countWords } from '../text';
import { readHeadline, termsOf, type Headline } from './headline';
import { sentencesOf, type Sentence } from './sentences';
import {
  givesCause,
  isChatter,
  isDependent,
  isNegative,
  isQuotable,
  isReveal,
  isTurn,
} from './signs';

/** A plain headline is answered at the top of its page. An open one may be answered far down. */
const OPENING_LENGTH = 2500;
const SEARCHED_LENGTH = 9000;
const OPENING_SENTENCES = 10;

const GOOD_FROM = 1.2;
/** A description is often written for search engines, so the page's own text is preferred. */
const DESCRIPTION_HANDICAP = 0.5;
/** How many words of meaning, beyond the headline's own, make a sentence worth quoting alone. */
const TELLING_FROM = 4;
/** Past this length a second sentence is added only if the first says little that is new. */
const AT_A_GLANCE = 300;

/** Up to two consecutive sentences of the page that answer its headline, or null if none does. */
export function findGist(preview: Preview): string | null {
  const { sourceType, title, text = '', description = '' } = preview;
  if (sourceType === 'social' || sourceType === 'image') return null;
  const headline = readHeadline(title);
  if (headline.isList) return null;

  const weigh = (source: string, handicap: number) =>
    sentencesOf(source, title).map((sentence, place) => {
      return { sentence, merit: meritOf(sentence, place, headline) - handicap };
    });
  const body = text.slice(0, headline.asks ? SEARCHED_LENGTH : OPENING_LENGTH);
  const candidates = [
    // The dash keeps a cut from passing for the end of a sentence.
    ...weigh(body.length < text.length ? `${body}-` : body, 0),
    ...weigh(description, DESCRIPTION_HANDICAP),
  ].filter(({ merit }) => merit >= GOOD_FROM);

  for (const { sentence } of candidates.sort((a, b) => b.merit - a.merit)) {
    const passage = passageAround(sentence, headline);
    if (passage && (!headline.denies || isNegative(passage))) return passage;
  }
  return null;
}

function meritOf(sentence: Sentence, place: number, headline: Headline): number {
  const { text } = sentence;
  if (text.length > MAX_GIST_LENGTH) return 0;
  const reveals = announcesPoint(text, headline) || cueOf(sentence, headline) !== null;
  const explains = headline.asksWhy && givesCause(text);
  if (!reveals && !explains && (headline.withholds || place >= OPENING_SENTENCES)) return 0;

  const { shared, fresh, repeats } = compare(text, headline);
  if (repeats || !isQuotable(text)) return 0;
  const isOffTopic = shared < (explains || headline.terms.size <= 3 ? 1 : 2);
  const isSlight = fresh < TELLING_FROM || countWords(text) < 8;
  if (!reveals && (isOffTopic || isSlight || isChatter(text))) return 0;

  const relevance = Math.min(1, shared / Math.min(7, headline.terms.size || 1));
  return (
    relevance +
    0.7 / (1 + place / 2) +
    0.3 * Math.min(1, fresh / 10) +
    (/\d/.test(text) ? 0.1 : 0) +
    (reveals ? GOOD_FROM : 0) +
    (explains ? 0.6 : 0) -
    (!reveals && isDependent(text) ? 0.3 : 0)
  );
}

function announcesPoint(text: string, { asks, naming }: Headline): boolean {
  return asks && (isReveal(text) || Boolean(naming?.test(text)));
}

/** The brief question that a sentence answers, such as "Her secret?". */
function cueOf({ previous }: Sentence, headline: Headline): string | null {
  const cue = previous?.text ?? '';
  return cue.endsWith('?') && countWords(cue) <= 4 && announcesPoint(cue, headline) ? cue : null;
}

function compare(text: string, headline: Headline) {
  const terms = termsOf(text);
  const shared = [...terms].filter((term) => headline.terms.has(term)).length;
  const fresh = terms.size - shared;
  return { shared, fresh, repeats: fresh <= shared * 0.7 };
}

/** The sentence with the neighbour that it needs or gains by. Null if it cannot stand either way. */
function passageAround(sentence: Sentence, headline: Headline): string | null {
  const { text, previous, next } = sentence;
  const cue = cueOf(sentence, headline);
  if (cue) return joined(cue, text, MAX_GIST_LENGTH);

  const fits = (neighbour: string) =>
    countWords(neighbour) >= 4 && isQuotable(neighbour) && !compare(neighbour, headline).repeats;
  const reveals = announcesPoint(text, headline);
  if (!reveals && isDependent(text)) {
    const standsAlone = previous && fits(previous.text) && !isDependent(previous.text);
    return standsAlone ? joined(previous.text, text, MAX_GIST_LENGTH) : null;
  }

  const { shared, fresh } = compare(text, headline);
  const adds = next && fits(next.text) && (reveals || !isChatter(next.text));
  const isSetUp = !reveals && shared < headline.terms.size * 0.6 && isTurn(next?.text ?? '');
  const room = isSetUp || fresh < 2 * shared ? MAX_GIST_LENGTH : AT_A_GLANCE;
  const both = adds && joined(text, next.text, room);
  return both || (fresh >= TELLING_FROM && !isSetUp ? text : null);
}

function joined(first: string, second: string, maxLength: number): string | null {
  const passage = /[。」』]$/.test(first) ? first + second : `${first} ${second}`;
  return passage.length <= maxLength ? passage : null;
}
