import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export const sample = (name: string) => readFile(new URL(`samples/${name}.jpg`, import.meta.url));

/** Clouds of colour that stand for a photograph. */
export const PHOTO = `<filter id="clouds" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.008" numOctaves="4" seed="3"/>
    <feColorMatrix values="1.7 .6 0 0 -.7  1.1 .8 .3 0 -.7  .9 .2 1.1 0 -.7  0 0 0 0 1"/>
  </filter><rect width="100%" height="100%" filter="url(#clouds)"/>`;

export const ground = (fill: string) => `<rect width="100%" height="100%" fill="${fill}"/>`;

export function lines(texts: string[], { top = 0, size = 28, fill = 'black' } = {}): string {
  const spans = texts.map((text) => `<tspan x="40" dy="${size * 1.35}">${text}</tspan>`);
  const weight = size > 40 ? 'bold' : 'normal';
  return `<text y="${top}" font-size="${size}" font-weight="${weight}" fill="${fill}">${spans.join('')}</text>`;
}

export function draw(width: number, height: number, ...parts: string[]) {
  const size = `width="${width}" height="${height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg();
}
