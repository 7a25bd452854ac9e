import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Every picture is drawn on a square of this many units. */
export const ART_SIZE = 32;

const circle = (x, y, r, fill) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const friedEgg = (x, y) => circle(x, y, 3.2, '#fff') + circle(x + 0.3, y - 0.2, 1.5, '#f9c23c');
const specks = (fill, ...points) => points.map(([x, y]) => circle(x, y, 0.9, fill)).join('');

// Foods that the emoji set lacks, made from one that it has: colours to swap, and shapes on top.
const VARIANTS = {
  'red-pepper': { from: 'bell-pepper', swap: { '#44911b': '#f8312f', '#008463': '#ca0b4a' } },
  'red-onion': {
    from: 'onion',
    swap: { '#f3ad61': '#b0407f', '#e19747': '#d77fb0', '#d3883e': '#862a60' },
  },
  'black-beans': { from: 'beans', swap: { '#9d5044': '#3a3040', '#e39d89': '#9b8fa6' } },
  'butter-beans': { from: 'beans', swap: { '#9d5044': '#e8c88f', '#e39d89': '#fff4dc' } },
  salmon: { from: 'fish', swap: { '#00a6ed': '#ff9472', '#0074ba': '#e8623f' } },
  'golden-falafel': {
    from: 'falafel',
    swap: { '#402a32': '#b06f30', '#212121': '#8f5524', '#6d4534': '#cf8d42' },
  },
  'teal-noodle-bowl': {
    from: 'steaming-bowl',
    swap: { '#f8312f': '#14a3a3', '#ca0b4a': '#0b7480' },
  },
  carbonara: {
    from: 'spaghetti',
    swap: { '#f8312f': '#fff4cf', '#6d4534': '#d9525e', '#9b9b9b': '#2f7fc4' },
  },
  dhal: {
    from: 'curry-rice',
    swap: { '#ff6723': '#ffb02e', '#fcd53f': '#ff6723', '#9b9b9b': '#0b7480' },
  },
  risotto: {
    from: 'shallow-pan-of-food',
    swap: {
      '#fcd53f': '#f7e6bd',
      '#f8312f': '#8a5a3c',
      '#635994': '#d3883e',
      '#533566': '#a5602a',
    },
  },
  couscous: { from: 'green-salad', swap: { '#44911b': '#f3c95f', '#b4acbc': '#2f7fc4' } },
  casserole: {
    from: 'pot-of-food',
    swap: {
      '#b4acbc': '#1b5f9e',
      '#cdc4d6': '#2f7fc4',
      '#e1d8ec': '#7db8ea',
      '#ff6723': '#e5452f',
      '#fcd53f': '#fff4dc',
    },
  },
  'cottage-pie': {
    from: 'pie',
    swap: {
      '#f3c07b': '#ffdf7e',
      '#d3883e': '#f0a63a',
      '#e19747': '#a5602a',
      '#636363': '#ca0b4a',
    },
  },
  'fried-rice': {
    from: 'cooked-rice',
    swap: { '#f4f4f4': '#fbe7b2', '#bebebe': '#dfb562' },
    add:
      specks('#44911b', [9, 12], [15, 6], [17, 14.5], [23, 10]) +
      specks('#ff6723', [12, 8.5], [12.5, 15], [19, 8], [23.5, 14]),
  },
  shakshuka: {
    from: 'cooking',
    add:
      circle(13.88, 13.88, 9.6, '#ee4b2b') +
      friedEgg(10.2, 10.6) +
      friedEgg(18.2, 11.8) +
      friedEgg(13, 18.6) +
      specks('#44911b', [14.6, 6.8], [7.2, 16], [19, 18], [14.2, 13.6]),
  },
};

// These sit at the bottom of their square, and are raised by this much to look centred.
const LIFTS = { 'curry-rice': 4, taco: 4.5, spaghetti: 1 };

/** The SVG shapes of a Fluent Emoji picture, or of one of the variants above. */
export function artOf(name) {
  const { from = name, swap = {}, add = '' } = VARIANTS[name] ?? {};
  // The set is 9 MB, so it is read on first use, and never by a server that draws no covers.
  const icon = require('@iconify-json/fluent-emoji-flat/icons.json').icons[from];
  if (!icon) throw new Error(`There is no cover picture called "${name}".`);
  const body = icon.body.replace(/#[\da-f]{6}/g, (colour) => swap[colour] ?? colour);
  return `<g transform="translate(0 ${-(LIFTS[from] ?? 0)})">${body}${add}</g>`;
}
