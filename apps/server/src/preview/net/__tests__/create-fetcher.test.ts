import { once } from 'node:events';
import { Readable } from 'node:stream';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { reply, startLoopbackWeb } from '../../../../test/support/loopback-web';
import { createFetcher } from '../create-fetcher';

const web = await startLoopbackWeb({ 'https://example.com/page': 'the page' });
const fetcher = createFetcher(web.network);
const hastyToAnswer = createFetcher(web.network, { answerMs: 300, bodyMs: 60_000 });
const hastyToRead = createFetcher(web.network, { answerMs: 60_000, bodyMs: 300 });
afterAll(() => Promise.all([fetcher, hastyToAnswer, hastyToRead, web].map((each) => each.close())));

let pages = 0;
const serve = (page) => web.serve(`https://example.com/${++pages}`, page);
const get = (url, by = fetcher, signal = new AbortController().signal) =>
  by.visit(signal).get(url, 'text/html');

function drip(stream, start) {
  stream.write(start);
  const timer = setInterval(() => stream.write('x'), 20);
  stream.on('close', () => clearInterval(timer));
}

describe('requests', () => {
  it('say who is asking, and for what', async () => {
    await get(serve(''));
    expect(web.requests.at(-1).headers).toMatchObject({
      accept: 'text/html',
      'user-agent': expect.stringContaining('ForelookBot'),
    });
  });

  it('hand over any status, with headers of up to 64 KB', async () => {
    const response = await get(serve(reply(404, { 'x-policy': 'p'.repeat(60_000) })));
    expect(response.status).toBe(404);
    expect(response.header('X-Policy')).toHaveLength(60_000);
    expect(response.header('x-absent')).toBeUndefined();
  });

  it('fail as unreachable when the site hangs up', async () => {
    const request = get(serve(({ socket }) => socket.destroy()));
    await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('redirects', () => {
  it.each([301, 302, 303, 307, 308])('are followed for status %i', async (status) => {
    const location = 'https://example.com/page';
    const response = await get(web.serve('http://short.example.org/', reply(status, { location })));
    expect(response.url).toBe(location);
    expect(String((await response.read(100)).bytes)).toBe('the page');
  });

  it('may be relative and written in UTF-8', async () => {
    const target = web.serve('https://example.com/caf%C3%A9', 'menu');
    const head = 'HTTP/1.1 302 Found\r\nconnection: close\r\nlocation: /café\r\n\r\n';
    expect((await get(serve(({ socket }) => socket.end(head)))).url).toBe(target);
  });

  it('include a Refresh header that forwards, but not one that reloads', async () => {
    const forwards = serve(reply(200, { refresh: '0; url=/page' }));
    const reloads = serve(reply(200, { refresh: '300' }));
    expect((await get(forwards)).url).toBe('https://example.com/page');
    expect((await get(reloads)).url).toBe(reloads);
  });

  it('end after ten', async () => {
    let url = serve('arrived');
    for (let hop = 0; hop < 10; hop++) url = serve(reply(302, { location: url }));
    expect((await get(url)).status).toBe(200);
    const oneMore = get(serve(reply(302, { location: url })));
    await expect(oneMore).rejects.toMatchObject({ code: 'too_many_redirects' });
  });

  it('carry a cookie back to its own site, and only within one visit', async () => {
    const elsewhere = web.serve('https://example.org/', 'another site');
    const gate = serve((request, response) => {
      const location = request.headers.cookie ? elsewhere : request.url;
      reply(302, { location, 'set-cookie': ['seen=1', 'bad=1; Domain=org'] })(request, response);
    });
    for (let visit = 0; visit < 2; visit++) {
      web.requests.length = 0;
      await get(gate);
      const cookies = web.requests.map(({ headers }) => headers.cookie);
      expect(cookies).toEqual([undefined, 'seen=1', undefined]);
    }
  });
});

describe('bodies', () => {
  it.each([
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('are decompressed from %s, and capped after that', async (encoding, compress) => {
    const url = serve(reply(200, { 'content-encoding': encoding }, compress('a'.repeat(5000))));
    const read = async (max) => (await get(url)).read(max);
    expect(await read(5000)).toEqual({ bytes: Buffer.alloc(5000, 'a'), complete: true });
    expect(await read(4999)).toEqual({ bytes: Buffer.alloc(4999, 'a'), complete: false });
  });

  it('stop at the cap when they would expand without end, and the site is let go', async () => {
    const member = gzipSync(Buffer.alloc(10_000_000));
    let closed;
    const url = serve((_request, response) => {
      closed = once(response, 'close');
      response.writeHead(200, { 'content-encoding': 'gzip' });
      const endless = new Readable({ read: () => endless.push(member) });
      endless.pipe(response);
    });
    const { bytes, complete } = await (await get(url)).read(100_000);
    expect([bytes.length, complete]).toEqual([100_000, false]);
    await closed;
  });

  it('keep what arrived before time ran out', async () => {
    const url = serve((_request, response) => drip(response, '<title>'));
    const { bytes, complete } = await (await get(url, hastyToRead)).read(1e6);
    expect(String(bytes)).toMatch(/^<title>x*$/);
    expect(complete).toBe(false);
  });

  it('time out when nothing arrives', async () => {
    const url = serve((_request, response) => response.flushHeaders());
    const response = await get(url, hastyToRead);
    await expect(response.read(100)).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('waiting for an answer', () => {
  it.each([
    ['silence', () => {}],
    ['dripping headers', ({ socket }) => drip(socket, 'HTTP/1.1 200 OK\r\nx-slow: ')],
    [
      'slow redirects',
      (request, response) =>
        setTimeout(reply(302, { location: request.url }), 100, request, response),
    ],
  ])('is not stretched by %s', async (_kind, page) => {
    await expect(get(serve(page), hastyToAnswer)).rejects.toMatchObject({ code: 'timeout' });
  });

  it.each(['answer', 'body'])("ends with the signal's reason during the %s", async (stage) => {
    const check = new AbortController();
    const cancel = () => check.abort(new Error('cancelled'));
    const url = serve(stage === 'answer' ? cancel : (_request, response) => drip(response, 'a'));
    const reading = get(url, fetcher, check.signal).then((response) => {
      setTimeout(cancel, 50);
      return response.read(1e6);
    });
    await expect(reading).rejects.toThrow('cancelled');
  });
});
