import type { Preview } from '../../../preview/preview';
import type { BodyTrait, Mood, Topic } from '../causes';
import { hasWholeBody } from '../length';
import { ramp } from '../shares';
import { createPhraseFinder, type Match } from '../text/phrases';
import { tokenize } from '../text/tokens';
import { findMoods, findTopics } from '../text/wording';

/** Something that runs through the text, and how much it counts. */
interface Theme<Kind> {
  kind: Kind;
  weight: number;
  matches: Match<Kind>[];
}

interface Body {
  /** Points of Value. An ordinary article earns about none, since its title is rated as if so. */
  traits: [BodyTrait, number][];
  /** Weighed against the same topic in a title. */
  topics: Theme<Topic>[];
  /** Weighed as shares of Cost. */
  moods: Theme<Mood>[];
}

/** Enough text to measure rates from, and little enough to stay quick. */
const SAMPLE_LENGTH = 3000;

const findFiller = createPhraseFinder([
  [
    'filler',
    `{keep|continue} {reading|scrolling}, read on, scroll down, without further ado, let's {dive|jump} {right|} in, look no further,
    in today's {fast - paced|digital|modern} {world|age}, you've come to the right place, we've got you covered, stay tuned,
    took to {twitter|instagram|x|social media}, one {fan|user|person} {wrote|said|tweeted|commented}, {another|a third} {wrote|added|commented},
    let us know in the comments, what do you think, you won't believe, believe it or not, needless to say, at the end of the day,
    {a source|an insider} {told|tells|said|says}, click {here|next}, next {page|slide}`,
  ],
]);

/** It takes several different words to make a theme, so one stray mention counts for nothing. */
function themesOf<Kind>(found: Match<Kind>[], mostWeight: number): Theme<Kind>[] {
  return [...new Set(found.map(({ kind }) => kind))].map((kind) => {
    const matches = found.filter((match) => match.kind === kind);
    const distinct = new Set(matches.map(({ tokens }) => tokens[0]!.key.slice(0, 4))).size;
    return { kind, matches, weight: mostWeight * ramp(distinct, 3, 8) };
  });
}

export function readBody(preview: Preview, wordingJudged: boolean): Body {
  if (!hasWholeBody(preview)) return { traits: [], topics: [], moods: [] };
  const { text = '', words = 0, structure } = preview;
  const sample = tokenize(text.slice(0, SAMPLE_LENGTH));
  const readable = wordingJudged ? sample : [];
  const sampledWords = Math.max(150, sample.length, Math.min(words, SAMPLE_LENGTH / 6));
  const figures = new Set(sample.filter(({ kind }) => kind === 'number').map(({ text }) => text));
  const briefByNature =
    preview.sourceType !== 'article' ||
    preview.durationSeconds ||
    structure?.declaredTypes.includes('Recipe');

  const traits: Body['traits'] = [
    ['depth', 10 * ramp(Math.log(words), Math.log(700), Math.log(4000))],
    ['thin', briefByNature ? 0 : -8 * ramp(words, 250, 60)],
    ['specifics', 3 * ramp((100 * figures.size) / sampledWords, 1.5, 4)],
    ['filler', -7 * ramp(findFiller(readable).length, 1, 4)],
  ];
  if (structure) {
    const { headings, listItems, tables, codeBlocks, references, shopLinks, gallery } = structure;
    const layout = ramp(headings, 2, 6) * (2 + ramp(listItems + 5 * tables, 3, 12));
    traits.push(
      ['structure', gallery ? 0 : layout],
      ['code', 6 * ramp(codeBlocks, 0, 4)],
      ['references', 4 * ramp(references, 4, 20)],
      ['gallery', gallery ? -9 : 0],
      ['shop_links', -10 * ramp(shopLinks, 2, 12)],
    );
  }

  return {
    traits,
    topics: themesOf(findTopics(readable), 0.8),
    moods: themesOf(findMoods(readable), 0.12),
  };
}
