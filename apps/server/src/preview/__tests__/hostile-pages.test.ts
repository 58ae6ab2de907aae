import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { CheckFailure } from '@forelook/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { secondsOf } from '../html/details';
import { readHtml } from '../read-html';
import { countWords } from '../text';
import { linkedData, meta, page, paragraphs, reply, STORY, withReader } from './support';

const { previewOf } = withReader();
const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const START = `<title>How tides work</title>${paragraphs(10)}`;

describe('a hostile page is read as far as the limits allow', () => {
  it('when it never ends', async () => {
    function* endless() {
      for (;;) yield START;
    }
    const answer = (_, response) =>
      Readable.from(endless()).pipe(response.writeHead(200, { 'content-type': 'text/html' }));
    expect((await previewOf(answer)).title).toBe('How tides work');
  });

  it('when it holds a million tags', async () => {
    expect((await previewOf(`<main>${START}${'<b>'.repeat(1e6)}`)).words).toBe(200);
  });

  it('when it inflates to a gigabyte', async () => {
    const bomb = Buffer.concat([
      gzipSync(START),
      ...Array(1000).fill(gzipSync(' '.repeat(2 ** 20))),
    ]);
    const answer = reply(200, { 'content-type': 'text/html', 'content-encoding': 'gzip' }, bomb);
    expect((await previewOf(answer)).words).toBe(200);
  });

  it.each([
    '<div>',
    '<div>a ',
    '<b>',
    '</i>',
    '<svg>',
    '<h1><div>a',
    '<a href="//a.example">a',
    '<meta name=a content=b>',
    '&amp',
  ])('when it holds %j 100,000 times', async (unit) => {
    expect((await previewOf(START + unit.repeat(100_000))).title).toBe('How tides work');
  });
});

describe('whatever the page holds', () => {
  const text = fc.string({ unit: 'binary' });
  const tag = fc.constantFrom(
    ...'div p h1 a title svg script noscript table td form article br'.split(' '),
  );
  const thing = fc.dictionary(
    fc.constantFrom(
      '@graph',
      'author',
      'headline',
      'image',
      'publisher',
      'articleBody',
      'duration',
    ),
    fc.jsonValue(),
  );
  const piece = fc.oneof(
    text,
    fc.lorem({ maxCount: 40 }),
    tag.map((name) => `<${name}>`),
    tag.map((name) => `</${name}>`),
    fc
      .dictionary(fc.constantFrom('og:title', 'og:description', 'og:image', 'og:url'), text)
      .map(meta),
    thing.map((fields) => linkedData({ '@type': ['Article', 'VideoObject'], ...fields })),
  );
  const address = fc.constantFrom(STORY, 'https://youtu.be/a', 'https://x.com/a/status/1');

  it('the result is a title that can be stored, or a named failure', () => {
    check(fc.array(piece, { maxLength: 30, size: 'max' }), address, (pieces, url) => {
      let content;
      try {
        ({ content } = readHtml(pieces.join(''), new URL(url)));
      } catch (error) {
        return error instanceof CheckFailure;
      }
      expect(content.title).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
      expect(content.imageUrl ?? 'http').toMatch(/^http/);
    });
  });

  it('wrappers and white space do not change the word count', () => {
    const wrapper = fc.constantFrom('<div>', '<section>', '<span>', '<main>\r\n\t');
    check(fc.array(wrapper), fc.integer({ min: 1, max: 30 }), (wrappers, count) => {
      const body = wrappers.join('') + paragraphs(count).replaceAll(' the ', '\n the&nbsp;');
      expect(readHtml(page('How tides work', '', body), new URL(STORY)).content.words).toBe(
        20 * count,
      );
    });
  });
});

it('counts the words of any spacing', () => {
  check(
    fc.array(fc.stringMatching(/^[a-zé'д]{1,9}$/)),
    fc.constantFrom(' ', '\n\t', '\u00a0'),
    (words, gap) => {
      expect(countWords(words.join(gap))).toBe(words.length);
    },
  );
});

it('reads a duration alike in each spelling', () => {
  check(fc.nat(99), fc.nat(59), fc.integer({ min: 1, max: 59 }), (h, m, s) => {
    const total = h * 3600 + m * 60 + s;
    for (const spelling of [
      `PT${h}H${m}M${s}S`,
      `PT${h * 60 + m}M${s}S`,
      `${h}:${m}:${s}`,
      `${total}`,
    ]) {
      expect(secondsOf(spelling)).toBe(total);
    }
  });
});
