import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

/** A JPEG can be shrunk as it is decoded, so it takes less memory a pixel than the others. */
export const MAX_MEGAPIXELS = { jpeg: 25, other: 13 };

const SIGNATURES = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['avif', /^\0{3}.ftyp(?:.{4})*avi[fs]/s],
] as const;

type PictureFormat = (typeof SIGNATURES)[number][0];

/** Goes by the first bytes, whatever a header or a file name claims. */
export function pictureFormatOf(bytes: Buffer): PictureFormat | undefined {
  const start = bytes.toString('latin1', 0, 32);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}

// No picture is worked on twice, and a private one must not linger in a cache.
sharp.cache(false);
// A picture at the pixel limit can take 100 MB while it is decoded.
const inTurn = pLimit(1);

/**
 * The one way in for pictures from outside. Other formats, SVG among them, never reach a decoder.
 * `work` gets the first frame, upright.
 */
export async function withPicture<T>(
  bytes: Buffer,
  signal: AbortSignal,
  work: (picture: Sharp) => Promise<T>,
): Promise<T> {
  const format = pictureFormatOf(bytes);
  if (!format) throw new Error('Not a picture in a known format');
  const limitInputPixels = MAX_MEGAPIXELS[format === 'jpeg' ? format : 'other'] * 1e6;
  return inTurn(() => {
    signal.throwIfAborted();
    const picture = sharp(bytes, { limitInputPixels, autoOrient: true, failOn: 'error' });
    return work(picture.timeout({ seconds: 5 }));
  });
}
