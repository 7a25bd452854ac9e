import { productKey } from '../../../core/counting/namedThing.js';
import { groupBy } from '../../../core/lists.js';
import { parsePackSize } from '../../../core/packSize.js';
import { typicalWeight } from '../../../core/typicalWeights.js';

const FEWEST_COMPARISONS = 3;
const LEAST_SHARE_BY_THE_KILO = 2 / 3;
// For a thing of about a kilo, the two readings give much the same price.
const HEAVIEST_TELLING_PIECE = 400;

const isLoose = ({ packSize }) => /^loose$/i.test(packSize);
const wordsOf = ({ reading }) =>
  reading.words.filter((_, at) => reading.parts[at] === 'main' && reading.classes[at] !== 'plain');
const thingOf = (product) => wordsOf(product).join(' ');
const gramsOf = ({ packSize }) => parsePackSize(packSize)?.grams;
const weightOf = ({ productName }) => typicalWeight(productKey(productName));
const timesApart = (a, b) => Math.max(a / b, b / a);

/** Whether a loose price is more like that of a kilo than of one piece, beside the shop's packs. */
function looksByTheKilo(loose, packs = []) {
  const grams = weightOf(loose)?.sold;
  if (!(grams <= HEAVIEST_TELLING_PIECE) || packs.length === 0) return [];
  const aGram = Math.min(...packs.map((pack) => pack.unitPricePence / gramsOf(pack)));
  const apartFor = (weight) => timesApart(loose.unitPricePence, aGram * weight);
  return apartFor(1000) < apartFor(grams);
}

/**
 * "Onions Loose" at 99p states no unit. Where most of a shop's loose prices match what a kilo
 * costs in its packs, they are given the size "per kg". The products must have their `reading`.
 */
export function learnLoosePrices(products) {
  const loose = products.filter(isLoose);
  const heads = new Set(loose.map((product) => wordsOf(product).at(-1)));
  const mentioned = products.filter(({ reading }) => reading.words.some((word) => heads.has(word)));
  const packs = groupBy(mentioned.filter(gramsOf), thingOf);
  const votes = loose.flatMap((product) => looksByTheKilo(product, packs.get(thingOf(product))));
  const byTheKilo = votes.filter(Boolean).length;
  if (byTheKilo < Math.max(FEWEST_COMPARISONS, votes.length * LEAST_SHARE_BY_THE_KILO)) return;
  // Loose tea and loose-based tins are not weighed.
  const isWeighed = (product) => weightOf(product) && !weightOf(product).container;
  for (const product of loose.filter(isWeighed)) product.packSize = 'per kg';
}
