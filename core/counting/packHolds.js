import { assumedPack, portionsNamed } from './assumedPack.js';
import { chosenOf, productKey, thingLast } from './namedThing.js';
import { madeFrom, mayDifferFromPack, strengthOf } from './yields.js';
import { parsePackSize } from '../packSize.js';
import { remembering } from '../remember.js';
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

// Above this, one of something that has no printed weight is a cut of meat or fish of any size.
const DEAREST_OF_A_USUAL_SIZE = 300;
const SMALLEST_SHARE_OF_USUAL = 0.6;
const MAX_REMEMBERED = 5000;

const A_PACK = /\b(?:pack|packet|jar|bottle|tub|bag|punnet|carton|box|pouch|bar) of\b/;
const WHOLE_JOINT = /\bwhole (?:lamb )?(?:leg|shoulder)\b/;
const BY_THE_TIN = /\b(?:tin|tinned|can|canned|anchovy|sardine)\b/;
const AS_EATEN = /\b(?:drained|cooked|dried)\b/;

const holding = (held, believedUpTo = SURE) => ({ held, believedUpTo });
const contentsOf = (pack) => pack.grams ?? pack.millilitres;

function gramsIn(pack, facts) {
  if (pack.grams) return (pack.drainedGrams ?? pack.grams) * strengthOf(pack, facts);
  if (pack.millilitres) return pack.millilitres * facts.density;
  return pack.count * facts.gramsOfOneSold;
}

function piecesOfUnknownWeight(pack, { key, name }) {
  // A count with no weight is of the things themselves, but "2 x 200g" and "Each" may be of packs.
  if (pack.count > 1 && !contentsOf(pack)) return holding(pack.count);
  if (pack.count) return holding(pack.count, pack.count > 3 ? SURE : GUESS);
  return name.split(' ').includes(key.split(' ').at(-1)) ? holding(1, AT_LEAST) : null;
}

function piecesIn(pack, facts) {
  const { weight, sold, productName } = facts;
  if (!weight) return piecesOfUnknownWeight(pack, facts);
  const contents = contentsOf(pack);
  if (!contents) {
    // Two onions are two of any kind, but a clove, a leaf or a baby onion is part of one.
    const isLikeForLike = weight.piece === weight.sold && weight.piece * 2 > facts.gramsOfOneSold;
    return holding(pack.count * (isLikeForLike ? sold.share : facts.gramsOfOneSold / weight.piece));
  }
  const each = contents / (pack.count ?? 1);
  if (weight.container) {
    const isUsualTin = each <= LARGEST_TIN && each >= weight.piece * 0.65;
    const tins = isUsualTin ? (pack.count ?? 1) : contents / weight.piece;
    return holding(tins, weight.mayBeOne ? GUESS : SURE);
  }
  // Jumbo prawns and king scallops are heavier than the usual ones.
  const isLargerKind = sold.weight?.piece > weight.piece && sold.weight.piece <= weight.piece * 2;
  const { piece } = isLargerKind ? sold.weight : weight;
  // "2 x 250g" of cherry tomatoes counts punnets, not tomatoes.
  if (pack.count && each < piece * 3 && each * 3 > piece) return holding(pack.count);
  const pieces = ((pack.drainedGrams ?? contents) * strengthOf(pack, facts)) / piece;
  if (!weight.whole || pieces < 0.45) return holding(pieces);
  const named = portionsNamed(productName, sold);
  if (named === 'several' && pieces >= 1) return holding(Math.max(2, Math.round(pieces)));
  const isOne = pieces < 1 || (pieces < 2 && named === 'one');
  return holding(isOne ? sold.share : Math.round(pieces));
}

function spoonsIn(pack, facts) {
  const spoon = SPOON_MILLILITRES[facts.unit];
  if (pack.millilitres) return holding(pack.millilitres / spoon);
  const grams = gramsIn(pack, facts);
  if (facts.density) return holding(grams / facts.density / spoon);
  return holding(Math.max(grams, JAR_MILLILITRES) / spoon, grams < JAR_MILLILITRES ? GUESS : SURE);
}

