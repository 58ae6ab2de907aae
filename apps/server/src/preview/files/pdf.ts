import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { CheckFailure } from '@forelook/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Content } from '../preview';
import { cleanLine, countWords } from '../text';
import { readPlainText } from './plain-text';

const SCRIPT = fileURLToPath(new URL('./pdf-process.js', import.meta.url));
const PROCESS_LIMITS = {
  timeout: 8000,
  maxBuffer: 8 * 1024 * 1024,
  killSignal: 'SIGKILL',
} as const;
/** What word processors put in the title field when the writer left it alone. */
const DEFAULT_TITLE =
  /^(?:untitled|microsoft \w+ - |(?:powerpoint )?presentation\d*$|(?:document|slide) ?\d*$)|\.(?:pdf|docx?|pptx?|xlsx?|od[tp]|rtf|txt|tex|dvi|indd|qx[dp]|e?ps|html?)$|^\S*_\S*$/i;
const MAX_HEADING_WORDS = 30;

const run = promisify(execFile);
const inTurn = pLimit(2);

/** Each run of text on a page, with its type size. */
const pageSchema = z.array(z.tuple([z.string(), z.number()]));
const documentSchema = z.object({
  title: z.string().catch(''),
  author: z.string().catch(''),
  pageCount: z.int(),
  /** The first page, and others spread evenly through the document. */
  pages: z.array(pageSchema),
});

const outputSchema = documentSchema.or(z.object({ error: z.string() }));

const unreadable = (why: string) => new CheckFailure('unsupported_file', `That PDF is ${why}.`);

async function openInProcess(bytes: Buffer, signal: AbortSignal) {
  signal.throwIfAborted();
  const running = run(process.execPath, [SCRIPT], { ...PROCESS_LIMITS, signal, env: {} });
  // A process that dies early breaks the pipe. Its exit is what gets reported.
  running.child.stdin?.on('error', () => null).end(bytes);
  const { stdout } = await running.catch((error: ExecFileException) => {
    signal.throwIfAborted();
    const hitLimit = error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
    throw hitLimit ? unreadable('too complex to read') : error;
  });

  const output = outputSchema.parse(JSON.parse(stdout));
  if (!('error' in output)) return output;
  throw unreadable(output.error === 'PasswordException' ? 'locked with a password' : 'damaged');
}

function largestText(page: z.infer<typeof pageSchema> = []): string {
  const largest = page.reduce(
    (max, [text, size]) => (/\p{L}{2}/u.test(text) ? Math.max(max, size) : max),
    0,
  );
  const heading = page.map(([text, size]) => (size === largest ? text : ' ')).join('');
  return countWords(heading) <= MAX_HEADING_WORDS ? cleanLine(heading) : '';
}

/** Reads a PDF in a process of its own, which is bounded in time and memory. */
export async function readPdf(bytes: Buffer, signal: AbortSignal): Promise<Content> {
  const { title, author, pageCount, pages } = await inTurn(() => openInProcess(bytes, signal));
  const sample = pages.map((page) => page.map(([text]) => text).join('')).join('\n\n');
  const content = readPlainText(sample);
  const declared = cleanLine(title);
  const heading =
    (DEFAULT_TITLE.test(declared) ? '' : declared) || largestText(pages[0]) || content?.title;
  if (!heading) {
    throw new CheckFailure('no_preview', 'That PDF holds only pictures, with no text to read.');
  }
  return {
    title: heading,
    author: cleanLine(author),
    text: content?.text,
    words: content?.words && Math.round((content.words * pageCount) / pages.length),
  };
}
