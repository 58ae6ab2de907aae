import { randomUUID } from 'node:crypto';
import { CHECK_FAILURES, scoreOf } from '@forelook/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { onBothServers, refused } from './servers';

async function picture(format) {
  const create = { width: 8, height: 8, channels: 3, background: 'orange' };
  const bytes = await sharp({ create }).toFormat(format).toBuffer();
  return { mimeType: `image/${format}`, base64: bytes.toString('base64') };
}

onBothServers((server) => {
  const used = async (api) => (await api.usage()).count;

  test('a check is scored by the formula, and its id is charged once', async () => {
    const { api, profile } = await server.signIn();
    const request = { id: randomUUID(), url: server.link({ title: 'Tides' }), recheck: true };
    const { repeat, ...check } = await api.checkLink(request);

    expect(check).toMatchObject({
      id: request.id,
      userId: profile.id,
      url: request.url,
      host: 'news.example.com',
      sourceType: 'article',
      title: 'Tides',
      status: 'scored',
      score: scoreOf(check),
      decision: 'none',
    });
    expect(repeat).toBe(false);
    expect(await api.checkLink(request)).toEqual({ ...check, repeat });
    expect(await api.check(check.id)).toEqual(check);
    expect(await api.cancelCheck(check.id)).toEqual(check);
    expect(await used(api)).toBe(1);
  });

  test.each([
    ['nothing to see', 'no_link'],
    ['ftp://example.com/file', 'invalid_url'],
    ['http://192.168.1.1/', 'not_public'],
  ])('"%s" is refused as %s', async (url, code) => {
    const { api } = await server.signIn();
    await refused(api.checkLink({ url }), 400, code);
  });

  test('failed and cancelled checks are free, and stay out of the history', async () => {
    const { api } = await server.signIn();
    const failed = await api.checkLink({ url: server.link({ fail: 'no_preview' }) });
    expect(failed).toMatchObject({
      status: 'failed',
      score: null,
      errorCode: 'no_preview',
      errorMessage: CHECK_FAILURES.no_preview,
    });
    await refused(api.decide(failed.id, { decision: 'saved' }), 400, 'invalid_request');

    const id = randomUUID();
    await refused(api.check(id), 404, 'not_found');
    expect((await api.cancelCheck(id)).status).toBe('cancelled');
    const late = await api.checkLink({ id, url: server.link({ title: 'Late' }) });
    expect(late.status).toBe('cancelled');

    expect(await used(api)).toBe(0);
    expect([(await api.history({})).items, (await api.sync()).items]).toEqual([[], []]);
  });

  test('at the limit a repeat is still shown, and deleting gives nothing back', async () => {
    const { api, check } = await server.signIn();
    const { id, url } = await check();
    for (let more = 0; more < 4; more++) await check();

    await refused(check(), 429, 'quota_exceeded');
    await refused(api.checkLink({ url, recheck: true }), 429, 'quota_exceeded');
    expect(await api.checkLink({ url: `${url}&utm_source=x` })).toMatchObject({ id, repeat: true });

    await api.deleteHistory();
    await refused(api.checkLink({ url }), 429, 'quota_exceeded');
    await refused(api.cancelCheck(id), 404, 'not_found');
  });

  test('an image needs Plus, is a JPEG or PNG, and cannot be opened', async () => {
    const { api, profile } = await server.signIn();
    const upload = async (format, id = randomUUID()) => api.checkImage(id, await picture(format));
    await refused(upload('jpeg'), 403, 'plus_required');

    await server.setPlusDays(profile, 30);
    await refused(upload('gif'), 415, 'image_type');
    for (const format of ['jpeg', 'png']) {
      const id = randomUUID();
      expect(await upload(format, id)).toMatchObject({
        id,
        status: 'scored',
        inputKind: 'image',
        title: 'Private image',
        url: null,
        thumbnailUrl: null,
      });
      await refused(api.decide(id, { decision: 'opened' }), 400, 'invalid_request');
    }
  });

  test("another user's check is not found", async () => {
    const { id } = await (await server.signIn()).check();
    const { api } = await server.signIn();
    await refused(api.check(id), 404, 'not_found');
    await refused(api.cancelCheck(id), 404, 'not_found');
    await refused(api.decide(id, { decision: 'saved' }), 404, 'not_found');
    await refused(api.reflect(id, { feeling: 'regret', rating: 1 }), 404, 'not_found');
    await refused(api.deleteCheck(id), 404, 'not_found');
  });
});
