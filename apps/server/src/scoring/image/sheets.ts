import sharp from 'sharp';
import { flatShare, inksOf, maskOf } from './colours';
import { edit, type Pixels } from './decode';

/** A copy of an image with some of its text turned dark on white, which is what OCR reads well. */
export interface Sheet {
  png: Buffer;
  width: number;
  height: number;
}

interface Sheets {
  pictorial: boolean;
  /** Text of ordinary size, in any colour on any calm ground. */
  print: Sheet;
  /** Display lettering laid over a picture, one sheet for each likely colour. */
  lettering: Sheet[];
}

const MIN_PRINT_EDGE = 1000;
/** At this size display lettering is as small as OCR likes it, and a pass over the pixels is brief. */
const LETTERING_EDGE = 640;
const PICTORIAL_BELOW_FLAT_SHARE = 0.45;
/** The ground is the median of 13 by 13 samples, 6 pixels apart: wider than any stroke of print. */
const GROUND_WINDOW = 13;
const GROUND_STEP = 6;
const SAMPLED_ROW = 5;
/** Counted on the sampled rows. It comes to some 150 to 250 words. */
const MAX_STROKES = 4000;

export async function sheetsOf(pixels: Pixels): Promise<Sheets> {
  const isSmall = Math.max(pixels.width, pixels.height) < MIN_PRINT_EDGE;
  const reduced = await resized(pixels, LETTERING_EDGE);
  const lettering: Sheet[] = [];
  for (const ink of inksOf(reduced)) {
    lettering.push(await toSheet(maskOf(reduced, ink), reduced.width, reduced.height));
  }
  return {
    pictorial: flatShare(reduced) < PICTORIAL_BELOW_FLAT_SHARE,
    print: await printSheet(isSmall ? await resized(pixels, MIN_PRINT_EDGE) : pixels),
    lettering,
  };
}

async function resized(pixels: Pixels, longEdge: number): Promise<Pixels> {
  const { data, info } = await edit(pixels)
    .resize(longEdge, longEdge, { fit: 'inside', kernel: 'linear' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Darkens each pixel by how far it differs from the median colour around it. */
async function printSheet(pixels: Pixels): Promise<Sheet> {
  const { width, height } = pixels;
  const coarse = { width: Math.ceil(width / GROUND_STEP), height: Math.ceil(height / GROUND_STEP) };
  const ground = await edit(pixels)
    .resize({ ...coarse, fit: 'fill', kernel: 'nearest' })
    .median(Math.min(GROUND_WINDOW, coarse.width, coarse.height))
    .toBuffer();
  const difference = await edit({ ...coarse, data: ground })
    .resize({ width, height, fit: 'fill', kernel: 'nearest' })
    .composite([{ input: pixels.data, raw: { width, height, channels: 3 }, blend: 'difference' }])
    .removeAlpha()
    .toBuffer();
  const grey = await edit({ width, height, data: difference })
    .greyscale()
    .linear(-2, 280)
    .toBuffer();
  return toSheet(grey, width, height);
}

/** OCR takes time by the stroke, so a dense page is read only as far as is needed to judge it. */
function rowsWorthReading(grey: Buffer, width: number, height: number): number {
  const isDark = (at: number) => (grey[at] ?? 0) < 128;
  let strokes = 0;
  for (let row = 0; row < height; row += SAMPLED_ROW) {
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      if (isDark(at) && !isDark(at - 1)) strokes++;
    }
    if (strokes > MAX_STROKES) return row + 1;
  }
  return height;
}

async function toSheet(grey: Buffer, width: number, height: number): Promise<Sheet> {
  const png = await sharp(grey, { raw: { width, height, channels: 1 } })
    .extract({ left: 0, top: 0, width, height: rowsWorthReading(grey, width, height) })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
  return { png, width, height };
}
