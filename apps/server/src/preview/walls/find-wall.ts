import { carriesAddress, hostOf, itemIdOf, platformOf, toWebUrl } from '@forelook/contract';
import { firstHeadingOf } from '../html/headline';
import type { Page } from '../html/page';
import type { Content } from '../preview';
import { cleanLine, countWords } from '../text';
import type { Wall } from './failures';
import { SIGNS } from './signs';

const STATUS_WALLS: Record<number, Wall> = {
  401: 'login',
  402: 'payment',
  404: 'missing',
  408: 'broken',
  410: 'missing',
  451: 'region',
};
/** With this much text a page is an article, even one headed "Access denied". */
const ARTICLE_WORDS = 400;
/** The same, for a page that declares itself an article. */
const SIGNED_ARTICLE_WORDS = 80;
/** A wall explains itself in fewer words than this. */
const NOTICE_WORDS = 150;
const BLANK_WORDS = 25;
/** A title this long is a headline, not a site's name. */
const HEADLINE_WORDS = 5;

const TITLE_SEPARATOR = / [-–—|/•·] |: /;

const returnsElsewhere = (url: URL) => carriesAddress(url) || /sessionId=/i.test(url.search);
const straightened = (text: string) => text.replaceAll('’', "'");

export function wallAtAddress(url: URL): Wall | undefined {
  if (itemIdOf(url)) return undefined;
  return SIGNS.find(({ address }) => address?.test(hostOf(url) + url.pathname))?.wall;
}

function wallInTitles(titles: string[]): Wall | undefined {
  const parts = titles.flatMap((title) =>
    [title, ...title.split(TITLE_SEPARATOR)].map(straightened),
  );
  return SIGNS.find(({ title }) => parts.some((part) => title.test(part)))?.wall;
}

const isBlank = ({ tags, main }: Page) =>
  main.words < BLANK_WORDS && tags.outline.words < NOTICE_WORDS;
const onlyAsksPassword = (page: Page) => isBlank(page) && page.tags.asksPassword;

function wallInBody(page: Page, text: string): Wall | undefined {
  const signs = SIGNS.find(
    (row) => row.text.test(straightened(text)) || (isBlank(page) && row.source?.test(page.html)),
  );
  return signs?.wall ?? (onlyAsksPassword(page) ? 'login' : undefined);
}

/** Why a page that describes no item does not. */
export function causeOf(page: Page): Wall {
  const { url, tags } = page;
  const visible = cleanLine(
    tags.outline.blocks
      .slice(0, 200)
      .map(({ text }) => text.trim())
      .join(' '),
  );
  return (
    wallAtAddress(url) ??
    wallInTitles([tags.title, firstHeadingOf(page)]) ??
    wallInBody(page, visible) ??
    'empty'
  );
}

/** Why a site answered with a status that is no success. Challenges come as 403, 429 and 503. */
export function causeOfStatus(status: number, page: Page | undefined): Wall {
  const stated = STATUS_WALLS[status];
  if (stated) return stated;
  const shown = page && causeOf(page);
  const isRefusal = (status >= 400 && status < 500) || status > 599;
  if (!isRefusal) return shown === 'robots' ? shown : 'broken';
  return shown === 'login' || shown === 'payment' || shown === 'region' ? shown : 'robots';
}

/** The wall that a page is, although it answered 200 and has a title. */
export function findWall(page: Page, content: Content): Wall | undefined {
  const { url, tags, linked, main } = page;
  if (content.durationSeconds || content.live) return undefined;
  const isSigned = linked.isWriting || tags.meta('article:published_time') !== '';
  if (isSigned && main.words >= SIGNED_ARTICLE_WORDS) return undefined;

  const canonical = toWebUrl(tags.canonical ?? tags.meta('og:url'), url.href);
  const byAddress = wallAtAddress(url) ?? (canonical ? wallAtAddress(canonical) : undefined);
  // A guide to signing in has such an address too, but more text and nowhere to return to.
  if (byAddress && (main.words < NOTICE_WORDS || returnsElsewhere(url))) return byAddress;
  if (main.words >= ARTICLE_WORDS) return undefined;

  // A post may say anything, so the start of the page's own title is tried and not the post's text.
  const ownTitle = platformOf(url)?.untitled && tags.meta('og:title').split(TITLE_SEPARATOR)[0];
  const title = ownTitle || content.title;
  const byTitle = SIGNS.find((row) => row.title.test(straightened(title)))?.wall;
  if (byTitle) return byTitle;
  // A login page often carries the sharing tags of its site's front page.
  if (onlyAsksPassword(page) && wallInTitles([tags.title]) === 'login') return 'login';

  const isHeadline = countWords(content.title) >= HEADLINE_WORDS;
  if (itemIdOf(url) || isSigned || main.words >= NOTICE_WORDS) return undefined;
  if (isHeadline && content.description) return undefined;
  const isDescribed = tags.meta('og:title') !== '' && content.description;
  const byPart = wallInTitles(
    isHeadline || isDescribed ? [content.title] : [tags.title, firstHeadingOf(page)],
  );
  return byPart ?? (isDescribed ? undefined : wallInBody(page, `${content.title} ${content.text}`));
}
