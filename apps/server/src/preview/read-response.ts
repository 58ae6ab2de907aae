import { CheckFailure, MAX_IMAGE_BYTES, platformOf } from '@forelook/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { readPdf } from './files/pdf';
import { readPlainText } from './files/plain-text';
import { parsePage } from './html/page';
import type { FetchedResponse } from './net/fetcher';
import { pictureFormatOf } from './net/picture';
import { parseOEmbed } from './platforms/oembed';
import type { Content, ReadOptions } from './preview';
import { readHtml, type HtmlAnswer } from './read-html';
import { failureAt } from './walls/failures';
import { causeOfStatus } from './walls/find-wall';

export type Answer =
  HtmlAnswer | { kind: 'file'; content: Content } | { kind: 'picture'; bytes: Buffer };

const MB = 1024 * 1024;
const FORMATS = [
  { name: 'html', type: /^(?:text\/html|application\/xhtml)/, maxBytes: 3 * MB },
  { name: 'text', type: /^text\/(?:plain|(?:x-)?markdown)/, maxBytes: 3 * MB },
  { name: 'json', type: /^(?:application|text)\/json/, maxBytes: MB },
  { name: 'pdf', type: /^application\/(?:x-)?pdf/, maxBytes: 20 * MB },
  { name: 'picture', type: /^image\/(?:jpe?g|png|webp|gif|avif)/, maxBytes: MAX_IMAGE_BYTES },
  {
    name: 'unlabelled',
    type: /^$|^\w+\/(?:octet-stream|(?:force-)?download)/,
    maxBytes: MAX_IMAGE_BYTES,
  },
] as const;
const MAX_ERROR_PAGE_BYTES = MB / 4;
/** Pages often declare their charset later than the first kilobyte, where it belongs. */
const CHARSET_REACH = 32 * 1024;

function formatOfBytes(bytes: Buffer) {
  const start = bytes.toString('latin1', 0, 1024);
  if (start.startsWith('%PDF-')) return 'pdf';
  if (pictureFormatOf(bytes)) return 'picture';
  return /<(?:!doctype html|html|head|title|meta)\b/i.test(start) ? 'html' : undefined;
}

function decode(bytes: Buffer, contentType: string): string {
  return decodeBuffer(bytes, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w:.-]+)/.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_REACH,
  });
}

async function refusalOf(response: FetchedResponse, contentType: string): Promise<CheckFailure> {
  const url = new URL(response.url);
  const body = await response.read(MAX_ERROR_PAGE_BYTES).catch(() => undefined);
  const page = body && parsePage(decode(body.bytes, contentType), url);
  return failureAt(url, causeOfStatus(response.status, page));
}

/** Reads one response by its format. Rejects with a `CheckFailure` if it holds no item. */
export async function readResponse(
  response: FetchedResponse,
  { signal, pictures }: ReadOptions,
): Promise<Answer> {
  const url = new URL(response.url);
  const contentType = response.header('content-type')?.trim().toLowerCase() ?? '';
  if (response.status >= 300) throw await refusalOf(response, contentType);

  const declared = FORMATS.find(({ type }) => type.test(contentType));
  if (!declared || (declared.name === 'picture' && !pictures)) {
    response.discard();
    throw new CheckFailure(declared ? 'plus_required' : 'unsupported_file');
  }

  const { bytes, complete } = await response.read(declared.maxBytes);
  const whole = (noun: string) => {
    if (complete) return bytes;
    if (bytes.length < declared.maxBytes)
      throw new CheckFailure('timeout', `That ${noun} didn't finish downloading in time.`);
    throw new CheckFailure(
      'unsupported_file',
      `That ${noun} is over ${declared.maxBytes / MB} MB, which is too large to check.`,
    );
  };

  switch (declared.name === 'unlabelled' ? formatOfBytes(bytes) : declared.name) {
    case 'html':
      return readHtml(decode(bytes, contentType), url);
    case 'pdf':
      return { kind: 'file', content: await readPdf(whole('PDF'), signal) };
    case 'picture':
      if (!pictures) throw new CheckFailure('plus_required');
      return { kind: 'picture', bytes: whole('picture') };
    case 'text': {
      const content = readPlainText(decode(bytes, contentType));
      if (!content) throw failureAt(url, 'empty');
      return { kind: 'file', content };
    }
    case 'json': {
      const content = parseOEmbed(bytes);
      if (content) return { kind: 'page', content };
      if (platformOf(url)) throw failureAt(url, 'empty');
    }
  }
  throw new CheckFailure('unsupported_file');
}
