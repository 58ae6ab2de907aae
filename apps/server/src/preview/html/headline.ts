import { hostOf, toWebUrl } from '@forelook/contract';
import { getDomainWithoutSuffix } from 'tldts';
import { cleanLine, countWords, lettersOf } from '../text';
import type { Page } from './page';

/** What sites put between a headline, a section and their own name, captured for rejoining. */
const SEPARATOR =
  /( (?:[-–—:/\\·•»«›>~*✩★]|::|--|\/\/) | ?[|｜ㅣ] ?|(?<=[\u3040-\u9fff！？」）])(?:--|[：_－-]))/;
const MAX_HEADINGS = 30;
const MAX_PARTS = 12;
const MAX_NAME_WORDS = 4;

interface Heading {
  tag: string;
  text: string;
  linksHome: boolean;
}

function headingsOf({ url, tags: { outline } }: Page): Heading[] {
  const isHome = (href: string) =>
    toWebUrl(href, url.href)?.href.replace(/^\w+:\/\/[^/]+/, '') === '/';
  const boxes = ['h1', 'h2', 'h3'].flatMap((level) =>
    outline.boxes.filter(({ tag }) => tag === level),
  );
  return boxes.slice(0, MAX_HEADINGS).map(({ tag, start, end }) => {
    const blocks = outline.blocks.slice(start, Math.min(end, start + MAX_PARTS));
    const link = blocks[0]?.links[0];
    const text = cleanLine(blocks.map((block) => block.text).join(' ')).replace(/ ?¶$/, '');
    return { tag, text, linksHome: link !== undefined && isHome(link) };
  });
}

/** The ways that a site spells its name, reduced to their letters. */
function siteNamesOf({ url, tags, linked }: Page, headings: Heading[]): string[] {
  return [
    hostOf(url),
    getDomainWithoutSuffix(url.hostname, { allowPrivateDomains: true }) ?? '',
    tags.meta('og:site_name'),
    tags.meta('application-name'),
    tags.meta('twitter:site'),
    linked.publisher,
    ...headings.filter(({ linksHome }) => linksHome).map(({ text }) => text),
  ]
    .map(lettersOf)
    .filter(Boolean);
}

/** Each way to cut a title in two at a separator, from the shortest head to the longest. */
function cutsOf(title: string) {
  const pieces = title.split(SEPARATOR);
  const cuts = [];
  for (let at = 1; at < Math.min(pieces.length, 2 * MAX_PARTS); at += 2) {
    cuts.push({
      head: pieces.slice(0, at).join(''),
      separator: pieces[at] ?? '',
      next: pieces[at + 1] ?? '',
      tail: pieces.slice(at + 1).join(''),
    });
  }
  return cuts;
}

/** Drops the site's name from either end. `BBC News` at the end counts for a site named `BBC`. */
function withoutSiteName(title: string, names: string[]): string {
  const isName = (part: string) => names.includes(lettersOf(part));
  const resemblesName = (part: string) => {
    const letters = lettersOf(part);
    const overlaps = (name: string) =>
      Math.min(name.length, letters.length) >= 3 &&
      (letters.includes(name) || name.includes(letters));
    return countWords(part) <= MAX_NAME_WORDS && !SEPARATOR.test(part) && names.some(overlaps);
  };
  const end = cutsOf(title).find(
    ({ next, tail }) => isName(next) || isName(tail) || resemblesName(tail),
  );
  const rest = end && !isName(end.head) ? end.head : title;
  return cutsOf(rest).findLast(({ head }) => isName(head))?.tail ?? rest;
}

/** The start or end of a title that the page also shows as a heading. */
function partShownAsHeading(title: string, headings: Heading[]): string | undefined {
  const cuts = cutsOf(title);
  const isLarge = (part: string) => part.length >= title.length / 3;
  const heads = cuts.filter(
    ({ head, tail }) => isLarge(head) || countWords(tail) <= MAX_NAME_WORDS,
  );
  const parts = [
    title,
    ...heads.map(({ head }) => head),
    ...cuts.map(({ tail }) => tail).filter(isLarge),
  ];
  const shown = new Set(headings.map(({ text }) => lettersOf(text)));
  return parts.filter((part) => shown.has(lettersOf(part))).sort((a, b) => b.length - a.length)[0];
}

/** With nothing else to go by, a short last part is a section or the site's name. */
function withoutLastParts(title: string, dashesToo: boolean): string {
  const cut = cutsOf(title).find(({ head, separator, next, tail }) =>
    /[|｜»_]/.test(separator)
      ? head.length >= next.length
      : dashesToo &&
        !/[:：]/.test(separator) &&
        countWords(tail) <= MAX_NAME_WORDS &&
        head.length > tail.length,
  );
  return cut?.head ?? title;
}

interface Headline {
  text: string;
  /** The page gives no title but the site's own name. */
  isSiteName: boolean;
}

export function findHeadline(page: Page): Headline {
  const { tags, linked } = page;
  const allHeadings = headingsOf(page);
  const names = siteNamesOf(page, allHeadings);
  const isOwn = (text: string) =>
    text !== '' &&
    !names.includes(lettersOf(text)) &&
    !/^(?:https?:\/\/\S+|untitled(?: document)?|home)$/i.test(text);
  const headings = allHeadings.filter(({ text }) => isOwn(text));

  // Encyclopaedias declare a summary as their headline, so a title that heads the page beats it.
  const topHeadings = headings.filter(({ tag }) => tag === 'h1');
  const headsPage = (title: string) => partShownAsHeading(title, topHeadings) !== undefined;
  const trustsLinked = linked.isWriting && (headsPage(linked.headline) || !headsPage(tags.title));
  const declared = [
    tags.meta('citation_title'),
    tags.meta('og:title'),
    tags.meta('twitter:title'),
    trustsLinked ? linked.headline : '',
    tags.title,
  ];
  const title = declared.find(isOwn);
  if (!title) {
    const [heading] = topHeadings;
    return { text: heading?.text ?? declared.find(Boolean) ?? '', isSiteName: !heading };
  }

  const bare = withoutSiteName(title, names);
  const nameMayRemain = bare === title && title === tags.title && !tags.meta('og:title');
  return {
    text: partShownAsHeading(bare, headings) ?? withoutLastParts(bare, nameMayRemain),
    isSiteName: false,
  };
}

export function firstHeadingOf(page: Page): string {
  return headingsOf(page).find(({ tag, linksHome }) => tag === 'h1' && !linksHome)?.text ?? '';
}
