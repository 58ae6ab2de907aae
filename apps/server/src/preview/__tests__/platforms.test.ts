import { describe, expect, it } from 'vitest';
import { file, meta, page, paragraphs, reply, withReader } from './support';

const { serve, read, previewOf } = withReader();

const WATCH = 'https://www.youtube.com/watch?v=tide0000001';
const OEMBED = 'https://www.youtube.com/oembed';
const STOCK = meta({ description: 'Enjoy the videos and music you love.' });
const oEmbed = (fields) => file('application/json', JSON.stringify({ type: 'rich', ...fields }));
const script = (data) => `<script>var data = ${JSON.stringify(data)};</script>`;
const player = (details) =>
  page(
    'Tides - YouTube',
    '',
    script({ videoDetails: { videoId: 'a', title: 'Tides', ...details } }),
  );

describe('a video', () => {
  it('joins the page and the oEmbed answer, asked for side by side', async () => {
    let release;
    const asked = new Promise((resolve) => (release = resolve));
    serve(OEMBED, (...exchange) => {
      release(exchange[0].url);
      oEmbed({
        title: 'Tides',
        author_name: 'Sea School',
        thumbnail_url: 'https://i.example/t.jpg',
      })(...exchange);
    });
    const slowPage = file(
      'text/html',
      player({ lengthSeconds: '767', shortDescription: 'Why "two"\na day' }),
    );

    expect(
      await previewOf((...exchange) => asked.then(() => slowPage(...exchange)), WATCH),
    ).toEqual({
      sourceType: 'video',
      host: 'youtube.com',
      title: 'Tides',
      author: 'Sea School',
      description: 'Why "two" a day',
      imageUrl: 'https://i.example/t.jpg',
      durationSeconds: 767,
    });
    expect(await asked).toContain(encodeURIComponent(WATCH));
  });

  it("has no description when its tags hold only the platform's slogan", async () => {
    const slogan = meta({ description: 'Profitez des vidéos et de la musique que vous aimez.' });
    const preview = await previewOf(player({ shortDescription: '' }) + slogan, WATCH);
    expect(preview).toMatchObject({ title: 'Tides', description: undefined });
  });

  it('has no length while it is live', async () => {
    const preview = await previewOf(player({ lengthSeconds: '0', isLive: true }), WATCH);
    expect(preview).toMatchObject({ live: true, durationSeconds: undefined });
  });

  it.each([
    ['a stock page', page('- YouTube', STOCK)],
    ['a refusal', reply(429)],
    ['silence', () => undefined],
  ])('is read from oEmbed alone when its page answers with %s', async (_, answer) => {
    serve(OEMBED, oEmbed({ title: 'Tides' }));
    expect(await previewOf(answer, WATCH)).toEqual({
      sourceType: 'video',
      host: 'youtube.com',
      title: 'Tides',
    });
  });

  it('is found behind a shortener and a consent wall', async () => {
    const consent = `https://consent.youtube.com/m?continue=${encodeURIComponent(WATCH)}`;
    serve(consent, page('Innan du fortsätter till YouTube', '', paragraphs(30)));
    const link = serve('https://short.example/a', reply(301, { location: consent }));
    await expect(read(link)).rejects.toThrow('consent screen');

    serve(OEMBED, oEmbed({ title: 'Tides' }));
    expect((await read(link)).preview).toMatchObject({ host: 'youtube.com', title: 'Tides' });
  });

  it('is read from the text around a player that was withheld', async () => {
    const data = script({
      videoPrimaryInfoRenderer: {
        title: { runs: [{ text: 'Tides ' }, { text: '#sea' }] },
        viewCount: { text: '9 views' },
      },
    });
    const preview = await previewOf(page('- YouTube', STOCK, data), WATCH);
    expect(preview).toMatchObject({ title: 'Tides #sea', description: undefined });
  });

  it('stays a short when it redirects to its watch page', async () => {
    serve(WATCH, player({ lengthSeconds: '31' }));
    const preview = await previewOf(
      reply(303, { location: WATCH }),
      'https://youtube.com/shorts/tide0000001',
    );
    expect(preview).toMatchObject({ sourceType: 'short', durationSeconds: 31 });
  });

  it.each([
    ['ERROR', "doesn't exist"],
    ['LOGIN_REQUIRED', 'sign in'],
  ])('names the cause when the player says %s', async (status, cause) => {
    const answer = page('- YouTube', STOCK, script({ playabilityStatus: { status } }));
    await expect(previewOf(answer, WATCH)).rejects.toThrow(cause);
  });

  it('takes its length from oEmbed, and is missing when that has no title', async () => {
    serve('https://vimeo.com/api/oembed.json', oEmbed({ title: 'Dawn', duration: 95 }));
    expect(await previewOf(reply(403), 'https://vimeo.com/1')).toMatchObject({
      durationSeconds: 95,
    });

    serve('https://vimeo.com/api/oembed.json', oEmbed({ html: '<iframe></iframe>' }));
    await expect(read('https://vimeo.com/2')).rejects.toMatchObject({ code: 'page_missing' });
  });

  it.each([
    ['https://www.twitch.tv/videos/1', 'Rock pools - ann on Twitch'],
    ['https://www.dailymotion.com/video/x1', 'Rock pools - Vidéo Dailymotion'],
  ])("loses the platform's name at %s", async (url, title) => {
    expect((await previewOf(page('', meta({ 'og:title': title })), url)).title).toBe('Rock pools');
  });
});

