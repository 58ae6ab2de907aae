import type { Pixels } from './decode';

const MAX_INKS = 4;
/** Wide enough for the fringes that JPEG leaves around a letter. */
const SAME_INK_WITHIN = 48;
const PURE_INK_WITHIN = 22;
const SPECK_PIXELS = 12;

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

/** The share of the image that a few even colours fill. */
export function flatShare(pixels: Pixels): number {
  const flatColour = (pixel: number) => {
    const colour = colourAt(pixels.data, pixel);
    return distance(colour, colourAt(pixels.data, pixel + 2)) <= 1 ? colour & 0xfcfcfc : null;
  };
  return tally(pixels, flatColour)
    .filter(({ share }) => share > 0.02)
    .reduce((sum, { share }) => sum + share, 0);
}

/** Lettering is a solid colour that begins at a hard edge, which little in a photograph does. */
export function inksOf(pixels: Pixels): number[] {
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

/** Black where a patch is mostly pure `ink`. In a photograph, patches only come near a colour. */
export function maskOf({ data, width, height }: Pixels, ink: number): Buffer {
  const mask = Buffer.alloc(width * height, 255);
  const seen = new Uint8Array(mask.length);
  const patch = new Int32Array(mask.length);
  let size = 0;
  let pure = 0;

  function join(pixel: number): void {
    if (pixel < 0 || pixel >= seen.length || seen[pixel]) return;
    seen[pixel] = 1;
    const off = distance(ink, colourAt(data, pixel));
    if (off <= SAME_INK_WITHIN) patch[size++] = pixel;
    if (off <= PURE_INK_WITHIN) pure++;
  }

  for (let start = 0; start < mask.length; start++) {
    size = pure = 0;
    join(start);
    for (let at = 0; at < size; at++) {
      const pixel = patch[at] ?? 0;
      join(pixel - 1);
      join(pixel + 1);
      join(pixel - width);
      join(pixel + width);
    }
    if (size <= SPECK_PIXELS || pure < size * 0.6) continue;
    for (const pixel of patch.subarray(0, size)) mask[pixel] = 0;
  }
  return mask;
}
