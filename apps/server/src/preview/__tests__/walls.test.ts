import { describe, expect, it } from 'vitest';
import { file, linkedData, meta, page, paragraphs, reply, STORY, withReader } from './support';

const { serve, read, previewOf } = withReader();

describe('a wall that answers 200', () => {
  it.each([
    ['blocks automated', page('Just a moment…')],
    ['blocks automated', page('Attention Required! | Cloudflare', '', paragraphs(3))],
    ['blocks automated', page('Harbour Post - Are you a robot?', '', paragraphs(3))],
    [
      'blocks automated',
      page('Ett ögonblick, vi kontrollerar', '<script>window._cf_chl_opt = {}</script>'),
    ],
    [
      'blocks automated',
      page('harbourpost.example', '', '<p>Please enable JS and disable any ad blocker</p>'),
    ],
    [
      'sign in',
      page('Sign in - Harbour Post', meta({ description: 'News of the coast.' }), paragraphs(2)),
    ],
    ['sign in', page('Kirjaudu sisään omalle tilillesi', '', '<input type="password">')],
    [
      'sign in',
      page(
        'Log in | Notely',
        meta({ 'og:title': 'Your notes, everywhere', description: 'Write.' }),
        '<input type="password">',
      ),
    ],
    ['blocks automated', page('Вы не робот?', '', paragraphs(1))],
    ['consent screen', page('Prima di continuare', '', paragraphs(5))],
    ["doesn't exist", page('Strona nie została znaleziona', '', paragraphs(1))],
    ['having trouble', page('Wartungsarbeiten', '', paragraphs(1))],
    ['having trouble', page('Welcome to nginx!', '', paragraphs(2))],
    ['consent screen', page('Before you continue', '', paragraphs(12))],
    [
      'consent screen',
      page('One thing first', '', '<p>We and our partners use cookies to show you ads.</p>'),
    ],
    ['paywall', page('Subscribe to read | Harbour Post', '', paragraphs(4))],
    [
      'region',
      page('Dear reader', '', '<p>This site is not available in your country at this time.</p>'),
    ],
    ["doesn't exist", page('Page not found – Harbour Post', '', paragraphs(10))],
    ["doesn't exist", page('Lost at sea', '', '<h1>404</h1><p>Try the search box.</p>')],
    ['having trouble', page('503 Service Unavailable')],
    [
      'only loads in a browser',
      page('Harbour Post', '', '<noscript>You need to enable JavaScript.</noscript>'),
    ],
    ['no title or text', page('Harbour Post', meta({ description: 'News of the coast, daily.' }))],
    ['no title or text', ''],
  ])('is refused with "%s" (%#)', async (cause, answer) => {
    await expect(previewOf(answer)).rejects.toThrow(cause);
  });

  it('is known by the address that the link is sent to', async () => {
    const location = serve(
      'https://harbourpost.example/login?next=/a',
      page('Välkommen tillbaka', '', paragraphs(4)),
    );
    await expect(previewOf(reply(302, { location }))).rejects.toThrow('sign in');
  });
});

it.each([
  [401, '', 'no_preview', 'sign in'],
  [402, '', 'no_preview', 'paywall'],
  [403, '', 'no_preview', 'blocks automated'],
  [404, 'How tides work', 'page_missing', "doesn't exist"],
  [451, '', 'no_preview', 'region'],
  [500, '', 'site_error', 'having trouble'],
  [503, 'Just a moment...', 'no_preview', 'blocks automated'],
  [999, '', 'no_preview', 'blocks automated'],
])('names the cause of status %i', async (status, title, code, cause) => {
  await expect(previewOf(file('text/html', page(title), status))).rejects.toMatchObject({
    code,
    message: expect.stringContaining(cause),
  });
});

it.each([
  ['Access denied', '', paragraphs(25), STORY],
  ['Just a moment', linkedData({ '@type': 'BlogPosting' }), paragraphs(5), STORY],
  ['Adding a login form', '', paragraphs(25), 'https://docs.example/guide/login?utm_source=a'],
  ['The login command', '', paragraphs(10), 'https://docs.example/cli/login'],
  [
    'A short note',
    '',
    `${paragraphs(2)}<div class="cookie-bar">We use cookies.</div><input type="password">`,
    STORY,
  ],
  ['Tide tables for the north coast', '', '', STORY],
  [
    'Harbour Post',
    meta({ description: 'News of the coast.' }),
    '',
    'https://harbourpost.example/?utm_source=a',
  ],
])('takes the real page %j for no wall', async (title, head, body, url) => {
  expect((await previewOf(page(title, head, body), url)).title).toBe(title);
});

describe('a link that leads elsewhere', () => {
  const ARTICLE = page('How tides work', '', paragraphs(10));
  const refresh = (url) => `<meta http-equiv="Refresh" content="0; URL=${url}">`;
  const amp = `<html amp><title>An old copy</title><link rel="canonical" href="${STORY}">${paragraphs(3)}`;

  it.each([
    ['a meta refresh', page('You are leaving our site', refresh(STORY))],
    [
      'a refresh for browsers without scripts',
      page(STORY, `<noscript>${refresh(STORY)}</noscript>`),
    ],
    ['an AMP copy', amp],
  ])('is followed through %s', async (_, answer) => {
    serve(STORY, ARTICLE);
    expect(await previewOf(answer, 'https://short.example/a')).toMatchObject({
      title: 'How tides work',
      host: 'harbourpost.example',
    });
  });

  it.each([
    `https://www.google.com/url?q=${encodeURIComponent(STORY)}`,
    `https://l.facebook.com/l.php?u=${encodeURIComponent(STORY)}`,
    STORY.replace('https://', 'https://www.google.com/amp/s/'),
  ])('is taken out of %s', async (link) => {
    serve(STORY, ARTICLE);
    expect((await read(link)).preview).toMatchObject({
      title: 'How tides work',
      sourceType: 'article',
    });
  });

  it('is read from its AMP copy when the original fails', async () => {
    expect((await previewOf(amp, 'https://amp.example/a')).title).toBe('An old copy');
  });

  it('stays on an article that refreshes', async () => {
    expect((await previewOf(page('Live tides', refresh('/other'), paragraphs(10)))).title).toBe(
      'Live tides',
    );
  });

  it('fails in a loop', async () => {
    serve('https://loop.example/b', refresh('/a'));
    await expect(previewOf(refresh('/b'), 'https://loop.example/a')).rejects.toMatchObject({
      code: 'too_many_redirects',
    });
  });

  it('fails when it forwards to a private name', async () => {
    await expect(previewOf(refresh('http://printer.local/'))).rejects.toMatchObject({
      code: 'not_public',
    });
  });
});

it("rejects with the signal's reason when the check is cancelled", async () => {
  const cancel = new AbortController();
  const reason = new Error('cancelled');
  serve(STORY, () => cancel.abort(reason));
  await expect(read(STORY, { signal: cancel.signal })).rejects.toBe(reason);
});
