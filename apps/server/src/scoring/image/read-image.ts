import tesseract, { type PSM, type Worker } from 'tesseract.js';
import { decode } from './decode';
import { countLetters, legibleLines, mergeLine, type Line } from './lines';
import { createOcrPool } from './ocr-pool';
import { sheetsOf, type Sheet } from './sheets';

export interface ImageText {
  /** What could be read with confidence, in reading order. */
  lines: Line[];
  /** It is a page or screen whose writing could mostly not be read. */
  illegible: boolean;
  /** Most of it is a photograph or a drawing, not the flat colours of a page or screen. */
  pictorial: boolean;
  /** Width over height. */
  aspect: number;
}

const { AUTO, SPARSE_TEXT } = tesseract.PSM;
/** With this much print, an image is a page, and any lettering on it matters little. */
const PAGE_FROM_LETTERS = 200;
/** Icons and rules on any screen pass for up to this many letters. */
const STRAY_LETTERS = 25;

export function createImageReader() {
  const pool = createOcrPool();
  return {
    read: (image: Buffer, signal: AbortSignal) =>
      pool.run(signal, (worker, end) => readWith(worker, image, end)),
    close: pool.close,
  };
}

async function readWith(worker: Worker, image: Buffer, signal: AbortSignal): Promise<ImageText> {
  async function read({ png, width, height }: Sheet, mode: PSM) {
    const options = { tessedit_pageseg_mode: mode, rotateAuto: mode !== AUTO };
    signal.throwIfAborted();
    const { data } = await worker.recognize(png, options, { text: false, blocks: true });
    return legibleLines(data, Math.min(width, height));
  }

  const { print, lettering, pictorial } = await sheetsOf(await decode(image, signal));
  const printed = await read(print, AUTO);
  let { lines } = printed;
  for (const sheet of countLetters(lines) < PAGE_FROM_LETTERS ? lettering : []) {
    lines = (await read(sheet, SPARSE_TEXT)).lines.reduce(mergeLine, lines);
  }

  const illegible = !pictorial && printed.missedLetters > countLetters(lines) + STRAY_LETTERS;
  return { lines, illegible, pictorial, aspect: print.width / print.height };
}
