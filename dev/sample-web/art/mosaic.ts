import { createHash } from 'node:crypto';
import { box, disc, ring, shape, turned, type Drawing } from './shapes';

const PALETTES = [
  ['#264653', '#2a9d8f', '#e9c46a', '#e76f51'],
  ['#1d3557', '#457b9d', '#f1faee', '#e63946'],
  ['#3d405b', '#81b29a', '#f2cc8f', '#e07a5f'],
  ['#283618', '#7f9146', '#fefae0', '#dda15e'],
  ['#2d1e4f', '#8367c7', '#ffd6e0', '#ff8552'],
  ['#003049', '#d62828', '#fcbf49', '#eae2b7'],
  ['#05668d', '#02c39a', '#f0f3bd', '#f78764'],
  ['#582f0e', '#b56576', '#eaac8b', '#fff1e6'],
];
const TILE = 90;

const MOTIFS: ((x: number, y: number, fill: string) => string)[] = [
  (x, y, fill) => disc(x + 45, y + 45, 34, fill),
  (x, y, fill) => ring(x + 45, y + 45, 26, fill, 16),
  (x, y, fill) => shape(`M${x} ${y}h90a90 90 0 0 1-90 90z`, fill),
  (x, y, fill) => shape(`M${x} ${y}h90L${x} ${y + 90}z`, fill),
  (x, y, fill) => shape(`M${x} ${y}a45 45 0 0 0 90 0zm0 45a45 45 0 0 0 90 0z`, fill),
  (x, y, fill) => shape(`M${x} ${y}a90 90 0 0 1 90 90a90 90 0 0 1-90-90z`, fill),
];

/** A pattern of eight tiles that the text alone decides. */
export function mosaic(text: string): Drawing {
  const dice = createHash('sha256').update(text).digest();
  const palette = PALETTES[dice.readUInt8(31) % PALETTES.length]!;
  return Array.from({ length: 8 }, (_, tile) => {
    const [x, y] = [(tile % 4) * TILE - 20, Math.floor(tile / 4) * TILE];
    const roll = (n: number, sides: number) => dice.readUInt8(tile * 3 + n) % sides;
    const ground = tile + Math.floor(tile / 4) * 2;
    const motif = MOTIFS[roll(0, MOTIFS.length)]!(x, y, palette[(ground + 1 + roll(1, 3)) % 4]!);
    return (
      box(x, y, TILE, TILE, palette[ground % 4]!) + turned(roll(2, 4) * 90, x + 45, y + 45, motif)
    );
  });
}
