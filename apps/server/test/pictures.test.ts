import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_IMAGE_BYTES } from '@forelook/contract';
import { describe, expect, it, vi } from 'vitest';
import { imageForm } from './support/client';
import { DAY } from './support/clock';
import { createGate, page } from './support/stand-ins';
import { useServer } from './support/use-server';

const server = useServer();
const JPEG = Buffer.from('\xff\xd8\xff\xe0 quokka', 'latin1');
const PNG = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

describe('an image check', () => {
  it('is scored and charged once, under a fixed title, and nothing of the file is kept', async () => {
    const user = await server.signIn({ plus: true });
    const scoreImage = vi.spyOn(server.services.scorer, 'scoreImage');
    const send = () => user.post('/checks/image?id=shot', imageForm(JPEG, 'quokka.jpg'));

    const { body } = await send();
    expect(body).toMatchObject({
      id: 'shot',
      status: 'scored',
      inputKind: 'image',
      sourceType: 'image',
      basis: 'image',
      title: 'Private image',
      url: null,
      gist: null,
      thumbnailUrl: null,
    });
    expect((await send()).body).toEqual(body);
    const withId = imageForm(JPEG);
    withId.append('id', 'shot');
    expect((await user.post('/checks/image', withId)).body).toEqual(body);
    expect(scoreImage).toHaveBeenCalledExactlyOnceWith(JPEG, expect.any(AbortSignal));
    expect(await user.used()).toBe(1);
    expect((await server.database.dump()) + server.logs.join()).not.toMatch(/quokka|71756f6b6b61/);
  });

  it('is never a repeat, and has no Open', async () => {
    const user = await server.signIn({ plus: true });
    await user.post('/checks/image', imageForm(PNG));
    const { body } = await user.post('/checks/image', imageForm(PNG));

    expect(await user.used()).toBe(2);
    expect((await user.patch(`/checks/${body.id}`, { decision: 'opened' })).status).toBe(400);
    expect((await user.patch(`/checks/${body.id}`, { decision: 'skipped' })).status).toBe(200);
  });

  it('refuses a free user before the upload has arrived', async () => {
    const { token } = await server.signIn();
    const upload = request(`${server.url}/checks/image`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 5_000_000,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(403);
  });

  const ofSize = (bytes) => imageForm(Buffer.concat([JPEG], bytes));
  it.each([
    ['exactly 10 MB', () => ofSize(MAX_IMAGE_BYTES), 'scored'],
    ['a file under another field name', () => imageForm(JPEG, 'a.jpg', 'file'), 'scored'],
    ['a byte more', () => ofSize(MAX_IMAGE_BYTES + 1), 'image_too_large'],
    ['a GIF named as a JPEG', () => imageForm(Buffer.from('GIF89a')), 'image_type'],
    ['an empty file', () => imageForm(Buffer.alloc(0)), 'image_type'],
    ['a form without a file', () => new FormData(), 'invalid_request'],
    ['JSON', () => ({ image: 'abc' }), 'invalid_request'],
  ])('answers %s clearly', async (_, form, outcome) => {
    const user = await server.signIn({ plus: true });
    const { body } = await user.post('/checks/image', form());
    expect(body.code ?? body.status).toBe(outcome);
  });

  it('says how to send an image that came as a raw body', async () => {
    const user = await server.signIn({ plus: true });
    const raw = { body: JPEG, headers: { 'content-type': 'image/jpeg' } };
    expect((await user.post('/checks/image', '', raw)).body.message).toContain(
      'multipart/form-data',
    );
  });
});

describe('a direct link to a picture', () => {
  it('is scored as an image, but stays a link check', async () => {
    const user = await server.signIn({ plus: true });
    vi.spyOn(server.services, 'reader').mockResolvedValue({
      kind: 'picture',
      host: 'cdn.example.com',
      bytes: JPEG,
    });

    const check = await user.check('https://example.com/a.jpg');
    expect(check).toMatchObject({
      inputKind: 'url',
      url: 'https://example.com/a.jpg',
      sourceType: 'image',
      title: 'Picture from cdn.example.com',
    });
    expect((await user.patch(`/checks/${check.id}`, { decision: 'opened' })).status).toBe(200);
  });

  it.each([true, false])('is downloaded only with Plus (%s)', async (plus) => {
    const reader = vi.spyOn(server.services, 'reader');
    await (await server.signIn({ plus })).check();
    expect(reader.mock.lastCall[1].pictures).toBe(plus);
  });
});

describe("a page's thumbnail", () => {
  async function checkWith(thumbnailer) {
    const user = await server.signIn();
    vi.spyOn(server.services, 'reader').mockResolvedValue(
      page({ imageUrl: 'https://cdn.example.com/t.jpg' }),
    );
    const copy = vi.spyOn(server.services, 'thumbnailer').mockImplementation(thumbnailer);
    return { user, copy, ...(await user.check()) };
  }

  it('does not delay the verdict, is waited for, and is fetched once', async () => {
    const gate = createGate();
    const { user, copy, id, url, thumbnailUrl } = await checkWith(() =>
      gate.pass().then(() => Buffer.from('webp')),
    );
    expect(thumbnailUrl).toBe(`/checks/${id}/thumbnail`);
    setTimeout(gate.open, 200);

    const answer = await user.get(thumbnailUrl);
    expect([answer.text, answer.headers.get('content-type')]).toEqual(['webp', 'image/webp']);
    await user.check(url);
    expect(copy).toHaveBeenCalledOnce();
  });

  it('is not found when no copy could be made', async () => {
    const { user, thumbnailUrl } = await checkWith(async () => null);
    const answer = await user.get(thumbnailUrl);
    expect([answer.body.code, answer.headers.get('cache-control')]).toEqual([
      'not_found',
      'no-store',
    ]);
  });

  it('is hidden with its check, and goes with it', async () => {
    const { user, id, thumbnailUrl } = await checkWith(async () => Buffer.from('webp'));
    expect((await user.get(thumbnailUrl)).status).toBe(200);
    server.clock.advance(31 * DAY);
    expect((await user.get(thumbnailUrl)).status).toBe(404);

    await user.delete(`/checks/${id}`);
    expect(await server.database.dump()).not.toContain(`thumbnails (${id}`);
  });
});
