import sharp from 'sharp';

/** SVG elements on a canvas of 320 by 180. The subject keeps to the middle square. */
export type Drawing = string[];

export const box = (x: number, y: number, w: number, h: number, fill: string, corner = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${corner}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, r: number, fill: string) => oval(x, y, r, r, fill);

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

export const ring = (x: number, y: number, r: number, colour: string, width: number) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const turned = (degrees: number, x: number, y: number, ...parts: string[]) =>
  `<g transform="rotate(${degrees} ${x} ${y})">${parts.join('')}</g>`;

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const sky = (top: string, bottom = top) =>
  `<linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
  </linearGradient>${box(0, 0, 320, 180, 'url(#sky)')}`;

export const rays = (fill: string) =>
  times(12, (i) => turned(i * 30, 160, 90, shape('M160 90l-26-200h52z', fill)));

export const stars = (count: number) =>
  times(count, (i) =>
    disc((i * i * 37 + i * 61) % 320, (i * 53) % 127, 0.5 + (i % 3) * 0.35, '#fff9'),
  );

export const waves = (y: number, shift: number, fill: string) =>
  shape(`M${-shift} ${y}q20-13 40 0${'t40 0'.repeat(10)}V180H${-shift}z`, fill);

export function toJpeg(drawing: Drawing): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 180" width="800" height="450">
    ${drawing.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}
