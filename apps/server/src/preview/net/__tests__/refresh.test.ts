import fc from 'fast-check';
import { expect, it } from 'vitest';
import { refreshTarget } from '../refresh';

const PAGE = 'https://example.com/here';

it.each([
  '0;url=/there',
  '0; URL=https://example.com/there',
  " 3 , url = '/there' ",
  '0.5;url="/there"',
  '0; /there',
])('forwards for %s', (content) => {
  expect(refreshTarget(content, PAGE)?.href).toBe('https://example.com/there');
});

it.each(['', '5', '0;url=', '0;url=/here#top', '600;url=/there', 'soon', '0;url=http://'])(
  'stays for "%s"',
  (content) => expect(refreshTarget(content, PAGE)).toBeNull(),
);

it('finds any address, however the value is spaced', () => {
  const space = fc.constantFrom('', ' ', '\t ');
  const found = (url, gap) =>
    refreshTarget(['', 0, ';', 'url', '=', url].join(gap), PAGE)?.href === new URL(url).href;
  fc.assert(fc.property(fc.webUrl({ withQueryParameters: true }), space, found), { seed: 1 });
});
