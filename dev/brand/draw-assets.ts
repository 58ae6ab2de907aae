/** Draws the app's mark, icons and glows. Run it with `npm run assets` after changing the theme. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import colors from '../../apps/mobile/lib/theme/colors.json' with { type: 'json' };

const SIDE = 1024;

function svg(width: number, height: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );
}

function arc(from: number, to: number, color: string): string {
  const point = (degrees: number) => {
    const angle = (degrees * Math.PI) / 180;
    return `${-400 * Math.cos(angle)} ${-400 * Math.sin(angle)}`;
  };
  return `<path d="M${point(from)} A400 400 0 0 1 ${point(to)}" fill="none" stroke="${color}"
    stroke-width="112" stroke-linecap="round"/>`;
}

/** A gauge of the three verdicts, over an eye that looks towards "worth it". */
function mark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(0 112)">
    ${arc(2, 46, colors.poor)}${arc(68, 112, colors.fair)}${arc(134, 178, colors.good)}
    <mask id="iris"><circle cy="14" r="218" fill="white"/><circle cx="66" cy="-30" r="92"/></mask>
    <circle cy="14" r="218" fill="${colors.accent}" mask="url(#iris)"/></g>`;
}

function glow(x: number, y: number, radius: number, color: string, peak: number): string {
  const stops = Array.from({ length: 11 }, (_, step) => {
    const opacity = peak * (1 - (step / 10) ** 2) ** 3;
    return `<stop offset="${step / 10}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  });
  const id = `glow-${x}-${y}`;
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

const page = `<rect width="100%" height="100%" fill="${colors.page}"/>`;
const icon = svg(SIDE, SIDE, page + glow(512, 620, 760, colors.accent, 0.24) + mark(0.76));
const backdrop = [
  page,
  glow(560, 20, 560, colors.accent, 0.27),
  glow(-70, 620, 520, colors.violet, 0.17),
  glow(460, 1320, 560, colors.sky, 0.14),
].join('');

const assets = {
  icon: sharp(icon).removeAlpha(),
  favicon: sharp(icon).resize(64),
  'adaptive-icon': sharp(svg(SIDE, SIDE, mark(0.56))),
  'splash-icon': sharp(svg(SIDE, SIDE, mark(0.9))),
  mark: sharp(svg(SIDE, SIDE, mark(1.1))).resize(256),
  backdrop: sharp(svg(585, 1266, backdrop)).removeAlpha(),
  glow: sharp(svg(256, 256, glow(128, 128, 128, colors.ink, 1))),
};

for (const [name, image] of Object.entries(assets)) {
  const file = new URL(`../../apps/mobile/assets/${name}.png`, import.meta.url);
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(file));
}
