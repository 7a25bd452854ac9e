/** Finds the words that name the thing in a chef's phrase, whose commas may be missing. */
import { foodNamed } from './foods.js';
import { identify } from './identify.js';
import { DISCARDED_PARTS, SHAPES } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf, DIET, isBreak, isThing } from './words.js';

const OPENS_A_REMARK = new Set(wordsOf('to in with from not without like if'));
const INSTRUCTS = new Set(
  wordsOf('off out left kept slit torn soaked picked straight scored intact'),
);
const DISCARDED = new Set(wordsOf(DISCARDED_PARTS));
const SHAPE = new Set(wordsOf(SHAPES));

// No food's name ends like "hulled" or "lengthways".
const instructs = (word) =>
  INSTRUCTS.has(word) || (classOf(word) === 'unknown' && /[^e]ed$|way$|wise$/.test(word));

/** "Haggis casing removed" and "strawberries hulled", without what is done to them. A diet stays. */
function withoutInstruction(words) {
  const thing = words.findIndex(isThing);
  let end = words.findIndex((word, at) => thing >= 0 && at > thing && instructs(word));
  // In "rum soaked raisins" the thing is still to come.
  if (end < 0 || identify(words.slice(end)).food) return words;
  // In "cumin seeds pounded" the seeds are the food.
  const isDiscarded = (at) => DISCARDED.has(words[at]) && !foodNamed(words.slice(at - 1, at + 1));
  while (end > thing + 1 && isDiscarded(end - 1)) end -= 1;
  return words.filter((word, at) => at < end || DIET.has(word));
}

/** "Rings of onion" are no onion rings, and an unknown "darne of salmon" is first of all salmon. */
function partOf(part, whole) {
  if (SHAPE.has(part.at(-1)) && identify(whole).food) return [...part.slice(0, -1), ...whole];
  return classOf(part.at(-1)) === 'unknown' ? [...part, ...whole] : [...whole, ...part];
}

/** "Leg of lamb" is sold as "lamb leg", but "cream of mushroom soup" as it is said. */
function thingFirst(words) {
  const of = words.indexOf('of');
  if (of < 1 || of === words.length - 1 || words.at(-1) === 'soup') return words;
  return partOf(words.slice(0, of), words.slice(of + 1)).filter((w) => classOf(w) !== 'number');
}

/** "Peppers from a jar" are tinned peppers, and "bones from a chicken" are chicken bones. */
function withOrigin(named, [from, ...origin]) {
  if (from !== 'from' || origin.length === 0) return named;
  const { food, name } = identify(origin);
  if (food) return foodNamed(named) ? named : [...name, ...named];
  return ['tinned', 'jar'].includes(origin.at(-1)) ? ['tinned', ...named] : named;
}

/** One choice of a term, as the words that have `named` the thing and the `remark` after them. */
export function splitChoice(words) {
  const end = words.findIndex((word, at) => at > 0 && (isBreak(word) || OPENS_A_REMARK.has(word)));
  const remark = end < 0 ? [] : words.slice(end);
  const opening = (end < 0 ? words : words.slice(0, end)).filter((word) => !isBreak(word));
  const named = thingFirst(withoutInstruction(opening));
  return { named: named.length > 0 ? withOrigin(named, remark) : [], remark };
}
