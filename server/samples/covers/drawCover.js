import sharp from 'sharp';
import { ART_SIZE, artOf } from './art.js';

const WIDTH = 1200;
const HEIGHT = 800;
const OUTLINE = 18;

// A 5:4 thumbnail trims 100 pixels from each side and the recipe sheet covers the bottom 100,
// so food stays inside those margins. Circles are [x, y, radius].
const DISH = { x: 600, y: 365, size: 470, turn: 0 };
const LAYOUTS = [
  {
    circles: [
      [60, 780, 420],
      [1130, 0, 300],
    ],
    garnishes: [
      { x: 235, y: 250, size: 170, turn: -14 },
      { x: 970, y: 510, size: 170, turn: 12 },
      { x: 955, y: 215, size: 125, turn: 16 },
      { x: 255, y: 555, size: 125, turn: -8 },
    ],
  },
  {
    circles: [
      [1180, 720, 440],
      [130, 10, 280],
    ],
    garnishes: [
      { x: 965, y: 245, size: 170, turn: 12 },
      { x: 232, y: 505, size: 170, turn: -12 },
      { x: 945, y: 555, size: 125, turn: 8 },
      { x: 250, y: 215, size: 125, turn: -16 },
    ],
  },
  {
    circles: [
      [-40, 250, 380],
      [1040, 840, 330],
      [1150, 70, 120],
    ],
    garnishes: [
      { x: 228, y: 440, size: 170, turn: -10 },
      { x: 972, y: 320, size: 170, turn: 14 },
      { x: 280, y: 175, size: 125, turn: -18 },
      { x: 915, y: 590, size: 125, turn: 10 },
    ],
  },
];

const translucentCircle = ([x, y, radius]) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" fill-opacity=".17"/>`;

/** A picture with a white edge and a shadow, so that it stands out on any colour. */
function cutOut(name, { x, y, size, turn }) {
  const art = artOf(name);
  const scale = size / ART_SIZE;
  const place = (drop) =>
    `translate(${x} ${y + drop}) rotate(${turn}) translate(${-size / 2} ${-size / 2}) scale(${scale})`;
  const silhouette = (colour) =>
    `<g stroke="${colour}" stroke-width="${OUTLINE / scale}" stroke-linejoin="round">${art}</g>`;
  return `<g transform="${place(size / 28)}" opacity=".14">${silhouette('#000')}</g>
    <g transform="${place(0)}">${silhouette('#fff')}${art}</g>`;
}

/**
 * A 3:2 PNG of a dish among up to four of its ingredients. Neighbouring values of `position` get
 * different layouts, so that a list of covers doesn't repeat itself.
 */
export function drawCover({ background, dish, garnishes }, position = 0) {
  const layout = LAYOUTS[position % LAYOUTS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${background}"/>
    ${[...layout.circles, [DISH.x, DISH.y, 315], [DISH.x, DISH.y, 275]].map(translucentCircle).join('')}
    ${garnishes.map((name, index) => cutOut(name, layout.garnishes[index])).join('')}
    ${cutOut(dish, DISH)}
  </svg>`;
  // The media store compresses it again, so effort spent here would be wasted.
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
