import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPublicAddress, parseLink } from '..';

const cases = (name) =>
  readFileSync(new URL(`fixtures/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const outcome = (text) => {
  const link = parseLink(text);
  return link.ok ? link.url : link.error;
};
const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });

describe('a typed or shared link', () => {
  it.each(cases('typed-links'))('reads case %#', ({ input, ...expected }) => {
    expect(parseLink(input)).toMatchObject(expected);
  });

  it.each([
    '**https://example.com/a**',
    '_https://example.com/a_',
    '`https://example.com/a`',
    '"https://example.com/a".',
    "'https://example.com/a'",
    '<https://example.com/a|the story>',
    '<a href="https://example.com/a">story</a>',
    '{"url":"https://example.com/a","title":"A"}',
    'really https://example.com/a?!',
    'https://example.com/a…',
    'https://example.com/a—so good',
    '👉https://example.com/a😂👍🏽❤️',
    '看看https://example.com/a，很好',
    'Source:https://example.com/a',
    'https://example.com/a,https://example.com/b',
    'https://https://example.com/a',
    'https:/example.com/a',
    'https://example.com/ahttps://example.com/a',
    'https:\\/\\/example.com\\/a',
    'https:\\\\example.com\\a',
    '//example.com/a',
    'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ／ａ',
    '\u202ahttps://exam\u00adple.com/a\u202c',
    'Amazon.com: Kettle https://example.com/a',
    'ASP.NET/Core tips https://example.com/a',
    'Amazon.com: Kettle example.com/a',
    'from ann@example.org: example.com/a',
    'example.com/a and https://example.org/b',
    'Example.com/a',
    `${'word '.repeat(200_000)}https://example.com/a`,
  ])('finds the link in wrapping %#', (text) => {
    expect(outcome(text)).toBe('https://example.com/a');
  });

  it.each([
    'https://en.wikipedia.org/wiki/Washington,_D.C.',
    'https://en.wikipedia.org/wiki/Bose–Einstein_condensate',
    "https://en.wikipedia.org/wiki/Moore's_law",
    'https://ja.wikipedia.org/wiki/アラン・チューリング',
    'https://my_blog.example.com/a',
    'https://example.com./a',
    'https://example.com?a[]=1&b=x|y',
    'https://medium.com/@ann/a-story',
    'https://youtu.be/eiHXASgRTc_',
    'https://youtu.be/eiHXASgRTc-',
    'https://[2606:4700::1111]/a',
  ])('keeps the whole of %s', (link) => {
    expect(outcome(link)).toBe(new URL(link).href);
  });

  it.each([
    ['see spiegel.de today', 'https://spiegel.de/'],
    ['see web.dev/learn today', 'https://web.dev/learn'],
    ['see example.com:8080/a today', 'https://example.com:8080/a'],
    ['archive.org/web/https://example.com/', 'https://archive.org/web/https://example.com/'],
    ['https://example.com/?a=1&amp;b=2', 'https://example.com/?a=1&b=2'],
    ['example.com/Ko\u0308ln', 'https://example.com/K%C3%B6ln'],
    ['https://example.com/a\\_b', 'https://example.com/a_b'],
    ['Source:www.example.com/a', 'https://www.example.com/a'],
    ['about:reader?url=https%3A%2F%2Fexample.com', 'invalid_url'],
    ['', 'no_link'],
    ['hello', 'no_link'],
    ['4.50', 'no_link'],
    ['Node.js', 'no_link'],
    ['ann@example.com', 'no_link'],
    ['open notes.md in version 1.2.3.4', 'no_link'],
    ['See you.Call me', 'no_link'],
    ['https://ann:secret@example.com/', 'invalid_url'],
    ['https://youtube.com@example.com/', 'invalid_url'],
    ['ann:secret@example.com/a', 'invalid_url'],
    ['https://example.com:port/', 'invalid_url'],
    ['https://example..com/', 'invalid_url'],
    ['file:///etc/hosts', 'invalid_url'],
    ['javascript:open("https://example.com")', 'invalid_url'],
    ['get it at ftp://example.com/a', 'invalid_url'],
    ['localhost', 'not_public'],
    ['http://localhost./', 'not_public'],
    ['http://app.localhost/', 'not_public'],
    ['http://wiki/', 'not_public'],
    ['nas.local:5000', 'not_public'],
    ['[::1]:8080', 'not_public'],
    ['log in at 192.168.0.1 first', 'not_public'],
    ['http://0x7f.0.0.1/', 'not_public'],
    ['http://１２７.０.０.１/', 'not_public'],
    ['http://%6cocalhost/', 'not_public'],
  ])('reads %j as %s', (text, expected) => {
    expect(outcome(text)).toBe(expected);
  });

  it.each(['a', 'a.', 'a.co ', '(', '@a', 'ａ', 'https://'])('ends on a megabyte of %j', (unit) => {
    const flood = unit.repeat(1_000_000 / unit.length);
    expect(parseLink(flood)).toHaveProperty('ok');
    expect(parseLink(`https://example.com/${flood}`)).toHaveProperty('ok');
  });

  it.each([
    ['youtube.com/watch/tide0000001', true],
    ['youtube.com/watch?next=%2Fa&v=tide0000001', true],
    ['youtube.com/redirect?q=https%3A%2F%2Fexample.com&v=tide0000001', false],
    ['youtube.com/signin?next=/shorts/tide0000001', false],
  ])('takes %s for the video that it names: %s', (link, same) => {
    expect(parseLink(link).key === parseLink('youtu.be/tide0000001').key).toBe(same);
  });

  it("calls a shop's shorts an article", () => {
    expect(parseLink('https://shop.example/shorts/blue').sourceType).toBe('article');
  });

  it('accepts only web addresses within the limit, whatever is typed', () => {
    const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl(), fc.domain());
    check(fc.array(piece), (pieces) => {
      const link = parseLink(pieces.join(''));
      if (link.ok) expect(link.url).toMatch(/^https?:\/\/\S{1,2041}$/);
    });
  });

  it('finds the same link whatever words surround it', () => {
    const path = fc.stringMatching(/^[a-z\d][a-z\d/-]{0,30}[a-z\d]$/);
    const wrap = fc.constantFrom(['', ''], ['(', ').'], ['“', '”'], ['', '!'], ['\n', '\r\n']);
    check(fc.lorem(), path, wrap, (words, slug, [open, close]) => {
      const link = `https://example.com/${slug}`;
      expect(outcome(`${words} ${open}${link}${close} ${words}`)).toBe(link);
    });
  });
});

