import { describe, expect, it } from 'vitest';
import { file, meta, oEmbed, page, paragraphs, reply, withReader } from './support';

const { serve, read, previewOf } = withReader();

const WATCH = 'https://www.youtube.com/watch?v=tide0000001';
const OEMBED = 'https://www.youtube.com/oembed';
const STOCK = meta({ description: 'Enjoy the videos and music you love.' });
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
