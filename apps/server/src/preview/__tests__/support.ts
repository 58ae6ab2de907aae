import { afterEach, beforeEach } from 'vitest';
import { reply, startLoopbackWeb } from '../../../test/support/loopback-web';
import { createReader } from '../create-reader';
import { createFetcher } from '../net/create-fetcher';

export { reply };

export const STORY = 'https://www.harbourpost.example/news/tides';

/** A paragraph of exactly 20 words, `count` times. */
export const paragraphs = (count, topic = 'moon') =>
  `<p>The ${topic} pulls the ocean into two bulges, and every coast passes through both of them as the planet turns.</p>`.repeat(
    count,
  );

export const meta = (tags) =>
  Object.entries(tags)
    .map(
      ([name, value]) => `<meta property="${name}" content="${value.replaceAll('"', '&quot;')}">`,
    )
    .join('');

export const linkedData = (thing) =>
  `<script type="application/ld+json">${JSON.stringify(thing)}</script>`;

export const page = (title, head = '', body = '') =>
  `<!doctype html><html><head><title>${title}</title>${head}</head><body>${body}</body></html>`;

export const file = (type, body, status = 200) => reply(status, { 'content-type': type }, body);

export const oEmbed = (fields) =>
  file('application/json', JSON.stringify({ type: 'rich', ...fields }));

/** Gives each test the real reader and fetcher over a loopback web of its own. */
export function withReader() {
  let web, fetcher;
  beforeEach(async () => {
    web = await startLoopbackWeb();
    fetcher = createFetcher(web.network);
  });
  afterEach(async () => {
    await fetcher.close();
    await web.close();
  });

  const serve = (url, answer) => web.serve(url, answer);
  const read = (url, options = {}) =>
    createReader(fetcher)(url, {
      signal: new AbortController().signal,
      pictures: false,
      ...options,
    });
  const previewOf = async (answer, url = STORY) => (await read(serve(url, answer))).preview;
  return { serve, read, previewOf };
}
