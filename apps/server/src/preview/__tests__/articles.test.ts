import { describe, expect, it } from 'vitest';
import { file, linkedData, meta, page, paragraphs, withReader } from './support';

const { previewOf } = withReader();

describe('the headline', () => {
  const site = meta({ 'og:site_name': 'Sea & Shore – a journal' });

  it.each([
    ['How tides work - Harbour Post', '', ''],
    ['How tides work | Science | The Gazette', '', ''],
    ['Harbour Post » How tides work', '', ''],
    ['How tides work — Sea & Shore – a journal', site, ''],
    [
      'Notes of a lighthouse keeper - How tides work',
      '',
      '<h1><a href="/">Notes of a lighthouse keeper</a></h1>',
    ],
    ['How tides work : Coastal science', '', '<h2>How tides work</h2>'],
    ['Tides explained, 2027', meta({ 'og:title': 'How tides work - Harbour Post News' }), ''],
    ['How tides work', meta({ 'og:title': 'Harbour Post' }), ''],
    ['Harbour Post', linkedData({ '@type': 'Article', headline: 'How <em>tides</em> work' }), ''],
    ['', '', '<svg><title>Logo</title></svg><h1>How\n tides<br>work</h1>'],
    ['How tides work', meta({ 'og:title': '{{ page.title }}' }), ''],
    ['undefined', '', '<h1>How tides work<a href="#top">¶</a></h1>'],
    [
      '',
      '<script type="application/ld+json">//<![CDATA[\n{"@type":"Article","headline":"How tides work"}\n//]]></script>',
      '',
    ],
    [
      'How tides work - Harbour Post',
      linkedData({ '@type': 'Article', headline: 'rise and fall of the sea' }),
      '<h1>How tides work</h1>',
    ],
    ['How&amp;nbsp;tides\u0000 \u202ework', '', ''],
  ])('is found under the title %j', async (title, head, body) => {
    expect((await previewOf(page(title, head, body + paragraphs(3)))).title).toBe('How tides work');
  });

  it.each([
    'Tides - and why they lag',
    'Review: the <dialog> element',
    'Access denied: the fight for the beach',
  ])('keeps the whole of %j', async (title) => {
    expect((await previewOf(page('', meta({ 'og:title': title }), paragraphs(9)))).title).toBe(
      title,
    );
  });

  it('is read past a self-closed script in XHTML', async () => {
    const xhtml = `<?xml version="1.0"?><html><script src="a.js"/><title>How tides work</title>${paragraphs(3)}</html>`;
    expect((await previewOf(file('application/xhtml+xml', xhtml))).title).toBe('How tides work');
  });

  it('is read from tags that lie 700 KB down', async () => {
    const head = `<script>${'var a = 1;'.repeat(70_000)}</script>${meta({ 'og:title': 'Deep tags' })}`;
    expect((await previewOf(page('', head))).title).toBe('Deep tags');
  });

  it.each([
    ['the header', 'text/html; charset="ISO-8859-1"', '<meta charset="utf-8">', 'latin1'],
    [
      'a late meta tag',
      'text/html',
      `<!--${'-x'.repeat(900)}--><meta charset="windows-1252">`,
      'latin1',
    ],
    ['a byte-order mark', 'text/html; charset=latin1', '\ufeff', 'utf16le'],
    ['nothing', 'text/html; charset=none', '', 'utf8'],
  ])('is decoded when the charset is declared by %s', async (_, type, start, encoding) => {
    const bytes = Buffer.from(start + page('Marées à Brest', '', paragraphs(2)), encoding);
    expect((await previewOf(file(type, bytes))).title).toBe('Marées à Brest');
  });
});

describe('the main text', () => {
  const wordsOf = async (body, head = '') =>
    (await previewOf(page('How tides work', head, body))).words;

  it('leaves out menus, asides, comments, hidden text and scripts', async () => {
    const other = (count) => paragraphs(count, 'clutter');
    const { text, words } = await previewOf(
      page(
        'How tides work',
        '',
        `<nav>${other(1)}</nav>
        <div class="layout has-sidebar"><div>
          <h1>How tides work</h1>${paragraphs(3)}
          <div class="shareBar">${other(1)}</div><div hidden>${other(1)}</div>
          <p><a href="/next">Read next: ten more things about the clutter of the sea</a></p>
          <script>const clutter = 1</script>${paragraphs(2)}
        </div><aside>${other(4)}</aside></div>
        <section id="comments">${other(40)}</section>`,
      ),
    );
    expect(words).toBe(100);
    expect(text.split('\n')).toHaveLength(5);
    expect(text).not.toContain('clutter');
  });

  it.each([
    [
      'split by advertising',
      `<div><div>${paragraphs(2)}</div><div class="ad"></div></div>`.repeat(5),
    ],
    [
      'in a wrapper named after its sidebar',
      `<div class="sidebar-wrap"><h1>Tides</h1>${paragraphs(10)}</div>`,
    ],
    [
      'in verse',
      `<div><p>${'The tide rises again<br>'.repeat(50)}</p></div><footer>${paragraphs(1)}</footer>`,
    ],
    ['inside a form', `<form><div>${paragraphs(10)}</div></form>`],
    [
      'made of line breaks',
      `<td>${paragraphs(10).replaceAll('<p>', '').replaceAll('</p>', '<br>')}</td>`,
    ],
    ['that React streams in', `${paragraphs(4)}<div hidden id="S:1">${paragraphs(6)}</div>`],
    [
      'followed by a longer one',
      `<article><h1>Tides</h1>${paragraphs(10)}</article><article>${paragraphs(20)}</article>`,
    ],
  ])('counts an article %s', async (_, body) => {
    expect(await wordsOf(body)).toBe(200);
  });

  it('counts two Chinese or Japanese characters as a word', async () => {
    expect(await wordsOf(`<p>${'月が海を引く'.repeat(50)}</p>`)).toBe(150);
  });

  it('comes from the declared body when scripts draw the page', async () => {
    const head = linkedData({
      '@type': 'NewsArticle',
      articleBody: 'The moon pulls the sea. '.repeat(30),
    });
    expect(await wordsOf('<div id="root"></div>', head)).toBe(150);
  });

  it('is capped, while the count covers all of it', async () => {
    const { text, words } = await previewOf(page('A long book', '', paragraphs(2000)));
    expect(words).toBe(40_000);
    expect(text.length).toBeLessThanOrEqual(60_000);
  });
});

