import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { reply, startLoopbackWeb } from '../../../../test/support/loopback-web';
import { createFetcher } from '../create-fetcher';
import { createThumbnailer } from '../thumbnailer';

const web = await startLoopbackWeb();
const fetcher = createFetcher(web.network);
afterAll(() => Promise.all([fetcher.close(), web.close()]));

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function thumbnailOf(bytes, status = 200) {
  const page = reply(status, { 'content-type': 'image/png' }, bytes);
  const url = web.serve('https://images.example.com/lead', page);
  return createThumbnailer(fetcher)(url, new AbortController().signal);
}

it.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('makes a small WebP from %s', async (format) => {
  const thumbnail = await thumbnailOf(await picture(1280, 320).toFormat(format).toBuffer());
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: 'webp',
    width: 640,
    height: 160,
  });
});

it('turns a photo upright, drops its metadata and never enlarges it', async () => {
  const sideways = await picture(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, exif } = await sharp(await thumbnailOf(sideways)).metadata();
  expect([width, height, exif]).toEqual([100, 200, undefined]);
});

const small = await picture(64, 64).png().toBuffer();

it.each([
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['TIFF', () => picture(64, 64).tiff().toBuffer()],
  ['a damaged file', () => small.subarray(0, 40)],
  ['too many bytes', () => Buffer.concat([small, Buffer.alloc(9 * 1024 * 1024)])],
  ['too many pixels', () => picture(6000, 5000).jpeg().toBuffer()],
])('makes none from %s', async (_kind, bytes) => {
  expect(await thumbnailOf(await bytes())).toBeNull();
});

it("makes none from a site's picture for a missing file", async () => {
  expect(await thumbnailOf(small, 404)).toBeNull();
});
