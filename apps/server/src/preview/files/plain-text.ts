import { truncate } from '@forelook/contract';
import type { Content } from '../preview';
import { cleanLine, countWords, MAX_TEXT_LENGTH } from '../text';

const MAX_FIRST_LINE = 160;
const FRONT_MATTER = /^---\n(.{0,2000}?)\n---\n/s;

/** Reads text or Markdown, taking its first line for the title. Undefined if it has no words. */
export function readPlainText(source: string): Content | undefined {
  const start = source.trimStart().slice(0, MAX_TEXT_LENGTH).replace(/\r\n?/g, '\n');
  const body = start.replace(FRONT_MATTER, '');
  const declared = /^title: *["']?(.*[^"'\n])/m.exec(FRONT_MATTER.exec(start)?.[1] ?? '')?.[1];
  const firstLine = body.split('\n').find((line) => /\p{L}{2}/u.test(line));
  const title = cleanLine(declared ?? firstLine).replace(/^#+ /, '');
  if (!title) return undefined;

  const paragraphs = body.split(/\n[^\S\n]*\n/).map((lines) => cleanLine(lines, MAX_TEXT_LENGTH));
  return {
    title: truncate(title, MAX_FIRST_LINE),
    text: paragraphs.filter(Boolean).join('\n'),
    words: countWords(source),
  };
}
