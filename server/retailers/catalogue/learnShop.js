import { groupBy } from '../../../core/lists.js';
import { foodNamed } from '../matching/foods.js';
import { readName } from '../matching/readName.js';
import { spellName } from '../matching/spellName.js';
import { wordsOf } from '../matching/vocabulary/lists.js';
import { FLAVOURED_GOODS } from '../matching/vocabulary/things.js';
import { learnValueRanges } from './learnValueRanges.js';
import { learnWords } from './learnWords.js';

const FLAVOURED = new Set(wordsOf(FLAVOURED_GOODS));
const FEWEST_PRODUCTS = 3;
const LEAST_SHARE_OF_A_TRADE = 0.6;
const MOST_SHARE_FOR_A_GROCER = 0.35;
const FEWEST_FOODS_FOR_A_GROCER = 3;
const FEWEST_THINGS_FOR_OWN_LABEL = 80;

/** What stands for a brand other than the shop's: its first unfamiliar word, or its listed name. */
function makerOf({ words, parts, classes, facts }) {
  if (!facts.includes('<otherbrand>') || facts.includes('<ownlabel>')) return undefined;
  if (parts[0] === 'brand') return words.slice(0, 2).join(' ');
  return words.find((word, at) => parts[at] === 'maker' && classes[at] === 'unknown');
}

const mainWords = ({ words, parts }) => words.filter((_, at) => parts[at] === 'main');
const headOf = ({ words, parts, classes }) =>
  words.findLast((_, at) => parts[at] === 'main' && ['thing', 'cut'].includes(classes[at]));

function commonest(words) {
  const [[word]] = [...groupBy(words.toSorted(), (one) => one)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  return word;
}

/** Marks a maker's readings as the shop's own label, a grocer's, or those of one `trade`. */
function markMaker(readings) {
  const heads = [...new Set(readings.map(headOf))];
  const goods = readings.map((reading) => mainWords(reading).filter((w) => FLAVOURED.has(w)));
  const flavoured = goods.filter((words) => words.length > 0).length;
  // Fruit alone proves nothing: "Zorba Mango" and "Zorba Apple" may both be sweets.
  const fruit = foodNamed(['apple'])?.kind;
  const foods = heads.filter((head) => ![undefined, fruit].includes(foodNamed([head])?.kind));

  if (heads.length >= FEWEST_THINGS_FOR_OWN_LABEL) {
    readings.forEach(({ facts }) => facts.push('<ownlabel>'));
  } else if (flavoured >= Math.max(FEWEST_PRODUCTS, readings.length * LEAST_SHARE_OF_A_TRADE)) {
    const trade = commonest(goods.flat());
    readings.forEach((reading) => (reading.trade = trade));
  } else if (
    foods.length >= FEWEST_FOODS_FOR_A_GROCER &&
    flavoured <= readings.length * MOST_SHARE_FOR_A_GROCER
  ) {
    readings.forEach(({ facts }) => facts.push('<grocer>'));
  }
}

/**
 * Learns a shop's labels, ranges, fillers and makers from its own catalogue, and gives each product
 * the `reading` of its name that follows. If Zorba's other products are yoghurts, so is "Zorba Mango".
 * Returns what it learned.
 */
export function learnShop(products) {
  const lessons = learnWords(products.map(({ productName }) => spellName(productName).tokens));
  for (const product of products) product.reading = readName(product.productName, lessons);
  const readings = products.map(({ reading }) => reading);
  for (const [maker, made] of groupBy(readings, makerOf)) if (maker) markMaker(made);
  return { ...lessons, valueRanges: learnValueRanges(products) };
}
