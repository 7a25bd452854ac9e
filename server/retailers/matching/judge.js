import { aisleFacts, factsOf } from './factsOf.js';
import { isAColour, isAFlavour, isInTheSingular, mayBeAFlavour } from './flavours.js';
import { readName } from './readName.js';
import { PACKING } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf } from './words.js';

// Marks against a product, for the first fault of a kind and for each one after.
const UNSURE = [2, 0.25];
const SECOND_BEST = [3, 1.5];
const FALLBACK = 4;
const UNPROVEN = 5;
const LACKS_A_PREFERENCE = 1;
const MOST_MARKS = 6.5;
const WRONG = Infinity;

const USUAL_VERDICTS = {
  plain: 'allow',
  number: 'allow',
  variant: 'second',
  changed: 'refuse',
  cut: 'refuse',
  thing: 'refuse',
  unknown: 'unsure',
};
const PACKED_IN = new Set(wordsOf(PACKING));
const NAMES_THE_PRODUCT = new Set(['main', 'note', 'maker']);

// Facts that bear out a word of the term when the label leaves it unsaid.
const IMPLIED_BY = new Map([
  ['dried', ['jar', '<cupboard>']],
  ['tinned', ['<cupboard>']],
  ['vegan', ['plant']],
  ['vegetarian', ['vegan', 'plant']],
]);

const verdictOn = (word, want) => want.verdicts.get(word) ?? USUAL_VERDICTS[classOf(word)];
const marksOf = (count, [first, further]) => (count === 0 ? 0 : first + (count - 1) * further);

function positionOf(word, { words, parts }) {
  let inBrand = -1;
  for (let at = words.length - 1; at >= 0; at -= 1) {
    if (words[at] !== word) continue;
    if (NAMES_THE_PRODUCT.has(parts[at])) return at;
    // A term may name a brand, but "Happy Egg" doesn't make a product an egg.
    if (parts[at] === 'brand' && classOf(word) !== 'thing') inBrand = at;
  }
  return inBrand;
}

function isImplied(word, says) {
  if (word === 'dried' && says('tinned')) return false;
  return IMPLIED_BY.get(word)?.some(says) ?? false;
}

/** English puts the thing itself last: "milk chocolate" is not "chocolate milk". */
function hasSameHead(phrase, positions, { words, parts }) {
  const things = positions.filter((at, index) => at >= 0 && classOf(phrase[index]) === 'thing');
  if (things.length === 0) return true;
  // "Cherry Tree Farm" sells no cherries, and "Wholegrain & Oat" is a loaf.
  if (things.every((at) => parts[at] === 'maker')) return false;
  if (words[Math.min(...positions) - 1] === 'and' && things[0] === Math.min(...positions))
    return false;
  return Math.max(...things.filter((at) => parts[at] !== 'note')) === things.at(-1);
}

/** The verdict on a word of the name that the phrase doesn't account for. */
function verdictOnLeftover(word, part, isAfterThing, want) {
  const verdict = verdictOn(word, want);
  if (part === 'brand' || (part === 'packing' && PACKED_IN.has(word))) return 'allow';
  if (part === 'maker' && !isAfterThing)
    return want.verdicts.get(word) === 'refuse' ? verdict : 'allow';
  if (verdict !== 'unsure') return verdict;
  if (part === 'aside') return 'allow';
  if (part === 'with') return 'refuse';
  if (part !== 'main' && part !== 'maker') return verdict;
  // An unknown word before the thing may be its variety. After it, it is likely the real thing.
  if (isAfterThing) return want.openNames ? verdict : 'refuse';
  return want.openNames ? 'allow' : verdict;
}

function marksForPhrase(phrase, { name, facts, aisles, says }, want) {
  const positions = [];
  for (const word of phrase) {
    const at = positionOf(word, name);
    if (at < 0 && !facts.includes(word) && !isImplied(word, says)) return WRONG;
    positions.push(at);
  }
  if (!want.anyOrder && !hasSameHead(phrase, positions, name)) return WRONG;

  const end = Math.max(...positions);
  const tally = { allow: 0, unsure: 0, second: 0, refuse: 0 };
  for (let at = 0; at < name.words.length; at += 1) {
    const word = name.words[at];
    if (phrase.includes(word) && name.parts[at] !== 'with') continue;
    tally[verdictOnLeftover(word, name.parts[at], at > end, want)] += 1;
    if (tally.refuse > 0) return WRONG;
  }

  // A name that is the phrase and nothing else outweighs an odd choice of food aisle.
  const isExact = name.words.every((word) => phrase.includes(word));
  for (const fact of facts) {
    if (phrase.includes(fact) || name.words.includes(fact)) continue;
    const verdict = verdictOn(fact, want);
    const isExcused = isExact && aisles.includes(fact) && fact !== '<nonfood>';
    tally[isExcused && verdict === 'refuse' ? 'second' : verdict] += 1;
  }
  if (tally.refuse > 0) return WRONG;
  return marksOf(tally.unsure, UNSURE) + marksOf(tally.second, SECOND_BEST);
}

/** A quick way out for most candidates, before their aisle and pack are read. */
function namesAnotherThing({ words, parts }, want) {
  return words.some(
    (word, at) =>
      parts[at] === 'main' && !want.words.has(word) && verdictOn(word, want) === 'refuse',
  );
}

/** True when the words fit, but the pack or maker shows that the product is something else. */
function isLookAlike(product, want, pack, says) {
  if (want.provisos?.some(([word, proofs]) => says(word) && !proofs.some(says))) return true;
  if (says('<ownlabel>')) return false;
  return (
    pack.size <= want.tooSmall ||
    isInTheSingular(product, want, pack) ||
    isAFlavour(product, want, pack) ||
    isAColour(product, want, pack)
  );
}

/** The marks against buying `product` for a want: 0 for the very thing, Infinity for a wrong one. */
export function judge(want, product) {
  const name = readName(product.productName);
  if (namesAnotherThing(name, want)) return WRONG;
  const { facts, pack } = factsOf(product, name);
  const says = (word) => name.words.includes(word) || facts.includes(word);
  const shown = { name, facts, says, aisles: aisleFacts(product.category) };

  let marks = WRONG;
  for (const phrase of want.phrases) marks = Math.min(marks, marksForPhrase(phrase, shown, want));
  for (const phrase of want.fallbacks) {
    marks = Math.min(marks, FALLBACK + marksForPhrase(phrase, shown, want));
  }
  if (marks === WRONG || (want.isVegan && product.animal)) return WRONG;
  // Unless the name is no more than the term itself, doubts add up to a wrong product.
  const isBare = want.names?.some((words) => words.join() === name.words.join());
  if (!isBare && (marks > MOST_MARKS || isLookAlike(product, want, pack, says))) return WRONG;
  // With no size and no aisle to vouch for it, "Zorba Sage" may as well be a colour.
  const isUnproven = !product.packSize && shown.aisles.length === 0 && want.bareWords.size === 1;
  if (isUnproven && mayBeAFlavour(product, want)) marks += UNPROVEN;

  const isOddSize =
    pack.size < want.least || (pack.size / pack.count > want.most && !says('tinned'));
  const lacking = want.preferred.filter((word) => !says(word)).length;
  return marks + lacking * LACKS_A_PREFERENCE + marksOf(Number(isOddSize), SECOND_BEST);
}
