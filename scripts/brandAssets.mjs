// Draws the mark, three descending bars, at every size that the stores and Android ask for.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';

const BRAND = ['#0A1626', '#0B7A70', '#E9B22F'];
const WHITE = '#FFFFFF';

function mark({ scale, fills = BRAND, ground = '' }) {
  const bars = [58, 40, 24].map(
    (height, index) =>
      `<rect x="${19 + index * 22.5}" y="${79 - height}" width="17" height="${height}" rx="5.5" fill="${fills[index]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${bars.join('')}</g></svg>`;
}

const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${WHITE}"/>`;
const draw = (options, size) => sharp(Buffer.from(mark(options))).resize(size);

await draw({ scale: 0.9, ground: tile(0) }, 1024)
  .removeAlpha()
  .toFile('assets/icon.png');
await draw({ scale: 0.66 }, 1024).toFile('assets/adaptive-icon.png');
await draw({ scale: 1, ground: tile(27) }, 512).toFile('assets/splash-icon.png');
await draw({ scale: 1.3, fills: [WHITE, WHITE, WHITE] }, 96).toFile('assets/notification-icon.png');
