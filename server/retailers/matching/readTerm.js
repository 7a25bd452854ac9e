import { LRUCache } from 'lru-cache';
import { plainTerm } from '../../../core/needTerm.js';
import { animalIn } from './animalOf.js';
import { choicesOf } from './choices.js';
import { foodNamed } from './foods.js';
import { identify, isHandling } from './identify.js';
import { respell } from './respell.js';
import { correctionOf } from './slips.js';
import { splitChoice } from './splitChoice.js';
import { wordsOf } from './vocabulary/lists.js';
import { wantOf } from './wantOf.js';
import { classOf, DIET, tokenise } from './words.js';

const MOST_LETTERS = 200;
const MOST_WORDS = 20;
// A term's key has lost its % sign.
const LEAN = /\b(?:[1-9]|10) ?%? fat\b/gi;
const NO_FAT = /\b0 ?%? fat\b/gi;
const PERCENTAGE = /\b[1-9]\d? ?%? (?:fat|cocoa(?: solids?)?)\b/gi;
const MADE_FROM_ONE_FOOD = new Set(wordsOf('puree pulp coulis compote mash crumb'));

const DIET_WITHOUT = { meat: 'vegetarian', dairyOrEgg: 'vegan' };

// "Pepper" has two meanings. A recipe's amount settles which (see core/needTerm.js).
const PEPPERS = [wordsOf('black pepper'), wordsOf('bell pepper')];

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

function wantsOfChoice(words) {
  const { named, remark } = splitChoice(words);
  if (named.length === 0) return [];
  const found = identify(named);
  const saysNoMore = (word) => isHandling(word) || classOf(word) === 'plain';
  if (found.name.join() === 'pepper' && found.others.every(saysNoMore)) {
    return PEPPERS.map((pepper) => wantOf(identify(pepper), remark));
  }
  return withOtherFoods(found, remark);
}

const wantsOf = (words) => choicesOf(words).flatMap(wantsOfChoice);

/**
 * What some words ask for with their slips put right. Unless that spells a food's name or a diet,
 * they may have been meant as typed: "marsh samphire" is no mash.
 */
function correctedWantsOf(words, slips, asTyped) {
  const corrected = wantsOf(respell(words.map((word) => correctionOf(word) ?? word)));
  const isSure = (word) => DIET.has(word) || corrected.some(({ name }) => name.includes(word));
  return slips.map(correctionOf).some(isSure) ? corrected : [...corrected, ...asTyped];
}

function read(term) {
  const text = plainTerm(
    term.replace(NO_FAT, ' low fat ').replace(LEAN, ' lean ').replace(PERCENTAGE, ' '),
  );
  const typed = tokenise(text).slice(0, MOST_WORDS);
  const opensWithQuantity = typed.length > 1 && /^[1-9]\d*$/.test(typed[0]);
  const words = respell(typed).slice(opensWithQuantity && typed[1] !== 'spice' ? 1 : 0);
  const slips = words.filter(correctionOf);
  const wants = wantsOf(words);
  return {
    wants,
    slips,
    correctedWants: slips.length > 0 ? correctedWantsOf(words, slips, wants) : [],
  };
}

const remembered = new LRUCache({ max: 1000, memoMethod: read });

/**
 * What a search term asks for, as one "want" for each choice or meaning. Where its words may be
 * `slips` in spelling, `correctedWants` are what it asks for with those put right.
 */
export const readTerm = (term) => remembered.memo(term.slice(0, MOST_LETTERS));
