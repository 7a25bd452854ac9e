import { packOf } from './packSize.js';
import { termKey } from './terms.js';
import { densityOf, JUICE_PER_FRUIT, typicalWeight } from './typicalWeights.js';

// Millilitres or grams, whichever the pack is sold by.
const SPOONS = { tsp: 5, tbsp: 15, pinch: 0.5 };

export const NOISE = 1e-9;
const LARGEST_TIN = 600;
const STOCK_PER_CUBE = 500;
const STOCK_PER_SMALL_CUBE = 190;
const STOCK_PER_GRAM_OF_POWDER = 50;

function gramsIn(pack, { key, weight, share }) {
  if (pack.grams) return pack.drainedGrams ?? pack.grams;
  if (pack.millilitres) return pack.millilitres * densityOf(key);
  return weight ? pack.count * weight.sold * share : null;
}

function piecesIn(pack, thing) {
  const { weight, share } = thing;
  const contents = pack.grams ?? pack.millilitres;
  if (!weight) return pack.count;
  if (!contents) return (pack.count * weight.sold * share) / weight.piece;
  const containers = pack.count ?? 1;
  if (weight.container) {
    const each = contents / containers;
    const isUsualTin = each <= LARGEST_TIN && each >= weight.piece * 0.65;
    return isUsualTin ? containers : contents / weight.piece;
  }
  // "2 x 250g" of cherry tomatoes counts punnets, not tomatoes.
  if (pack.count && contents / pack.count < weight.piece * 3) return pack.count;
  const pieces = (pack.drainedGrams ?? contents) / weight.piece;
  return weight.whole && pieces >= 0.45 ? Math.max(1, Math.round(pieces)) : pieces;
}

/** How much of an amount's unit one pack holds; 0 or null when that can't be said. */
function heldBy(pack, unit, thing) {
  if (unit === 'piece') return piecesIn(pack, thing);
  if (unit in SPOONS) return (pack.millilitres ?? gramsIn(pack, thing)) / SPOONS[unit];
  if (unit === 'ml') {
    const density = densityOf(thing.key);
    return pack.millilitres ?? (density && gramsIn(pack, thing) / density);
  }
  // Recipes give beans and tuna by the tin's printed weight, but olives and mozzarella as eaten.
  const isByTheTin = thing.weight?.container && !thing.key.includes('drained');
  return (isByTheTin && pack.grams) || gramsIn(pack, thing);
}

/** Cubes, pots and powder, as the cubes they stand for and the stock they make. */
function madeUpStock(pack, name) {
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
  const isSmall = pack.grams / count < 7;
  return { count, millilitres: count * (isSmall ? STOCK_PER_SMALL_CUBE : STOCK_PER_CUBE) };
}

/** Fruit as the juice it gives, or a bottle as the fruit it stands for. */
function squeezed(pack, fruit, name) {
  const perFruit = JUICE_PER_FRUIT[fruit];
  if (pack.millilitres || name.includes('juice')) {
    const millilitres = pack.millilitres ?? pack.grams;
    return millilitres ? { millilitres, count: millilitres / perFruit } : {};
  }
  const count = pack.count ?? pack.grams / typicalWeight(fruit).piece;
  return { count, millilitres: count * perFruit };
}

/** The pack restated as what the recipe measures, where the shop sells something else. */
function asUsed(pack, key, name) {
  if (/\b(?:stock|broth)$/.test(key)) return madeUpStock(pack, name);
  const fruit = /\bjuice\b/.test(key) && /\b(lemon|lime|orange)\b/.exec(key)?.[1];
  if (fruit) return squeezed(pack, fruit, name);
  // A box of eggs holds as many yolks as eggs, whatever the box weighs.
  if (/\begg (?:yolk|white)$/.test(key) && pack.count) {
    return { count: pack.count, millilitres: pack.count * typicalWeight(key).piece };
  }
  return null;
}

/**
 * The exact number of packs of `product` that `amounts` of `term` fill, as a fraction, or null
 * when there is no honest conversion.
 */
export function packsFor({ term, amounts }, product) {
  const printed = packOf(product);
  if (!printed) return null;
  // "Tuna in brine" weighs what tuna does.
  const key = termKey(term).replace(/ in .*/, '');
  const name = termKey(product.productName ?? '');
  const restated = asUsed(printed, key, name);
  const pack = restated ?? printed;
  const thing = restated
    ? { key: 'water', weight: null, share: 1 }
    : {
        key,
        weight: typicalWeight(key),
        share: /\b(?:half|cucumber portion)\b/.test(name) ? 0.5 : 1,
      };

  let packs = 0;
  for (const amount of amounts) {
    const held = heldBy(pack, amount.unit, thing);
    if (!(held > 0)) return null;
    packs += amount.quantity / held;
  }
  return packs;
}

/** Packs to buy for a fraction of packs. Floating-point noise never buys one. */
export function wholePacks(fraction) {
  return fraction > 0 ? Math.max(1, Math.ceil(fraction * (1 - NOISE))) : 0;
}
