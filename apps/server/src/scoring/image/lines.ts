import type { Page, Word } from 'tesseract.js';

/** Positions and sizes are in units of the image's shorter side. */
export interface Line {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The height of its taller letters. */
  size: number;
}

interface ReadLine extends Line {
  /** Its letters, each counted by how sure OCR was of it. */
  evidence: number;
}

const SURE_FROM = 70;

/** The lines that OCR read with confidence, and how many letters it saw but could not make out. */
export function legibleLines(page: Page, shorterSide: number) {
  const runs = (page.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .flatMap((line) => splitAtGaps(line.words));
  const legible = runs.filter(isLegible);
  const seen = countLetters(runs.flat());
  return {
    lines: legible.map((words) => toLine(words, shorterSide)),
    missedLetters: seen - countLetters(legible.flat()),
  };
}

/** OCR runs a line across columns, cards and the bars of a chart. */
function splitAtGaps(words: Word[]): Word[][] {
  const gap = 2 * heightAt(words, 0.5);
  const starts = [...words.entries()]
    .filter(([at, { bbox }]) => bbox.x0 - (words[at - 1]?.bbox.x1 ?? -Infinity) > gap)
    .map(([at]) => at);
  return starts.map((start, at) => words.slice(start, starts[at + 1]));
}

function heightAt(boxes: Pick<Word, 'bbox'>[], quantile: number): number {
  const heights = boxes.map(({ bbox }) => bbox.y1 - bbox.y0).sort((a, b) => a - b);
  return heights[Math.floor(heights.length * quantile)] ?? 0;
}

export function countLetters(pieces: { text: string }[]): number {
  return pieces.flatMap(({ text }) => text.match(/[\p{L}\d]/gu) ?? []).length;
}

/** OCR finds letters in any texture or foreign script, but is seldom sure of most of a line. */
function isLegible(words: Word[]): boolean {
  const sure = words.filter(({ confidence }) => confidence >= SURE_FROM);
  return countLetters(sure) >= Math.max(2, countLetters(words) * 0.6);
}

function toLine(words: Word[], unit: number): ReadLine {
  const kept = words.filter(({ confidence }) => confidence >= SURE_FROM / 2);
  const boxes = kept.map(({ bbox }) => bbox);
  const letters = kept.flatMap(({ symbols }) => symbols);
  return {
    // A sans-serif "I" standing alone is read as a bar.
    text: kept.map(({ text }) => (text === '|' ? 'I' : text)).join(' '),
    left: Math.min(...boxes.map(({ x0 }) => x0)) / unit,
    right: Math.max(...boxes.map(({ x1 }) => x1)) / unit,
    top: Math.min(...boxes.map(({ y0 }) => y0)) / unit,
    bottom: Math.max(...boxes.map(({ y1 }) => y1)) / unit,
    size: heightAt(letters, 0.8) / unit,
    evidence: kept.reduce((sum, word) => sum + countLetters([word]) * word.confidence ** 2, 0),
  };
}

/** Adds a line from another sheet. Where both sheets read the same place, the surer one stays. */
export function mergeLine(lines: ReadLine[], line: ReadLine): ReadLine[] {
  const rivals = lines.filter((other) => sharesRow(line, other) && sharesColumn(line, other));
  if (rivals.reduce((sum, { evidence }) => sum + evidence, 0) >= line.evidence) return lines;
  const others = lines.filter((other) => !rivals.includes(other));
  const next = others.findIndex((other) =>
    sharesRow(line, other) ? other.left > line.left : other.top > line.top,
  );
  return others.toSpliced(next === -1 ? others.length : next, 0, line);
}

export function sharesRow(a: Line, b: Line): boolean {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.size, b.size) * 0.7;
}

export function sharesColumn(a: Line, b: Line): boolean {
  return a.left < b.right && b.left < a.right;
}