describe('a post', () => {
  const POST = 'Low tide: "bring boots"';

  it.each([
    ['x.com/ann/status/1', 'Ann Reed (@ann) on X', POST],
    ['x.com/ann/status/1', `Ann Reed on X: "${POST} https://t.co/a1" / X`, ''],
    ['twitter.com/ann/status/1', 'Ann Reed on Twitter', `“${POST}”`],
    [
      'instagram.com/p/a/',
      `Ann Reed auf Instagram: "${POST}"`,
      '12 likes, 3 comments - ann on May 8, 2026',
    ],
    [
      'instagram.com/reel/a/',
      'Ann Reed on Instagram',
      `5K likes, 64 comments - ann on May 8, 2026: "${POST}". `,
    ],
    ['facebook.com/ann/posts/1', 'Ann Reed', POST],
    ['facebook.com/share/p/a1B/', 'Ann Reed', POST],
    ['facebook.com/ann/photos/a.1/2/', 'Ann Reed', POST],
    ['facebook.com/reel/1', `1.2M views · 30K reactions | ${POST} | By Ann Reed | Facebook`, POST],
    ['threads.com/@ann/post/a', 'Ann Reed (@ann) on Threads', POST],
    [
      'bsky.app/profile/ann.example/post/a',
      'Ann Reed (@ann.example)',
      `${POST}\n\n[contains quote post or other embedded content]`,
    ],
    [
      'linkedin.com/posts/ann_a-activity-1234567890-b',
      `${POST} | Ann Reed | 12 comments`,
      `${POST} | 12 comments on LinkedIn`,
    ],
    ['mastodon.social/@ann/1', 'Ann Reed (@ann@mastodon.social)', `Attached: 1 image\n\n${POST}`],
    [
      'tiktok.com/@ann/video/1',
      'Ann Reed on TikTok',
      `12K Likes, 30 Comments. TikTok video from Ann Reed (@ann): “${POST}”. original sound.`,
    ],
  ])('at %s is shown by its text, not by %j', async (address, title, description) => {
    const answer = page('', meta({ 'og:title': title, 'og:description': description }));
    expect(await previewOf(answer, `https://${address}`)).toMatchObject({
      sourceType: 'social',
      title: POST,
      author: 'Ann Reed',
      description: undefined,
    });
  });

  it.each([
    'Just a moment...',
    'It got 10 likes and 2 comments. Why?',
    'A friend on Bluesky said: "hello"',
  ])('may say %j', async (text) => {
    const answer = page('', meta({ 'og:title': 'Ann (@ann.example)', 'og:description': text }));
    expect((await previewOf(answer, 'https://bsky.app/profile/a/post/b')).title).toBe(text);
  });

  it('is shown by its text on a Mastodon host that is not listed', async () => {
    const answer = page(
      '',
      meta({ 'og:title': 'Ann (@ann@birds.example)', 'og:description': POST }),
    );
    expect(await previewOf(answer, 'https://birds.example/@ann/1')).toMatchObject({
      title: POST,
      author: 'Ann',
    });
  });

  it.each([
    ['instagram.com/accounts/login/?next=/p/a/', 'Kirjaudu • Instagram', 'Tervetuloa takaisin.'],
    [
      'linkedin.com/authwall?sessionRedirect=%2Fposts%2Fa-activity-1234567890-b',
      'Gå med',
      'En miljard medlemmar',
    ],
    [
      'linkedin.com/signup/cold-join?session_redirect=%2Furn%3Ali%3Aactivity%3A1234567890',
      'Gå med',
      'En miljard medlemmar',
    ],
    [
      'linkedin.com/posts/a-activity-1234567890-b',
      'LinkedIn Login, Sign in | LinkedIn',
      'Keep in touch.',
    ],
    ['facebook.com/ann/posts/1', 'Bei Facebook anmelden', 'Melde dich an.'],
    [
      'bsky.app/profile/a/post/b',
      'Ann (@ann.example)',
      'This post requires authentication to view.',
    ],
  ])('has no preview behind the sign-in page at %s', async (address, title, description) => {
    const answer = page('', meta({ 'og:title': title, 'og:description': description }));
    await expect(previewOf(answer, `https://${address}`)).rejects.toMatchObject({
      code: 'no_preview',
    });
  });

  it('keeps the whole of a long text in the description', async () => {
    const text = 'Tide after tide. '.repeat(40).trim();
    const answer = page('', meta({ 'og:title': 'Ann', 'og:description': text }));
    const { title, description } = await previewOf(answer, 'https://facebook.com/ann/posts/1');
    expect(title.length).toBeLessThanOrEqual(300);
    expect(description).toBe(text);
  });

  it('is read from embed code when its page is a shell', async () => {
    const html =
      '<blockquote><p>Low tide<br>at <a href="#">#dawn</a> <a>pic.twitter.com/a1</a></p>&mdash; Ann <a>May 8</a></blockquote>';
    serve('https://publish.twitter.com/oembed', oEmbed({ html }));
    expect((await previewOf(page('x.com'), 'https://x.com/ann/status/1')).title).toBe(
      'Low tide at #dawn',
    );
  });

  it('is asked about by the address that a share link leads to', async () => {
    const post = serve('https://www.tiktok.com/@ann/video/1', page('TikTok - Make Your Day'));
    serve(
      `https://www.tiktok.com/oembed?format=json&url=${encodeURIComponent(post)}`,
      oEmbed({ title: POST }),
    );
    expect(
      (await previewOf(reply(301, { location: post }), 'https://vm.tiktok.com/a/')).title,
    ).toBe(POST);
  });

  it('keeps its headline and body on Reddit, and not the replies', async () => {
    const body = `<shreddit-post><h1>Why two tides?</h1><div slot="text-body">${paragraphs(2)}</div></shreddit-post>
      <shreddit-comment>${paragraphs(30)}</shreddit-comment>`;
    const preview = await previewOf(
      page('Reddit - Dive into anything', '', body),
      'https://www.reddit.com/r/sea/comments/a/why/',
    );
    expect(preview).toMatchObject({ title: 'Why two tides?', words: 40 });
  });

  it.each([
    [
      'a shell',
      page('Instagram', meta({ 'og:title': 'Instagram', 'og:description': 'Create an account.' })),
    ],
    [
      'a login page',
      page('', meta({ 'og:title': 'Login • Instagram', 'og:description': 'Welcome back.' })),
    ],
    [
      'a translated login page',
      page('Logga in • Instagram', meta({ description: 'Välkommen tillbaka.' })),
    ],
    ['403', reply(403)],
    ['404', reply(404)],
  ])('has no preview when the answer is %s', async (_, answer) => {
    await expect(previewOf(answer, 'https://www.instagram.com/p/a/')).rejects.toMatchObject({
      code: 'no_preview',
      message: "This post isn't public or has no preview.",
    });
  });
});

it("reads an article on a platform's host in full", async () => {
  const answer = page('How tides work', meta({ 'og:type': 'article' }), paragraphs(25));
  expect(await previewOf(answer, 'https://www.linkedin.com/pulse/tides')).toMatchObject({
    title: 'How tides work',
    words: 500,
  });
});
