/** Looks up what a term's key typically weighs, by the piece or the millilitre, for counting packs. */
import { DENSITIES, GROUND_DENSITY } from './counting/densities.js';
import { thingLast } from './counting/namedThing.js';
import * as grams from './counting/pieceWeights.js';

const tableOf = (entries, shape) =>
  Object.entries(entries).map(([name, value]) => [name, shape(value)]);
const ofPiece = (piece, more) => ({ piece, sold: piece, ...more });
const ofPart = ([piece, sold], more) => ({ piece, sold, ...more });

const WEIGHTS = new Map([
  ...tableOf(grams.PIECES, ofPiece),
  ...tableOf(grams.PORTIONS, (piece) => ofPiece(piece, { whole: true })),
  ...tableOf(grams.TINS, (piece) => ofPiece(piece, { container: true })),
  ...tableOf(grams.PARTS, ofPart),
  ...tableOf(grams.SLICES, (slice) => ofPart(slice, { sliced: true })),
  ...grams.HERBS.map((herb) => [herb, ofPart(grams.SPRIG_AND_BUNCH, { herb: true })]),
]);
const SMALL_TINS = new Map(Object.entries(grams.SMALL_TINS));
const CUTS = new Map(Object.entries(grams.CUTS));
const ROUGH_MEASURES = new Map(Object.entries(grams.ROUGH_MEASURES));
const DENSITY = new Map(
  DENSITIES.flatMap(([density, names]) => names.split(/,\s+/).map((name) => [name, density])),
);

const USUAL_TIN = 400;
const WHOLE_FISH = 300;
const BABY_SHARE = 0.4;
const DRIED_SHARE = 0.12;
// "4 tinned anchovies" are four fish, but "2 tinned peaches" may well be two tins.
const HEAVIEST_COUNTED_FROM_A_TIN = 60;

// Words that say which piece is meant, and leave its weight to the thing: "garlic clove".
const PIECE_WORD =
  /^(?:clove|stick|stalk|stem|sprig|rasher|fillet|spear|pod|sheet|ball|nest|block|root|bulb|head|heart|bunch|zest|rind|peel|piece|bark|quill|blade|strand|thread|cheese|joint|round|tail|tin|can|pot)$/;
const ALL_OF_ONE = /\b(?:bulb|head|bunch|loaf|whole garlic)\b/;
const FISH = /\b(?:fish|bass|seabass|bream|trout|mackerel|herring|plaice|sole|mullet)$/;
const GROUND = /\b(?:ground|powdered)\b/;
const NO_LONGER_A_PIECE = /\b(?:ground|powder|flake|desiccated|(?:black|white|cayenne) pepper)\b/;

/** The entry for the longest ending of `words` that `table` has, and the words before it. */
function longestEnding(table, words) {
  for (let start = 0; start < words.length; start += 1) {
    const found = table.get(words.slice(start).join(' '));
    if (found) return { found, before: words.slice(0, start), length: words.length - start };
  }
  return null;
}

/** A piece cut from a thing. What is already counted in parts or slices is not cut smaller. */
function cutFrom(thing, share) {
  const isPart = thing.sold > thing.piece && !thing.herb;
  return isPart ? thing : { ...thing, piece: thing.piece * share, whole: false };
}

/** A listed weight as the words `before` its name change it: dried, baby, or a whole fish. */
function asDescribed({ found, before }, name) {
  if (found.herb || found.container) return found;
  if (before.includes('dried') && found.piece > 5) return cutFrom(found, DRIED_SHARE);
  const isBaby = before.includes('baby') || before.includes('mini');
  if (isBaby && found.piece > 100) return ofPiece(found.piece * BABY_SHARE);
  return before.includes('whole') && FISH.test(name) ? ofPiece(WHOLE_FISH, { whole: true }) : found;
}

function listedWeight(words) {
  const listed = longestEnding(WEIGHTS, words);
  const last = words.at(-1);
  const mayNameAPiece = !(listed?.length > 1) && (CUTS.has(last) || PIECE_WORD.test(last));
  const thing = mayNameAPiece && listedWeight(words.slice(0, -1));
  if (thing) return CUTS.has(last) ? cutFrom(thing, CUTS.get(last)) : thing;
  return listed && asDescribed(listed, words.join(' '));
}

function tinOf(words, weight) {
  if (weight?.container) return weight;
  const small = words.map((word) => SMALL_TINS.get(word)).find(Boolean);
  return ofPiece(small ?? USUAL_TIN, { container: true });
}

/**
 * Grams in a recipe's `piece` of a term, and in one as `sold`. Null when it has no typical weight.
 * `whole` things are packed in whole pieces, and a `container` piece is a tin, which `mayBeOne` of
 * the things in it instead.
 */
export function typicalWeight(key) {
  const named = thingLast(key);
  const words = named.split(' ');
  const measure = words.length > 1 && ROUGH_MEASURES.get(words.at(-1));
  if (measure) return { piece: measure, sold: listedWeight(words.slice(0, -1))?.sold };
  if (NO_LONGER_A_PIECE.test(named)) return null;

  const weight = listedWeight(words);
  if (/\b(?:tin|can)\b/.test(named)) return tinOf(words, weight);
  if (/\b(?:tinned|canned)\b/.test(named)) {
    const isTomato = words.at(-1) === 'tomato';
    if (weight?.container || (weight?.piece <= HEAVIEST_COUNTED_FROM_A_TIN && !isTomato))
      return weight;
    return { ...tinOf(words, weight), mayBeOne: !isTomato || words.includes('plum') };
  }
  return weight && ALL_OF_ONE.test(named) ? { ...weight, piece: weight.sold, whole: true } : weight;
}

/** Grams in a millilitre of a term, or null when that isn't known. */
export function densityOf(key) {
  const words = thingLast(key).split(' ');
  const last = words.at(-1);
  const listed = longestEnding(DENSITY, words);
  const isPart = !listed && PIECE_WORD.test(last);
  const density = (isPart ? longestEnding(DENSITY, words.slice(0, -1)) : listed)?.found ?? null;
  return GROUND.test(key) && !(density > GROUND_DENSITY) ? GROUND_DENSITY : density;
}
