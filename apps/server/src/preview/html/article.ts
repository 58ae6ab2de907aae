import type { Content } from '../preview';
import { countWords } from '../text';
import { authorOf, descriptionOf, durationOf, imageOf, isPaywalled, textOf } from './details';
import { findHeadline } from './headline';
import type { Page } from './page';
import { structureOf } from './structure';

/** Fewer words than this, title and description included, are nothing to judge by. */
const MIN_WORDS = 4;
/** A page without a headline of its own needs this much text. */
const MIN_UNTITLED_WORDS = 100;
/** With less text than this, a page that declares a recording is about the recording. */
const CAPTION_WORDS = 300;

/** Reads a page that is on no known platform. Undefined if nothing in it describes an item. */
export function readArticle(page: Page): Content | undefined {
  const { url, tags, linked, main } = page;
  const headline = findHeadline(page);
  const description = descriptionOf(page);
  const text = textOf(page);

  const isHomePage = url.pathname === '/' && headline.text !== '';
  if (headline.isSiteName && !isHomePage && tags.outline.words < MIN_UNTITLED_WORDS)
    return undefined;
  if (
    countWords(`${headline.text} ${description}`) + main.words < MIN_WORDS &&
    !tags.meta('og:title')
  )
    return undefined;

  const isRecording =
    /^(?:video|music)/.test(tags.meta('og:type')) ||
    (!linked.isWriting && main.words < CAPTION_WORDS);
  return {
    title: headline.text || text.replace(/(?<=[.!?。]) .*|\n.*/s, ''),
    description,
    imageUrl: imageOf(page),
    author: authorOf(page),
    durationSeconds: isRecording ? durationOf(page) : undefined,
    text,
    words: main.words || undefined,
    paywalled: isPaywalled(page),
    structure: structureOf(page),
  };
}