function weightIn(pack, facts) {
  const { term, weight, unitPricePence } = facts;
  // Recipes give beans and tuna by the tin's printed weight, but olives and mozzarella as eaten.
  const isByTheTin = (weight?.container || BY_THE_TIN.test(term)) && !AS_EATEN.test(term);
  const grams = (isByTheTin && pack.grams) || gramsIn(pack, facts);
  const isAnySize =
    pack.count === 1 && !contentsOf(pack) && unitPricePence > DEAREST_OF_A_USUAL_SIZE;
  if (!isAnySize) return holding(grams);
  const isWhole = WHOLE_JOINT.test(facts.name);
  return holding(isWhole ? grams : grams * SMALLEST_SHARE_OF_USUAL, AT_LEAST);
}

function measureIn(pack, facts) {
  const { unit, density } = facts;
  if (unit === 'piece') return piecesIn(pack, facts);
  if (unit in SPOON_MILLILITRES) return spoonsIn(pack, facts);
  if (unit === 'g') return weightIn(pack, facts);
  return holding(pack.millilitres ?? (density && gramsIn(pack, facts) / density));
}

const measureInMade = ({ count, millilitres }, unit) =>
  holding(unit === 'piece' ? count : millilitres / (SPOON_MILLILITRES[unit] ?? 1));

const describedTerm = remembering((text) => {
  const term = termKey(text);
  const weight = typicalWeight(term);
  const isUsedAsSold = !mayDifferFromPack(term, weight);
  return { term, key: thingLast(term), weight, density: densityOf(term), isUsedAsSold };
}, MAX_REMEMBERED);

const describedProduct = remembering((productName) => {
  const [key, name] = [productKey(productName), termKey(productName)];
  const share = /\b(?:half(?! fat| shell)|cucumber portion|cobette)\b/.test(name) ? 0.5 : 1;
  return { key, name, share, weight: typicalWeight(key), density: densityOf(key) };
}, MAX_REMEMBERED);

/** What is known of a term, filled in from the product that is to supply it. */
function factsFor(term, unit, { productName, unitPricePence }) {
  const sold = describedProduct(productName);
  const wanted = describedTerm(chosenOf(term, sold.name, sold.key));
  const weight = wanted.weight ?? (sold.weight?.container ? null : sold.weight);
  return {
    term: wanted.term,
    key: wanted.key,
    unit,
    weight,
    isWeightBorrowed: !wanted.weight && Boolean(weight),
    density: wanted.density ?? sold.density,
    productName,
    unitPricePence,
    sold,
    name: sold.name,
    gramsOfOneSold: (sold.weight?.sold ?? weight?.sold) * sold.share,
  };
}

/** The printed size, where it is in the need's own unit and nothing else bears on it. */
function heldAsPrinted(unit, { packSize }) {
  const pack = parsePackSize(packSize);
  if (unit === 'g') return !pack?.drainedGrams && pack?.grams;
  return unit === 'ml' && !pack?.count && pack?.millilitres;
}

/** Whether a conversion rests on little, or one piece or spoon takes so much that it is suspect. */
function isDoubtful(held, pack, { unit, isWeightBorrowed, unitPricePence }) {
  if (pack.isGuess) return true;
  if (unit === 'piece') {
    return held * MOST_PACKS_A_PIECE < 1 || (isWeightBorrowed && !(pack.count > 1));
  }
  if (!(unit in SPOON_MILLILITRES)) return false;
  const packs = SPOON_MILLILITRES.tbsp / SPOON_MILLILITRES[unit] / held;
  return packs > MOST_PACKS_A_TABLESPOON || packs * unitPricePence > MOST_PENCE_A_TABLESPOON;
}

/**
 * How many of `unit` of a term one pack of a product has `held`, and the number of packs that this
 * is to be `believedUpTo`. Null when there is no honest conversion.
 */
export function packHolds(text, unit, product) {
  const { term, isUsedAsSold } = describedTerm(text);
  // Most needs are settled here, which spares reading every name on a shelf.
  const printed = isUsedAsSold && heldAsPrinted(unit, product);
  if (printed) return holding(printed);

  const facts = factsFor(term, unit, product);
  if (unit === 'piece' && A_PACK.test(facts.term)) return holding(1);
  const pack = assumedPack(product, facts);
  const made = madeFrom(pack, facts);
  const found = made ? measureInMade(made, unit) : measureIn(pack, facts);
  if (!(found?.held > 0)) return null;
  if (pack.isLeast) return holding(found.held, AT_LEAST);
  const isGuess = isDoubtful(found.held, pack, facts);
  return isGuess ? holding(found.held, Math.min(found.believedUpTo, GUESS)) : found;
}
