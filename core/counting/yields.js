/** What a pack gives where the shop sells one thing and the recipe measures another. */
import { typicalWeight } from '../typicalWeights.js';
import { thingLast } from './namedThing.js';

const A_STOCK = /\b(?:stock|broth|bouillon|dashi|jus|consomme)(?:$| or )/;
const PART_OF_AN_EGG = /\b(?:yolk|egg white)$/;

const STOCK_PER_CUBE = 500;
const STOCK_PER_SMALL_CUBE = 190;
const STOCK_PER_GRAM_OF_POWDER = 50;

// Millilitres from one fruit.
// prettier-ignore
const CITRUS = {
  lemon: { juice: 45, zest: 15 }, lime: { juice: 30, zest: 10 }, orange: { juice: 80, zest: 25 },
  grapefruit: { juice: 150, zest: 30 }, clementine: { juice: 35, zest: 8 }, satsuma: { juice: 35, zest: 8 },
};
const A_CITRUS = new RegExp(`\\b(?:${Object.keys(CITRUS).join('|')})\\b`);

// Millilitres made up from a gram: [the recipe's term, the product's name, millilitres].
const MADE_WITH_WATER = [
  [/\btea$/, /\btea/, 90],
  [/\b(?:coffee|espresso)$/, /\b(?:instant|granule|powder)\b/, 60],
  [/\b(?:coffee|espresso)$/, /\b(?:ground|bean|roast|roasted|blend)\b/, 12],
  [/\bgravy$/, /\b(?:granule|powder)\b/, 14],
  [/\bcustard$/, /\bpowder\b/, 15],
];

// Fresh herbs come in 20 g and up. A cook uses a third as much of a dried one.
const HEAVIEST_JAR_OF_HERB = 18;
const FRESH_PER_DRIED_HERB = 3;
const TINNED_PER_DRIED_PULSE = 2.3;
const DRAINED_SHARE = 0.6;
const CHILLI_OF_ONE_COLOUR = /\b(?:red|green) chilli$/;
const SHARE_OF_A_MIXED_PACK = 0.5;

/** Cubes, pots and powder, as the cubes they stand for and the stock they make. */
function stock(pack, { key, name, unit }) {
  const isStock = A_STOCK.test(key);
  if (!isStock && !(unit === 'ml' && /\bstock\b/.test(key))) return null;
  if (pack.millilitres >= 250) return null;
  const isPowder =
    /\b(?:powder|granule)\b/.test(name) || (/bouillon/.test(name) && !/cube|pot\b/.test(name));
  if (isPowder && pack.grams) {
    const millilitres = pack.grams * STOCK_PER_GRAM_OF_POWDER;
    return { millilitres, count: millilitres / STOCK_PER_CUBE };
  }
  const kind = /cube|pot\b|melt\b/.exec(name)?.[0];
  const comesInPortions = pack.count > 1 && !(pack.grams / pack.count > 40) && !pack.millilitres;
  if (!kind && !comesInPortions) return null;
  const count = pack.count ?? Math.round(pack.grams / (kind === 'cube' ? 10 : 28));
  const isSmall = kind !== 'pot' && pack.grams / count < 7;
  return { count, millilitres: count * (isSmall ? STOCK_PER_SMALL_CUBE : STOCK_PER_CUBE) };
}

/** Fruit as the juice or zest it gives, or a bottle as the fruit it stands for. */
function citrus(pack, { key, name, unit }) {
  const fruit = A_CITRUS.exec(key)?.[0];
  if (!fruit) return null;
  const isPoured = key.endsWith(fruit) && unit !== 'piece' && unit !== 'g';
  const isZest = /\b(?:zest|rind)$/.test(key) && !key.includes('preserved');
  const part = isPoured || /\bjuice\b/.test(key) ? 'juice' : isZest && 'zest';
  if (!part) return null;
  const perFruit = CITRUS[fruit][part];
  if (pack.millilitres || name.includes('juice')) {
    const millilitres = pack.millilitres ?? pack.grams;
    return millilitres ? { millilitres, count: millilitres / perFruit } : {};
  }
  const count = pack.count ?? pack.grams / typicalWeight(fruit).piece;
  return { count, millilitres: count * perFruit };
}

/** A box of eggs holds as many yolks as eggs, whatever the box weighs. */
function separatedEggs({ count }, { key }) {
  if (!count || !PART_OF_AN_EGG.test(key)) return null;
  return { count, millilitres: count * typicalWeight(key).piece };
}

function madeWithWater({ grams }, { key, name, unit }) {
  if (unit !== 'ml' || !grams) return null;
  const made = MADE_WITH_WATER.find(([term, product]) => term.test(key) && product.test(name));
  return made ? { millilitres: grams * made[2] } : null;
}

/** A pack as the `count` and `millilitres` of what is made from it, or null if it is used as it is. */
export const madeFrom = (pack, facts) =>
  stock(pack, facts) ??
  citrus(pack, facts) ??
  separatedEggs(pack, facts) ??
  madeWithWater(pack, facts);

/** Grams of the recipe's thing that a gram of the product stands for, such as dried for fresh. */
export function strengthOf(pack, { key, name, weight }) {
  if (CHILLI_OF_ONE_COLOUR.test(key) && name.includes('mixed')) return SHARE_OF_A_MIXED_PACK;
  const wantsDried = /\b(?:dried|ground)\b/.test(key);
  if (weight?.herb && !wantsDried) {
    const isSmallJar = pack.grams <= HEAVIEST_JAR_OF_HERB && !name.includes('fresh');
    return isSmallJar || name.includes('dried') ? FRESH_PER_DRIED_HERB : 1;
  }
  if (weight?.container && wantsDried && (pack.drainedGrams || /\bin water\b/.test(name))) {
    return (pack.drainedGrams ? 1 : DRAINED_SHARE) / TINNED_PER_DRIED_PULSE;
  }
  return 1;
}

/** Whether madeFrom or strengthOf could bear on a term, whatever the product. */
export function mayDifferFromPack(term, weight) {
  const key = thingLast(term);
  const made = [A_STOCK, A_CITRUS, PART_OF_AN_EGG, ...MADE_WITH_WATER.map(([pattern]) => pattern)];
  return (
    Boolean(weight?.herb || weight?.container) ||
    /\b(?:or|stock)\b/.test(term) ||
    [...made, CHILLI_OF_ONE_COLOUR].some((pattern) => pattern.test(key))
  );
}
