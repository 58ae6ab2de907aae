import { CheckFailure, IMAGE_LONG_EDGE } from '@forelook/contract';
import sharp, { type Sharp } from 'sharp';
import { MAX_MEGAPIXELS, withPicture } from '../../preview/net/picture';

/** Red, green and blue, a byte each, row by row. */
export interface Pixels {
  data: Buffer;
  width: number;
  height: number;
}

/** A limit on area, not on an edge, keeps the words of a tall infographic legible. */
const MAX_AREA = IMAGE_LONG_EDGE ** 2;
const MAX_EDGE = 8000;
/** Behind a transparent image. Both black and white text show on it. */
const BACKDROP = '#a0a0a0';

const DAMAGED = "That image is damaged, or in a format that Forelook can't read.";
const TOO_MANY_PIXELS = `That image is too large to check. The limit is ${MAX_MEGAPIXELS.other} megapixels, or ${MAX_MEGAPIXELS.jpeg} for a JPEG.`;

export async function decode(image: Buffer, signal: AbortSignal): Promise<Pixels> {
  try {
    const { data, info } = await withPicture(image, signal, async (picture) => {
      const { width, height } = (await picture.metadata()).autoOrient;
      const scale = Math.min(
        1,
        Math.sqrt(MAX_AREA / (width * height)),
        MAX_EDGE / Math.max(width, height),
      );
      return picture
        .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
        .flatten({ background: BACKDROP })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    signal.throwIfAborted();
    const tooLarge = error instanceof Error && error.message.includes('pixel limit');
    throw new CheckFailure('unsupported_file', tooLarge ? TOO_MANY_PIXELS : DAMAGED);
  }
}

export function edit({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** The one format that every model server takes, with none of the original's metadata. */
export async function toJpeg(image: Buffer, signal: AbortSignal): Promise<Buffer> {
  return edit(await decode(image, signal))
    .resize(IMAGE_LONG_EDGE, IMAGE_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
