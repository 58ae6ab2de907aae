import { isClutter } from './element-role';
import type { Block, Box, Outline } from './outline';

/** The part of a page that a reader came for. */
export interface MainText {
  blocks: Block[];
  boxes: Box[];
  words: number;
  /** The page itself marks this text as the item's body. */
  declared: boolean;
}

/** Sums over a box and its descendants, clutter left out. */
interface Tally {
  box: Box;
  parent: Tally | undefined;
  /** Words in sentences. */
  prose: number;
  /** Words in links and labels. */
  noise: number;
  /** Prose, counting for less the deeper it lies. It peaks at the box that holds the paragraphs. */
  nearProse: number;
  holdsHeadline: boolean;
  clutter: boolean;
  /** How far the markup of the box and its ancestors speaks for it, with 1 as neutral. */
  trust: number;
}

const MIN_PROSE_WORDS = 8;
const MAX_LINK_SHARE = 0.7;
const DEPTH_DECAY = 0.5;
const TRUST = { body: 3, content: 2, clutter: 0.25, comments: 0.05 };
/** A wider box is taken when it adds this share of prose, after its noise is deducted. */
const MIN_GAIN = { usual: 0.45, pastNamedContent: 1 };
/** An `<article>` with the headline and this much prose is the item, whatever lies beside it. */
const OWN_ARTICLE_WORDS = 100;

function isMostlyLinks({ words, linkWords }: Block): boolean {
  return linkWords > words * MAX_LINK_SHARE;
}

/** A short run is usually a label, but in a paragraph or list it may be verse or an ingredient. */
function proseIn({ words, box: { tag } }: Block): number {
  if (words >= MIN_PROSE_WORDS) return words;
  return words > 2 && (tag === 'p' || tag === 'li') ? words / 2 : 0;
}

function tallyBoxes({ boxes, blocks }: Outline): Tally[] {
  const tallies: Tally[] = [];
  for (const box of boxes) {
    const parent = box.parent && tallies[box.parent.index];
    const holdsHeadline = box.tag === 'h1';
    tallies.push({
      box,
      parent,
      prose: 0,
      noise: 0,
      nearProse: 0,
      holdsHeadline,
      clutter: false,
      trust: 1,
    });
  }

  let allProse = 0;
  for (const block of blocks) {
    const tally = tallies[block.box.index];
    if (!tally) continue;
    if (isMostlyLinks(block)) tally.noise += block.words;
    else {
      const prose = proseIn(block);
      tally.prose += prose;
      tally.nearProse += prose;
      allProse += prose;
    }
  }

  for (const tally of tallies.toReversed()) {
    const { box, parent } = tally;
    // A wrapper of the whole article may be named after the sidebar or the ads that it also holds.
    const wrapsArticle = tally.holdsHeadline && tally.prose > allProse / 4;
    tally.clutter = isClutter(box.role) && !wrapsArticle;
    if (!parent) continue;
    parent.holdsHeadline ||= tally.holdsHeadline;
    if (tally.clutter) continue;
    const size = box.end - box.start;
    const isOnlyWrapping =
      size === 1 || size === parent.box.end - parent.box.start || isTextual(box);
    parent.prose += tally.prose;
    parent.noise += tally.noise;
    parent.nearProse += tally.nearProse * (isOnlyWrapping ? 1 : DEPTH_DECAY);
  }

  const own = tallies.find(
    (tally) =>
      tally.box.tag === 'article' && tally.holdsHeadline && tally.prose >= OWN_ARTICLE_WORDS,
  )?.box;
  for (const tally of tallies) {
    if (own && (tally.box.start >= own.end || tally.box.end <= own.start)) tally.clutter = true;
    tally.trust = trustOf(tally);
  }
  return tallies;
}

function isTextual({ tag }: Box): boolean {
  return tag === 'p' || tag === 'ul' || tag === 'ol' || tag === 'blockquote';
}

function trustOf({ box: { role }, parent, clutter }: Tally): number {
  const inherited = parent?.trust ?? 1;
  if (clutter) return Math.min(inherited, role === 'comments' ? TRUST.comments : TRUST.clutter);
  if (role !== 'body' && role !== 'content') return inherited;
  return Math.min(TRUST.body, inherited * TRUST[role]);
}

/** Starts at the densest run of paragraphs, and widens it while that adds more of the article. */
function findContainer(tallies: Tally[]): Tally {
  const weight = (tally: Tally) => tally.nearProse * tally.trust;
  let best = tallies.reduce((a, b) => (weight(b) > 0 && weight(b) >= weight(a) ? b : a));
  for (let inner = best; inner.parent && !inner.clutter; inner = inner.parent) {
    if (inner.holdsHeadline && (inner.box.tag === 'article' || inner.box.tag === 'main')) break;
    const { prose, noise, trust } = inner.parent;
    const minGain = trust < best.trust ? MIN_GAIN.pastNamedContent : MIN_GAIN.usual;
    if (prose - best.prose - (noise - best.noise) > best.prose * minGain) best = inner.parent;
  }
  return best;
}

export function findMainText(outline: Outline): MainText {
  const tallies = tallyBoxes(outline);
  const container = findContainer(tallies).box;
  const kept = new Set([container]);
  for (const { box, clutter } of tallies) {
    if (!clutter && box.parent && kept.has(box.parent)) kept.add(box);
  }

  const blocks = outline.blocks
    .slice(container.start, container.end)
    .filter((block) => kept.has(block.box) && block.box.tag !== 'h1' && !isMostlyLinks(block));
  let declared = false;
  for (let box: Box | undefined = container; box; box = box.parent)
    declared ||= box.role === 'body';
  return {
    blocks,
    boxes: [...kept],
    words: blocks.reduce((sum, { words }) => sum + words, 0),
    declared,
  };
}
