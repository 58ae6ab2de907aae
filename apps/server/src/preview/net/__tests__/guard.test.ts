import { Duplex } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFetcher } from '../create-fetcher';

const PUBLIC = '93.184.215.14';

/** A socket that exists only in memory, and answers its first request with `head`. */
function scriptedSocket(head) {
  return new Duplex({
    read() {},
    write(_request, _encoding, done) {
      this.push(`HTTP/1.1 ${head}\r\nconnection: close\r\ncontent-length: 0\r\n\r\n`);
      done();
    },
  });
}

/** The dialler records what it was asked for, and never connects to anything. */
function recordingFetcher({ resolve = (_name) => [PUBLIC], answer = (_endpoint) => '200 OK' }) {
  const dialled = [];
  const sockets = [];
  const fetcher = createFetcher({
    resolve: async (name) => resolve(name),
    async dial(endpoint) {
      dialled.push(endpoint);
      sockets.push(scriptedSocket(await answer(endpoint)));
      return sockets.at(-1);
    },
  });
  onTestFinished(() => fetcher.close());
  const get = (url) => fetcher.visit(new AbortController().signal).get(url, '*/*');
  return { get, dialled, sockets };
}

describe('the public-address guard', () => {
  const PRIVATE_LINKS = [
    'http://127.0.0.1/',
    'http://2130706433/',
    'http://0x7f.1/',
    'http://10.1.2.3:8080/',
    'http://169.254.10.10/',
    'http://[::1]/',
    'http://[::ffff:192.168.0.1]/',
    'http://localhost./',
    'http://printer.local/',
    'https://user:secret@example.com/',
    'file:///notes.txt',
    'someapp://open',
  ];

  it.each(PRIVATE_LINKS)('refuses %s without dialling', async (url) => {
    const { get, dialled } = recordingFetcher({});
    await expect(get(url)).rejects.toMatchObject({ code: 'not_public' });
    expect(dialled).toEqual([]);
  });

  it.each(PRIVATE_LINKS)('refuses a redirect or a refresh to %s', async (url) => {
    for (const head of [`302 Found\r\nlocation: ${url}`, `200 OK\r\nrefresh: 0; url=${url}`]) {
      const { get, dialled } = recordingFetcher({ answer: () => head });
      await expect(get('https://example.com/')).rejects.toMatchObject({ code: 'not_public' });
      expect(dialled.map(({ address }) => address)).toEqual([PUBLIC]);
    }
  });

  it.each([[['192.168.1.20']], [[PUBLIC, '10.0.0.5']], [[PUBLIC, 'fd00::1']], [['::7f00:1']]])(
    'refuses a name that resolves to %j',
    async (addresses) => {
      const { get, dialled } = recordingFetcher({ resolve: () => addresses });
      await expect(get('https://example.com/')).rejects.toMatchObject({ code: 'not_public' });
      expect(dialled).toEqual([]);
    },
  );

  it('dials the address that it checked, and checks again for a new connection', async () => {
    const answers = [[PUBLIC], ['127.0.0.1']];
    const { get, dialled } = recordingFetcher({
      resolve: () => answers.shift(),
      answer: () => '302 Found\r\nlocation: /next',
    });
    await expect(get('https://example.com/')).rejects.toMatchObject({ code: 'not_public' });
    expect(dialled).toEqual([
      { address: PUBLIC, port: 443, hostname: 'example.com', secure: true },
    ]);
  });

  it('dials a public IP address as it is written', async () => {
    const { get, dialled } = recordingFetcher({ resolve: () => [] });
    await get('http://[2606:2800:21f::1]:8080/');
    expect(dialled).toMatchObject([{ address: '2606:2800:21f::1', port: 8080, secure: false }]);
  });
});

describe('connecting', () => {
  const resolve = () => ['93.184.215.1', PUBLIC, '93.184.215.3'];
  const failure = (code) => Promise.reject(Object.assign(new Error(code), { code }));

  it('moves on from an address that refuses', async () => {
    const answer = ({ address }) => (address === PUBLIC ? '200 OK' : failure('ECONNREFUSED'));
    const { get, dialled } = recordingFetcher({ resolve, answer });
    expect((await get('https://example.com/')).status).toBe(200);
    expect(dialled.map(({ address }) => address)).toEqual(['93.184.215.1', PUBLIC]);
  });

  it('does not wait for a silent address, and hangs up if it answers late', async () => {
    let answerLate;
    const late = new Promise((settle) => (answerLate = settle));
    const answer = ({ address }) => (address === PUBLIC ? '200 OK' : late);
    const { get, sockets } = recordingFetcher({ resolve, answer });
    expect((await get('https://example.com/')).status).toBe(200);
    answerLate('500 Late');
    await expect.poll(() => sockets[1]?.destroyed).toBe(true);
  });

  it('fails as unreachable when the name is unknown or every address refuses', async () => {
    for (const network of [{ resolve: () => [] }, { answer: () => failure('ECONNREFUSED') }]) {
      const request = recordingFetcher(network).get('https://example.com/');
      await expect(request).rejects.toMatchObject({ name: 'CheckFailure', code: 'unreachable' });
    }
  });

  it('names a bad certificate', async () => {
    const { get } = recordingFetcher({ answer: () => failure('CERT_HAS_EXPIRED') });
    await expect(get('https://example.com/')).rejects.toThrow(/security certificate/);
  });
});