describe('the details', () => {
  it('come from tags and linked data', async () => {
    const head = `${meta({ 'og:description': 'Two bulges.', 'og:image': '../tide.jpg?w=1&amp;h=2' })}
      <script type="application/ld+json">{broken</script>
      ${linkedData({
        '@graph': [
          { '@type': 'NewsArticle', author: { '@id': '#ann' } },
          { '@type': 'Person', '@id': '#ann', name: 'Ann Reed' },
          { '@type': 'VideoObject', duration: 'PT40S' },
        ],
      })}`;
    expect(await previewOf(page('How tides work', head, paragraphs(9)))).toMatchObject({
      sourceType: 'article',
      host: 'harbourpost.example',
      description: 'Two bulges.',
      imageUrl: 'https://www.harbourpost.example/tide.jpg?w=1&h=2',
      author: 'Ann Reed',
      durationSeconds: undefined,
      paywalled: false,
    });
  });

  it.each([
    linkedData({ '@type': 'VideoObject', duration: 'PT87M22S' }),
    meta({ 'og:video:duration': '5242' }),
    '<meta itemprop="duration" content="1:27:22">',
  ])('give the length of a page that is a recording: %s', async (head) => {
    expect((await previewOf(page('A talk about the tides', head))).durationSeconds).toBe(5242);
  });

  it.each([
    [linkedData({ '@type': 'NewsArticle', isAccessibleForFree: 'False' }), '', true],
    ['', '<div class="subscribe">Subscribe now to continue reading</div>', true],
    ['', '<p>The pool is open to members of the public, and the sauna is for members.</p>', false],
  ])('tell a paywall: %s%s', async (head, prompt, paywalled) => {
    expect(await previewOf(page('How tides work', head, paragraphs(3) + prompt))).toMatchObject({
      paywalled,
    });
  });

  it('take the author from a byline when no tag names one', async () => {
    const body = `<p class="byline">By <a href="/ann">Ann O’Reed</a> on May 8</p>${paragraphs(3)}`;
    expect(await previewOf(page('How tides work', '', body))).toMatchObject({
      author: 'Ann O’Reed',
      words: 60,
    });
  });

  it('count the structure', async () => {
    const body = `<article><h1>Tides</h1>${paragraphs(6)}<h2>Kit</h2>
      <ul><li>Boots</li><li>Bucket</li></ul><pre>tide()</pre><table><tr><td>6 m</td></tr></table>
      <img src="a.jpg"><img src="pixel.gif" width="1">
      <p>See <a href="https://survey.example/t">the survey</a>, our <a href="https://maps.harbourpost.example/">map</a>,
        this <a href="https://x.com/a/status/1">post</a> and then buy <a href="https://amzn.to/b">boots</a> for it.</p>
      </article><div class="ad-slot"><div class="ad"></div></div><div id="dfp-2"></div>
      <video autoplay></video><div id="taboola-below"></div>`;
    const { structure } = await previewOf(page('Tides', linkedData({ '@type': 'HowTo' }), body));
    expect(structure).toEqual({
      paragraphs: 7,
      headings: 1,
      listItems: 2,
      codeBlocks: 1,
      tables: 1,
      images: 1,
      references: 1,
      shopLinks: 1,
      adSlots: 2,
      autoplay: true,
      endlessFeed: true,
      gallery: false,
      declaredTypes: ['HowTo'],
    });
  });
});

it("takes an episode's length from the time that it requires", async () => {
  const episode = linkedData({ '@type': 'PodcastEpisode', timeRequired: 'PT45M' });
  expect((await previewOf(page('Episode 4: how tides work', episode))).durationSeconds).toBe(2700);
});
