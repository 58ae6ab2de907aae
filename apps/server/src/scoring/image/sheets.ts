import sharp from 'sharp';
import { edit, type Pixels } from './decode';

/** A copy of an image with some of its text turned dark on white, which is what OCR reads well. */
export interface Sheet {
  png: Buffer;
  width: number;
  height: number;
}

export interface Sheets {
  pictorial: boolean;
  /** Text of ordinary size, in any colour on any calm ground. */
  print: Sheet;
  /** Display lettering laid over a picture, one sheet for each likely colour. */
  lettering: Sheet[];
}

const MIN_PRINT_EDGE = 1000;
/** At this size display lettering is as small as OCR likes it, and a pass over the pixels is brief. */
const LETTERING_EDGE = 640;
const MAX_INKS = 4;
const SAME_INK_WITHIN = 56;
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
  for (const ink of inksOf(reduced)) lettering.push(await inkSheet(reduced, ink));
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

/** Colours are packed as 0xRRGGBB. */
function colourAt(data: Buffer, pixel: number): number {
  const at = pixel * 3;
  return ((data[at] ?? 0) << 16) | ((data[at + 1] ?? 0) << 8) | (data[at + 2] ?? 0);
}

/** The largest difference in any one channel. */
function distance(a: number, b: number): number {
  return Math.max(
    Math.abs((a >> 16) - (b >> 16)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs((a & 255) - (b & 255)),
  );
}

/** Among every third pixel, the colours that `pick` names with their shares, commonest first. */
function tally({ width, height }: Pixels, pick: (pixel: number) => number | null) {
  const shares = new Map<number, number>();
  for (let pixel = 0; pixel < width * height; pixel += 3) {
    const colour = pick(pixel);
    if (colour !== null) shares.set(colour, (shares.get(colour) ?? 0) + 3 / (width * height));
  }
  return Array.from(shares, ([colour, share]) => ({ colour, share }))
    .filter(({ share }) => share > 0.0005)
    .sort((a, b) => b.share - a.share);
}

function flatShare(pixels: Pixels): number {
  const flatColour = (pixel: number) => {
    const colour = colourAt(pixels.data, pixel);
    return distance(colour, colourAt(pixels.data, pixel + 2)) <= 1 ? colour & 0xfcfcfc : null;
  };
  return tally(pixels, flatColour)
    .filter(({ share }) => share > 0.02)
    .reduce((sum, { share }) => sum + share, 0);
}

/** Lettering is a solid colour that begins at a hard edge, which little in a photograph does. */
function inksOf(pixels: Pixels): number[] {
  const { data } = pixels;
  const candidates = tally(pixels, (pixel) => {
    const colour = colourAt(data, pixel);
    const isSolid = distance(colour, colourAt(data, pixel + 1)) < 16;
    const followsEdge = distance(colour, colourAt(data, pixel - 3)) > 110;
    return isSolid && followsEdge ? (colour & 0xf0f0f0) | 0x080808 : null;
  });

  const inks: number[] = [];
  for (const { colour } of candidates) {
    if (inks.every((ink) => distance(ink, colour) > SAME_INK_WITHIN)) inks.push(colour);
  }
  return inks.slice(0, MAX_INKS);
}

function inkSheet({ data, width, height }: Pixels, ink: number): Promise<Sheet> {
  const mask = Buffer.alloc(width * height, 255);
  for (let pixel = 0; pixel < mask.length; pixel++) {
    if (distance(ink, colourAt(data, pixel)) <= SAME_INK_WITHIN) mask[pixel] = 0;
  }
  return toSheet(mask, width, height);
}
