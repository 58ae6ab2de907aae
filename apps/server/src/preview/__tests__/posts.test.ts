import { describe, expect, it } from 'vitest';
import { meta, oEmbed, page, paragraphs, reply, withReader } from './support';

const { serve, previewOf } = withReader();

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
