// Draws the app icon, adaptive icon, splash and notification icon from the logo's paths.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../src/theme/index.js';
import { CENT_PATH, HEART_PATH, RIM_TRANSFORM } from '../src/theme/logoShape.js';

const STROKE = `fill="none" stroke="${colors.background}" stroke-linecap="round"`;
const COLOR_MARK = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop offset="0.1" stop-color="${colors.accent}"/><stop offset="0.9" stop-color="${colors.credit}"/>
  </linearGradient>
  <path d="${HEART_PATH}" fill="url(#brand)"/>
  <path d="${HEART_PATH}" transform="${RIM_TRANSFORM}" ${STROKE} stroke-width="2.5" opacity="0.25"/>
  <path d="${CENT_PATH}" ${STROKE} stroke-width="6.5"/>`;
const WHITE_MARK = `<path d="${HEART_PATH}" fill="${colors.white}"/>`;

function drawIcon(name, { mark = COLOR_MARK, size = 1024, margin = 0, background }) {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${mark}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}

await drawIcon('icon', { margin: 24, background: colors.background });
await drawIcon('adaptive-icon', { margin: 52 });
await drawIcon('splash', { size: 512 });
await drawIcon('notification-icon', { mark: WHITE_MARK, size: 96, margin: 4 });
