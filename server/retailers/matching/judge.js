import * as differs from './differences.js';
import { shownBy } from './factsOf.js';
import { anotherThingIn, weighLeftovers } from './leftovers.js';
import { mayBeAFlavour, whyALookAlike } from './lookAlikes.js';
import { readingOf } from './readName.js';
import { BORNE_OUT_BY } from './vocabulary/descriptions.js';
import { wordTable } from './vocabulary/lists.js';
import { classOf } from './words.js';

// Differences that add up to more than this make a wrong product.
const FURTHEST = 8;
// Pulses in a pack of about this size are tinned, whether or not it says so.
const USUAL_TIN = { size: 400, within: 25 };
const MOST_DIFFERENCES_SHOWN = 2;

const PROOFS = wordTable(BORNE_OUT_BY);
const NAMES_THE_PRODUCT = new Set(['main', 'note', 'maker']);

const wrong = (reason) => ({ verdict: 'wrong', reason, distance: Infinity });
const lacksTheWords = (want) => wrong(`it doesn't say "${want.title}"`);

const isBare = ({ name }, { words }) =>
  words.length === name.length && words.every((word, at) => word === name[at]);

function positionOf(word, { words, parts, classes }) {
  let elsewhere = -1;
  for (let at = words.length - 1; at >= 0; at -= 1) {
    if (words[at] !== word) continue;
    if (NAMES_THE_PRODUCT.has(parts[at])) return at;
    // A term may name a brand, but "Happy Egg" doesn't make a product an egg.
    if (['brand', 'aside'].includes(parts[at]) && classes[at] !== 'thing') elsewhere = at;
  }
  return elsewhere;
}

/** True when the pack, aisle or another word shows what the label leaves unsaid. */
function isBorneOut(word, { facts, says, pack }) {
  const isATin =
    says('tinned') || Math.abs(pack.size / pack.count - USUAL_TIN.size) <= USUAL_TIN.within;
  if (word === 'dried' && (isATin || says('<liquid>'))) return false;
  return facts.includes(word) || (PROOFS.get(word)?.some(says) ?? false);
}

/** English puts the thing itself last: "milk chocolate" is not "chocolate milk". */
function hasSameHead(phrase, positions, want, { words, parts }) {
  const things = positions.filter((at, index) => at >= 0 && classOf(phrase[index]) === 'thing');
  if (things.length === 0) return true;
  // "Cherry Tree Farm" sells no cherries, and "Wholegrain & Oat" is a loaf.
  if (things.every((at) => parts[at] === 'maker')) return false;
  const first = Math.min(...positions);
  const isInAPair = words[first - 1] === 'and' && !want.known.usually.includes(words[first - 2]);
  if (isInAPair && things[0] === first) return false;
  const named = things.filter((at) => parts[at] !== 'note');
  return named.length === 0 || Math.max(...named) === things.at(-1);
}

/** What the pack's size, its packing and its maker add, whichever phrase fits. */
function otherDifferences(want, shown) {
  const { pack, says, parts } = shown;
  const lacking = want.wished.filter((word) => !says(word) && !isBorneOut(word, shown));
  const isPackedOtherwise =
    (parts.includes('packing') || says('<fresh>')) && !want.packedIn.every(says);
  return [
    want.imitation && differs.imitation(want.imitation),
    lacking.length > 0 && differs.lacks(lacking, want),
    isPackedOtherwise && differs.otherPacking(want.packedIn),
    pack.size < want.sizes.least && !isBare(want, shown) && differs.smallPack(want),
    pack.size / pack.count > want.sizes.most && !says('tinned') && differs.LARGE_PACK,
    mayBeAFlavour(want, shown) && differs.MAY_BE_A_FLAVOUR,
  ].filter(Boolean);
}

function verdictOf(found, phrase) {
  // "Dried", "jar" and the cupboard aisle are one difference.
  const sorted = found.toSorted((a, b) => b.text.length - a.text.length);
  const sameAs = (difference) => difference.sameAs ?? difference.text;
  const differences = found.filter((one) => one === sorted.find((d) => sameAs(d) === sameAs(one)));
  if (differences.length === 0) {
    return { verdict: 'right', reason: `it is ${differs.inPlainWords(phrase)}`, distance: 0 };
  }
  const distance = differences.reduce((sum, difference) => sum + difference.distance, 0);
  const texts = differences.sort((a, b) => b.distance - a.distance).map(({ text }) => text);
  if (distance > FURTHEST) return wrong(`too many differences: ${texts.join('; ')}`);
  const difference = texts.slice(0, MOST_DIFFERENCES_SHOWN).join('; ');
  return { verdict: 'near', difference, reason: texts.join('; '), distance };
}

/** The verdict on a product as one phrase of a want. */
function judgeAs(phrase, want, shown) {
  const positions = phrase.map((word) => positionOf(word, shown));
  if (phrase.some((word, at) => positions[at] < 0 && !isBorneOut(word, shown)))
    return lacksTheWords(want);
  if (!want.known.anyOrder && !hasSameHead(phrase, positions, want, shown)) {
    return wrong('its words name another thing in this order');
  }
  const { refused, differences } = weighLeftovers(phrase, Math.max(...positions), want, shown);
  if (refused) return wrong(`"${refused}" makes it something else`);
  if (want.isVegan && shown.product.animal) return wrong('it is not vegan');
  const lookAlike = !isBare(want, shown) && whyALookAlike(want, shown);
  if (lookAlike) return wrong(lookAlike);
  const found = [...differences, ...otherDifferences(want, shown)];
  // Mere "rice" stands in for the usual kinds, but what else the name says is difference enough.
  const isOwnName = want.standsFor?.join() === want.name.join();
  const isTold = isOwnName && (found.length > 0 || isBare(want, shown));
  return verdictOf(want.standsFor && !isTold ? [...found, differs.standsIn(want)] : found, phrase);
}

/**
 * The `verdict` on a product for a want, 'right', 'near' or 'wrong', with its `reason` and its
 * `distance` from the very thing. A near one has a `difference`, in words for the shopper.
 */
export function judge(want, product) {
  const reading = readingOf(product);
  const other = anotherThingIn(reading, want);
  if (other) return wrong(`"${other}" makes it something else`);
  const mayBeSaid = (word) =>
    reading.words.includes(word) || reading.facts.includes(word) || PROOFS.has(word);
  const phrases = want.phrases.filter((phrase) => phrase.every(mayBeSaid));
  const verdict = nearest(phrases, (phrase) => judgeAs(phrase, want, shownBy(product)));
  return verdict ?? lacksTheWords(want);
}

/** The first of the verdicts on some choices that are least far from the very thing. */
export function nearest(choices, verdictOn) {
  let best;
  for (const choice of choices) {
    const next = verdictOn(choice);
    if (!best || next.distance < best.distance) best = next;
    if (best.distance === 0) break;
  }
  return best;
}
