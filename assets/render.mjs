// Renders the app's PNG icons from icon.svg. Run `node assets/render.mjs` after editing it.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const pathOf = (name) => fileURLToPath(new URL(name, import.meta.url));
const source = await readFile(pathOf('icon.svg'), 'utf8');

/** The icon at `size` pixels, with the basket and meter scaled about the centre. */
function render(size, markScale = 1) {
  const transform = `translate(512 512) scale(${markScale}) translate(-512 -512)`;
  const svg = source.replace('id="mark"', `transform="${transform}"`);
  return sharp(Buffer.from(svg)).resize(size);
}

function roundCorners(image, size, radius) {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return image.composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

// The App Store refuses an icon with an alpha channel.
await render(1024).removeAlpha().toFile(pathOf('icon.png'));
// Android launchers may mask away everything outside the middle 61%.
await render(1024, 0.66).toFile(pathOf('adaptive-icon.png'));
await roundCorners(render(1024, 0.9), 1024, 512).toFile(pathOf('splash-icon.png'));
await roundCorners(render(96, 1.15), 96, 20).toFile(pathOf('favicon.png'));
