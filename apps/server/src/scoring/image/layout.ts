import { sharesColumn, sharesRow, type Line } from './lines';
import type { ImageText } from './read-image';

/** `caption` is a few words on or beside a picture; `figures` is a chart, table or infographic. */
export type ImageKind = 'post' | 'video' | 'meme' | 'caption' | 'figures' | 'text';

export interface Layout {
  kind: ImageKind;
  /** What the eye lands on: a headline, the text of a post, or all of a picture's lettering. */
  lead: string;
  /** The other passages, one a line, without what belongs to the phone or the app. */
  rest: string;
  /** The lead is in display lettering. */
  large: boolean;
  citesSource: boolean;
}

const COUNT = String.raw`\d[\d.,]*\s?[km]?`;
const REACTIONS = new RegExp(
  String.raw`${COUNT} (likes?|reposts?|retweets?|comments?|repl(y|ies)|shares|upvotes|followers)\b`,
  'i',
);
const VIEWS = new RegExp(String.raw`${COUNT} (views|subscribers)\b`, 'i');
const HANDLE = /(^|\s)(@|[ru]\/)\w{3,}/;
const SOURCE = /^\W*(sources?|data|fuente)\s?:/i;

/** Short lines that belong to the phone or the app, and say nothing of the item. */
const CHROME = [
  REACTIONS,
  VIEWS,
  HANDLE,
  /^\W*\d{1,2}:\d\d\b|^\W*([345]G|LTE)\b/,
  /\b\d+ ?(min(ute)? read|(minute|hour|day|week|month|year)s? ago)\b/i,
  /^\W*(https?:\/\/)?[\w.-]+\.[a-z]{2,}(\/\S*)?$/,
  /^(\W*\b(post|thread|follow(ing)?|subscribe|like|comment|reply|share|save|download|home|search|menu|back|your)\b)+\W*$/i,
];
const CHROME_UP_TO_WORDS = 5;

const LARGE_FROM_SIZE = 0.055;
/** Lettering that narrow is a sign or a label in the scene, not a message laid over it. */
const CAPTION_FROM_WIDTH = 0.4;
const CAPTION_UP_TO_WORDS = 30;
const WIDESCREEN_FROM = 1.3;

export function countRealWords(text: string): number {
  return text.match(/\p{L}[\p{L}'’]+/gu)?.length ?? 0;
}

export function layoutOf(image: ImageText): Layout {
  const content = image.lines.filter((line) => !isChrome(line));
  const passages = passagesOf(content);
  const kind = kindOf(image, passages);

  const [main] = passages.toSorted((a, b) => prominence(b) - prominence(a));
  const leading = passages.filter((each) => each === main || isCaptioned(image, passages));
  return {
    kind,
    lead: textOf(leading, ' '),
    rest: textOf(
      passages.filter((passage) => !leading.includes(passage)),
      '\n',
    ),
    large: (main?.size ?? 0) >= LARGE_FROM_SIZE,
    citesSource: content.some(({ text }) => SOURCE.test(text)),
  };
}

function textOf(lines: Line[], separator: string): string {
  return lines.map(({ text }) => text).join(separator);
}

function isChrome({ text, size }: Line): boolean {
  const isSmallPrint = size < LARGE_FROM_SIZE && countRealWords(text) <= CHROME_UP_TO_WORDS;
  return isSmallPrint && CHROME.some((pattern) => pattern.test(text));
}

/** Joins lines of like size that follow one another closely. */
function passagesOf(lines: Line[]): Line[] {
  const groups: Line[][] = [];
  for (const line of lines) {
    const group = groups.findLast((each) => each.slice(-2).some((last) => runsOn(last, line)));
    if (group) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => ({
    text: textOf(group, ' '),
    left: Math.min(...group.map(({ left }) => left)),
    right: Math.max(...group.map(({ right }) => right)),
    top: Math.min(...group.map(({ top }) => top)),
    bottom: Math.max(...group.map(({ bottom }) => bottom)),
    size: group.reduce((sum, { size }) => sum + size, 0) / group.length,
  }));
}

function runsOn(last: Line, next: Line): boolean {
  const size = Math.max(last.size, next.size);
  if (Math.min(last.size, next.size) < size * 0.7) return false;
  if (sharesRow(last, next)) return Math.abs(next.left - last.right) < size;
  return sharesColumn(last, next) && Math.abs(next.top - last.bottom) < size * 1.3;
}

/** Size counts most, then being a phrase and not a label, then standing near the top. */
function prominence({ text, size, top }: Line): number {
  return (size ** 2 * Math.sqrt(Math.min(countRealWords(text), 8))) / (1 + top / 2);
}

function isCaptioned({ pictorial }: ImageText, passages: Line[]): boolean {
  return (
    pictorial &&
    countRealWords(textOf(passages, ' ')) <= CAPTION_UP_TO_WORDS &&
    passages.some(({ left, right }) => right - left >= CAPTION_FROM_WIDTH)
  );
}

function kindOf(image: ImageText, passages: Line[]): ImageKind {
  const chrome = textOf(image.lines.filter(isChrome), '\n');
  if (REACTIONS.test(chrome)) return 'post';

  if (isCaptioned(image, passages)) {
    const height = Math.max(1, 1 / image.aspect);
    const width = Math.max(1, image.aspect);
    const banners = passages.filter(
      ({ left, right, size }) => size >= LARGE_FROM_SIZE && Math.abs(left + right - width) < 0.15,
    );
    const isFramed =
      banners.some(({ bottom }) => bottom < height * 0.35) &&
      banners.some(({ top }) => top > height * 0.65);
    if (isFramed) return 'meme';
    return image.aspect >= WIDESCREEN_FROM ? 'video' : 'caption';
  }

  // A chart is mostly short labels, with figures or a source among them.
  const figures = image.lines.filter((line) => !isChrome(line) && isFigure(line));
  if (figures.length >= 4 || image.lines.some(({ text }) => SOURCE.test(text))) {
    const labels = image.lines.filter(({ text }) => countRealWords(text) <= 2);
    if (labels.length >= image.lines.length / 2 && !HANDLE.test(chrome)) return 'figures';
  }
  if (HANDLE.test(chrome)) return 'post';
  return VIEWS.test(chrome) ? 'video' : 'text';
}

function isFigure({ text }: Line): boolean {
  return /\d/.test(text) && countRealWords(text) <= 1;
}