describe('the repeat key', () => {
  const more = [
    ['youtube.com/shorts/VvoFuaLAslw', 'youtu.be/VvoFuaLAslw', true],
    ['old.reddit.com/r/a/comments/7pf/slug/', 'redd.it/7pf', true],
    ['vimeo.com/235352744?share=copy', 'player.vimeo.com/video/235352744', true],
    ['example.com/K%c3%b6ln/', 'www.example.com/Köln', true],
    ['example.com/?a=1&b=2', 'example.com/?b=2&a=1', true],
    ['reddit.com/r/a/comments/7pf/slug/', 'reddit.com/r/a/comments/7pf/slug/c1', false],
    ['example.com/#/a', 'example.com/#/b', false],
    ['example.com/#!a', 'example.com/#!b', false],
    ['example.com/?t=1', 'example.com/?t=2', false],
    ['mas.to/@ann/1', 'mastodon.social/@ann/1', false],
    ['facebook.com/a/posts/10-tips/1', 'facebook.com/a/posts/10-tips/2', false],
  ].map(([a, b, same]) => ({ a, b, same }));

  it.each([...cases('same-link'), ...more])('$a and $b: $same', ({ a, b, same }) => {
    expect(parseLink(a).ok).toBe(true);
    expect(parseLink(a).key === parseLink(b).key).toBe(same);
  });

  it('ignores tracking and anchors on any path', () => {
    check(fc.stringMatching(/^[\w/-]{0,30}$/), fc.stringMatching(/^[a-z]{1,9}$/), (path, tag) => {
      const link = `https://example.com/${path}`;
      expect(parseLink(`${link}?utm_${tag}=1&gclid=2#${tag}`).key).toBe(parseLink(link).key);
    });
  });
});

describe('isPublicAddress', () => {
  it.each(['93.184.216.34', '172.32.0.1', '2606:4700::1111'])('accepts %s', (ip) => {
    expect(isPublicAddress(ip)).toBe(true);
  });

  it.each(
    `100.64.0.1 198.18.0.1 224.0.0.1 255.255.255.255 :: ::7f00:1 fe80::1%eth0 fd00::1
    64:ff9b::a00:1 2002:7f00:1:: example.com`.split(/\s+/),
  )('refuses %s', (ip) => {
    expect(isPublicAddress(ip)).toBe(false);
  });

  it('refuses private ranges in every spelling', () => {
    const prefix = fc.constantFrom([10, 7], [127, 0], [172, 20], [192, 168], [169, 254]);
    check(prefix, fc.nat(255), fc.nat(255), (start, c, d) => {
      const bytes = [...start, c, d];
      const whole = bytes.reduce((sum, byte) => sum * 256 + byte);
      const octal = bytes.map((byte) => `0${byte.toString(8)}`).join('.');
      const dotted = bytes.join('.');
      for (const host of [dotted, whole, `0x${whole.toString(16)}`, octal, `[::ffff:${dotted}]`]) {
        expect(outcome(`http://${host}/`)).toBe('not_public');
      }
    });
  });
});
