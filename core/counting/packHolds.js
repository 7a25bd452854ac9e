import { assumedPack, namesOne } from './assumedPack.js';
import { chosenOf, productKey, thingLast } from './namedThing.js';
import { madeFrom, strengthOf } from './yields.js';
import { termKey } from '../terms.js';
import { densityOf, typicalWeight } from '../typicalWeights.js';

const SPOON_MILLILITRES = { tsp: 5, tbsp: 15, pinch: 0.5 };
const LARGEST_TIN = 600;
// A spice jar is about this big, however little its contents weigh.
const JAR_MILLILITRES = 75;

// How many packs a conversion is believed for. Each depends on what one piece or spoon takes and
// never on the amount, so that a week for twelve is counted as surely as a meal for two.
const SURE = Infinity;
const GUESS = 3;
const AT_LEAST = 1;
const MOST_PACKS_A_PIECE = 2.5;
const MOST_PACKS_A_TABLESPOON = 0.5;
const MOST_PENCE_A_TABLESPOON = 300;

const A_PACK = /\b(?:pack|packet|jar|bottle|tub|bag|punnet|carton|box|pouch|bar) of\b/;
const BY_THE_TIN = /\b(?:tin|tinned|can|canned|anchovy|sardine)\b/;
const AS_EATEN = /\b(?:drained|cooked|dried)\b/;
const ONE_CUT = /\b(?:steak|fillet|joint)$/;

const holding = (held, believedUpTo = SURE) => ({ held, believedUpTo });

function gramsIn(pack, facts) {
  if (pack.grams) return (pack.drainedGrams ?? pack.grams) * strengthOf(pack, facts);
  if (pack.millilitres) return pack.millilitres * facts.density;
  return pack.count * facts.gramsOfOneSold;
}

function piecesOfUnknownWeight(pack, { key, name }) {
  // A count with no weight is of the things themselves, but "2 x 200g" and "Each" may be of packs.
  if (pack.count > 1 && !(pack.grams ?? pack.millilitres)) return holding(pack.count);
  if (pack.count) return holding(pack.count, pack.count > 3 ? SURE : GUESS);
  return name.split(' ').includes(key.split(' ').at(-1)) ? holding(1, AT_LEAST) : null;
}

function piecesIn(pack, facts) {
  const { weight, sold, productName } = facts;
  if (!weight) return piecesOfUnknownWeight(pack, facts);
  const contents = pack.grams ?? pack.millilitres;
  if (!contents) {
    // Two onions are two of any kind, but a clove, a leaf or a baby onion is part of one.
    const isLikeForLike = weight.piece === weight.sold && weight.piece * 3 > facts.gramsOfOneSold;
    return holding(
      pack.count * (isLikeForLike ? facts.share : facts.gramsOfOneSold / weight.piece),
    );
  }
  const each = contents / (pack.count ?? 1);
  if (weight.container) {
    const isUsualTin = each <= LARGEST_TIN && each >= weight.piece * 0.65;
    const tins = isUsualTin ? (pack.count ?? 1) : contents / weight.piece;
    return holding(tins, weight.mayBeOne ? GUESS : SURE);
  }
  // "2 x 250g" of cherry tomatoes counts punnets, not tomatoes.
  if (pack.count && each < weight.piece * 3 && each * 3 > weight.piece) return holding(pack.count);
  const pieces = ((pack.drainedGrams ?? contents) * strengthOf(pack, facts)) / weight.piece;
  if (!weight.whole || pieces < 0.45) return holding(pieces);
  const cut = ONE_CUT.exec(sold.key)?.[0];
  const isOneCut = cut && pieces < 2 && namesOne(productName, cut);
  return holding(isOneCut ? 1 : Math.max(1, Math.round(pieces)));
}

function spoonsIn(pack, facts) {
  const spoon = SPOON_MILLILITRES[facts.unit];
  if (pack.millilitres) return holding(pack.millilitres / spoon);
  const grams = gramsIn(pack, facts);
  if (facts.density) return holding(grams / facts.density / spoon);
  return holding(Math.max(grams, JAR_MILLILITRES) / spoon, grams < JAR_MILLILITRES ? GUESS : SURE);
}

function measureIn(pack, facts) {
  const { unit, term, weight, density } = facts;
  if (unit === 'piece') return piecesIn(pack, facts);
  if (unit in SPOON_MILLILITRES) return spoonsIn(pack, facts);
  if (unit === 'ml')
    return holding(pack.millilitres ?? (density && gramsIn(pack, facts) / density));
  // Recipes give beans and tuna by the tin's printed weight, but olives and mozzarella as eaten.
  const isByTheTin = (weight?.container || BY_THE_TIN.test(term)) && !AS_EATEN.test(term);
  return holding((isByTheTin && pack.grams) || gramsIn(pack, facts));
}

const measureInMade = ({ count, millilitres }, unit) =>
  holding(unit === 'piece' ? count : millilitres / (SPOON_MILLILITRES[unit] ?? 1));

/** What is known of a term and of the product that is to supply it. */
function factsFor(text, unit, productName) {
  const name = termKey(productName);
  const term = chosenOf(termKey(text), name);
  const soldKey = productKey(productName);
  const sold = { key: soldKey, weight: typicalWeight(soldKey) };
  const ownWeight = typicalWeight(term);
  const weight = ownWeight ?? (sold.weight?.container ? null : sold.weight);
  const share = /\b(?:half|cucumber portion)\b/.test(name) && !name.includes('half fat') ? 0.5 : 1;
  return {
    ...{ term, unit, productName, name, sold, weight, share },
    key: thingLast(term),
    isWeightBorrowed: !ownWeight && Boolean(weight),
    density: densityOf(term) ?? densityOf(soldKey),
    gramsOfOneSold: (sold.weight?.sold ?? weight?.sold) * share,
  };
}

/** Whether one piece or spoon takes so much of a pack that the conversion has probably gone wrong. */
function isImplausible(held, unit, { unitPricePence }) {
  if (unit === 'piece') return held * MOST_PACKS_A_PIECE < 1;
  if (!(unit in SPOON_MILLILITRES)) return false;
  const packs = SPOON_MILLILITRES.tbsp / SPOON_MILLILITRES[unit] / held;
  return packs > MOST_PACKS_A_TABLESPOON || packs * unitPricePence > MOST_PENCE_A_TABLESPOON;
}

/**
 * How many of `unit` of a term one pack of a product has `held`, and the number of packs that this
 * is to be `believedUpTo`. Null when there is no honest conversion.
 */
export function packHolds(term, unit, { productName = '', packSize, unitPricePence }) {
  if (unit === 'piece' && A_PACK.test(termKey(term))) return holding(1);
  const product = { productName: productName ?? '', packSize, unitPricePence };
  const facts = factsFor(term, unit, product.productName);
  const pack = assumedPack(product, facts.sold);
  const made = madeFrom(pack, facts);
  const found = made ? measureInMade(made, unit) : measureIn(pack, facts);
  if (!(found?.held > 0)) return null;

  const isBorrowed = facts.isWeightBorrowed && unit === 'piece' && !made && !(pack.count > 1);
  const isGuess = pack.isGuess || isBorrowed || isImplausible(found.held, unit, product);
  const limits = [found.believedUpTo, isGuess ? GUESS : SURE, pack.isLeast ? AT_LEAST : SURE];
  return holding(found.held, Math.min(...limits));
}
