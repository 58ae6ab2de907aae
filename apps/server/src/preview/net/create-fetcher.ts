import { CheckFailure, isPublicHost, toWebUrl } from '@forelook/contract';
import { CookieJar } from 'tough-cookie';
import { Agent, fetch, type Response } from 'undici';
import type { FetchedResponse, Fetcher } from './fetcher';
import type { Network } from './network';
import { publicConnector } from './public-connector';
import { refreshTarget } from './refresh';
import { withTimeLimit } from './time-limit';

/** Each is a total, not a gap between bytes, so a dripping server cannot stretch it. */
const TIME_LIMITS = {
  /** From the first request to the headers of the last hop. */
  answerMs: 15_000,
  bodyMs: 5000,
};
const MAX_REDIRECTS = 10;
const MAX_COOKIES_A_HOP = 50;
const MAX_HEADER_BYTES = 64 * 1024;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const OWN_HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; ForelookBot/1.0; link preview)',
  'accept-language': 'en, *;q=0.5',
};

export function createFetcher(network: Network, { answerMs, bodyMs } = TIME_LIMITS): Fetcher {
  const agent = new Agent({ connect: publicConnector(network), maxHeaderSize: MAX_HEADER_BYTES });

  async function follow(start: URL, accept: string, jar: CookieJar, signal: AbortSignal) {
    let url = start;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      assertOnPublicWeb(url);
      const cookie = jar.getCookieStringSync(url.href);
      const headers = { ...OWN_HEADERS, accept, ...(cookie && { cookie }) };
      const response = await fetch(url, { dispatcher: agent, redirect: 'manual', headers, signal });
      for (const line of response.headers.getSetCookie().slice(0, MAX_COOKIES_A_HOP)) {
        jar.setCookieSync(line, url.href, { ignoreError: true });
      }

      const next = nextHop(response);
      if (!next) return response;
      discard(response);
      url = next;
    }
    throw new CheckFailure('too_many_redirects');
  }

  return {
    visit(signal) {
      const jar = new CookieJar();
      const within = <T>(ms: number, work: (signal: AbortSignal) => Promise<T>) =>
        withTimeLimit(ms, signal, work).catch((error: unknown) => {
          signal.throwIfAborted();
          throw failureOf(error);
        });

      return {
        async get(url, accept): Promise<FetchedResponse> {
          const response = await within(answerMs, (end) => follow(new URL(url), accept, jar, end));
          return {
            url: response.url,
            status: response.status,
            header: (name) => response.headers.get(name) ?? undefined,
            read: (maxBytes) => within(bodyMs, (end) => readBody(response, maxBytes, end, signal)),
            discard: () => discard(response),
          };
        },
      };
    },
    close: () => agent.destroy(),
  };
}

/** Refuses what the address alone gives away. The connector checks what a name resolves to. */
function assertOnPublicWeb(url: URL): void {
  if (!toWebUrl(url.href)) {
    throw new CheckFailure('not_public', "That link doesn't lead to a public web page.");
  }
  if (!isPublicHost(url.hostname)) throw new CheckFailure('not_public');
}

function nextHop({ status, ok, headers, url }: Response): URL | null {
  // Header values arrive as Latin-1, but sites write addresses in UTF-8.
  const text = (name: string) => Buffer.from(headers.get(name) ?? '', 'latin1').toString();
  if (ok) return refreshTarget(text('refresh'), url);
  const location = text('location');
  return location && REDIRECT_STATUSES.has(status) ? URL.parse(location, url) : null;
}

async function readBody(response: Response, max: number, end: AbortSignal, visit: AbortSignal) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk, stream) {
      chunks.push(chunk);
      size += chunk.length;
      if (size > max) stream.error();
    },
  });

  try {
    await response.body?.pipeTo(sink, { signal: end });
    return { bytes: Buffer.concat(chunks), complete: true };
  } catch (error) {
    if (size === 0 || visit.aborted) throw error;
    return { bytes: Buffer.concat(chunks, Math.min(size, max)), complete: false };
  }
}

function discard(response: Response): void {
  response.body?.cancel().catch(() => null);
}

/** `fetch` wraps what the connector threw, which in turn holds one error for each address. */
function failureOf(error: unknown): CheckFailure {
  if (error instanceof CheckFailure) return error;
  if (error instanceof AggregateError) return failureOf(error.errors[0]);
  if (!(error instanceof Error)) return new CheckFailure('unreachable');
  if ('code' in error && /CERT|UNABLE_TO_VERIFY/.test(String(error.code))) {
    return new CheckFailure('unreachable', "That site's security certificate isn't valid.");
  }
  return failureOf(error.cause);
}
