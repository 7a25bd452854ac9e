import { factsOf } from './factsOf.js';
import { readName } from './readName.js';
import { PACKING } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf } from './words.js';

// Marks against a product. Only those with the fewest are offered.
const LACKS_A_PREFERENCE = 1;
const UNSURE = 2;
const MORE_UNSURE = 0.25;
const SECOND_BEST = 3;
const FALLBACK = 4;
const MOST_MARKS = 9;
const WRONG = Infinity;

const MARKS = {
  allow: 0,
  second: SECOND_BEST,
  refuse: WRONG,
  plain: 0,
  number: 0,
  variant: SECOND_BEST,
  changed: WRONG,
  cut: WRONG,
  thing: WRONG,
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

const marksFor = (word, want) => MARKS[want.verdicts.get(word) ?? classOf(word)];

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

function isImplied(word, name, facts) {
  const says = (fact) => facts.includes(fact) || name.words.includes(fact);
  if (word === 'dried' && says('tinned')) return false;
  return facts.includes(word) || (IMPLIED_BY.get(word)?.some(says) ?? false);
}

/** English puts the thing itself last: "milk chocolate" is not "chocolate milk". */
function hasSameHead(phrase, positions, name) {
  const things = positions.filter((at, index) => at >= 0 && classOf(phrase[index]) === 'thing');
  const inMain = things.filter((at) => name.parts[at] !== 'note');
  // A food word in a guessed brand ("Cherry Tree Farm") only counts beside the rest of the phrase.
  if (things.length > 0 && things.every((at) => name.parts[at] === 'maker')) return false;
  return inMain.length === 0 ? things.length === 0 : Math.max(...inMain) === things.at(-1);
}

function marksForOtherWords(phrase, positions, name, want) {
  const end = Math.max(...positions);
  let marks = 0;
  let doubt = UNSURE;
  for (let at = 0; at < name.words.length && marks <= MOST_MARKS; at += 1) {
    const word = name.words[at];
    const part = name.parts[at];
    if (part === 'brand' || (phrase.includes(word) && part !== 'with')) continue;
    if (part === 'maker' && at < end && want.verdicts.get(word) !== 'refuse') continue;
    if (part === 'packing' && PACKED_IN.has(word)) continue;
    const known = marksFor(word, want);
    const inMain = part === 'main' || part === 'maker';
    if (known !== undefined) marks += known;
    else if (part === 'aside' || (want.openNames && inMain && at < end)) continue;
    // An unknown word before the thing may be its variety. After it, it is likely the real thing.
    else if (inMain && at > end && !want.openNames) return WRONG;
    else {
      marks += doubt;
      doubt = MORE_UNSURE;
    }
  }
  return marks;
}

function marksForPhrase(phrase, name, facts, want) {
  const positions = [];
  for (const word of phrase) {
    const at = positionOf(word, name);
    if (at < 0 && !isImplied(word, name, facts)) return WRONG;
    positions.push(at);
  }
  if (!want.anyOrder && !hasSameHead(phrase, positions, name)) return WRONG;
  let marks = marksForOtherWords(phrase, positions, name, want);
  for (const fact of facts) {
    if (!phrase.includes(fact) && !name.words.includes(fact)) marks += marksFor(fact, want) ?? 0;
  }
  return marks;
}

/** The marks against buying `product` for a want: 0 for the very thing, Infinity for a wrong one. */
export function judge(want, product) {
  const name = readName(product.productName);
  const { facts, size, count } = factsOf(product, name);
  let marks = WRONG;
  for (const phrase of want.phrases) {
    marks = Math.min(marks, marksForPhrase(phrase, name, facts, want));
  }
  for (const phrase of want.fallbacks) {
    marks = Math.min(marks, FALLBACK + marksForPhrase(phrase, name, facts, want));
  }
  if (marks === WRONG || (want.isVegan && product.animal)) return WRONG;

  const says = (word) => name.words.includes(word) || facts.includes(word);
  marks += want.preferred.filter((word) => !says(word)).length * LACKS_A_PREFERENCE;
  if (size < want.least || (size / count > want.most && !says('tinned'))) marks += SECOND_BEST;
  return marks > MOST_MARKS ? WRONG : marks;
}
