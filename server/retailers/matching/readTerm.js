import { LRUCache } from 'lru-cache';
import { plainTerm } from '../../../core/needTerm.js';
import { animalIn } from './animalOf.js';
import { choicesOf } from './choices.js';
import { foodNamed } from './foods.js';
import { identify, isHandling } from './identify.js';
import { respell } from './respell.js';
import { correctionOf } from './slips.js';
import { wordsOf } from './vocabulary/lists.js';
import { wantOf } from './wantOf.js';
import { classOf, isBreak, tokenise } from './words.js';

const MOST_LETTERS = 200;
const MOST_WORDS = 20;
// A term's key has lost its % sign.
const LEAN = /\b(?:[1-9]|10) ?%? fat\b/gi;
const NO_FAT = /\b0 ?%? fat\b/gi;
const PERCENTAGE = /\b[1-9]\d? ?%? (?:fat|cocoa(?: solids?)?)\b/gi;
const OPENS_A_REMARK = new Set(wordsOf('to in with from not without like'));
const MADE_FROM_ONE_FOOD = new Set(wordsOf('puree pulp coulis compote mash crumb'));

const DIET_WITHOUT = { meat: 'vegetarian', dairyOrEgg: 'vegan' };

// "Pepper" has two meanings. A recipe's amount settles which (see core/needTerm.js).
const PEPPERS = [wordsOf('black pepper'), wordsOf('bell pepper')];

/** "Leg of lamb" is sold as "lamb leg", but "cream of mushroom soup" as it is said. */
function thingFirst(words) {
  const of = words.indexOf('of');
  if (of < 1 || of === words.length - 1 || words.at(-1) === 'soup') return words;
  return [...words.slice(of + 1), ...words.slice(0, of)].filter((w) => classOf(w) !== 'number');
}

/** A vegan meal that asks for pesto needs vegan pesto on the shelf. */
function imitationsOf({ food, words }, remark) {
  const diet = food.imitated && DIET_WITHOUT[animalIn(words)];
  return diet ? [{ ...wantOf(identify([diet, ...words]), remark), imitation: diet }] : [];
}

/** A purée or crumbs that the table doesn't list can be made at home, so the plain food is near. */
function sourcesOf({ words }, remark) {
  if (!MADE_FROM_ONE_FOOD.has(words.at(-1)) || words.length < 2) return [];
  const source = identify(words.slice(0, -1));
  return source.food ? [wantOf(source, remark, [...source.name, words.at(-1)])] : [];
}

/** The want for a meaning, then those for the foods that do as well, or nearly. */
function withOtherFoods(meaning, remark) {
  const want = wantOf(meaning, remark);
  if (want.known !== meaning.food) return [want, ...sourcesOf(meaning, remark)];
  const wantAs = (name, standsFor) => {
    // A phrase with no other row is judged by the wanted food's.
    const isAnother = ![undefined, meaning.food].includes(foodNamed(name));
    const food = isAnother ? foodNamed(name) : { ...meaning.food, only: [name], sold: [] };
    const isSaid = (word) => name.includes(word) || meaning.food.usually.includes(word);
    const others = meaning.others.filter((word) => !isSaid(word));
    return wantOf({ ...meaning, name, food, others }, remark, standsFor);
  };
  return [
    want,
    ...meaning.food.or.map((name) => wantAs(name)),
    ...meaning.food.instead.map((name) => wantAs(name, meaning.name)),
    ...imitationsOf(meaning, remark),
  ];
}

/** "Peppers from a jar" are tinned peppers, and "bones from a chicken" are chicken bones. */
function withOrigin(named, [from, ...origin]) {
  if (from !== 'from' || origin.length === 0) return named;
  const { food, name } = identify(origin);
  if (food) return foodNamed(named) ? named : [...name, ...named];
  return ['tinned', 'jar'].includes(origin.at(-1)) ? ['tinned', ...named] : named;
}

function wantsOfChoice(words) {
  const end = words.findIndex((word, at) => at > 0 && (isBreak(word) || OPENS_A_REMARK.has(word)));
  const named = thingFirst((end < 0 ? words : words.slice(0, end)).filter((w) => !isBreak(w)));
  if (named.length === 0) return [];
  const remark = end < 0 ? [] : words.slice(end);
  const found = identify(withOrigin(named, remark));
  const saysNoMore = (word) => isHandling(word) || classOf(word) === 'plain';
  if (found.name.join() === 'pepper' && found.others.every(saysNoMore)) {
    return PEPPERS.map((pepper) => wantOf(identify(pepper), remark));
  }
  return withOtherFoods(found, remark);
}

function read(term) {
  const text = plainTerm(
    term.replace(NO_FAT, ' low fat ').replace(LEAN, ' lean ').replace(PERCENTAGE, ' '),
  );
  const typed = tokenise(text).slice(0, MOST_WORDS);
  const opensWithQuantity = typed.length > 1 && /^[1-9]\d*$/.test(typed[0]);
  const words = respell(typed).slice(opensWithQuantity && typed[1] !== 'spice' ? 1 : 0);
  const wantsOf = (spelled) => choicesOf(spelled).flatMap(wantsOfChoice);
  const slips = words.filter(correctionOf);
  const corrected = respell(words.map((word) => correctionOf(word) ?? word));
  return {
    wants: wantsOf(words),
    slips,
    correctedWants: slips.length > 0 ? wantsOf(corrected) : [],
  };
}

const remembered = new LRUCache({ max: 1000, memoMethod: read });

/**
 * What a search term asks for, as one "want" for each choice or meaning. Where its words may be
 * `slips` in spelling, `correctedWants` are what it asks for with those put right.
 */
export const readTerm = (term) => remembered.memo(term.slice(0, MOST_LETTERS));
