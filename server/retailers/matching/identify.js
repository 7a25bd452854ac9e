import { groupBy } from '../../../core/lists.js';
import { FOODS } from './foods.js';
import { PIECES, PREPARATION } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf } from './words.js';

const PIECE = new Set(wordsOf(PIECES));
const PREPARING = new Set(wordsOf(PREPARATION));
// How much a word says about which food is meant: "dried red chilli" is first a dried chilli.
const TELLS = { thing: 4, cut: 4, changed: 3, variant: 2, unknown: 2, number: 2, plain: 1 };

const NAMES_ENDING = groupBy(
  FOODS.flatMap((food) => food.names.map((name) => ({ food, name }))),
  ({ name }) => name.at(-1),
);

/** True of a word that only says which piece of a food is meant, or what is done to it. */
export const isHandling = (word) => PIECE.has(word) || PREPARING.has(word);

const namesAThing = (word) => !isHandling(word) && ['thing', 'unknown'].includes(classOf(word));

/** True when what follows a food's name leaves it that food: "feta cheese", but not "lemon balm". */
function isTheThing({ food, name }, words) {
  const lastThing = name.findLast((word) => classOf(word) === 'thing') ?? name.at(-1);
  return words.slice(words.lastIndexOf(lastThing) + 1).every((word, at, after) => {
    if (name.includes(word)) return classOf(word) !== 'thing';
    if (food.rules.get(word) === 'allow' || food.names.flat().includes(word)) return true;
    // A name in another language may follow: "fish sauce nam pla".
    if (classOf(word) === 'unknown' && name.length > 1 && after.length > 1) return true;
    return !namesAThing(word) && (isHandling(word) || food.rules.get(word) !== 'refuse');
  });
}

function weightOf({ name }, words) {
  const told = name.reduce((sum, word) => sum + TELLS[classOf(word)], 0);
  // "Garlic cloves" are no cloves. Of equals, the name nearer the end wins.
  const isOnlyAPiece = name.length === 1 && isHandling(name[0]);
  return (isOnlyAPiece ? 0 : told) + words.lastIndexOf(name[0]) / 100;
}

/**
 * What some words ask for: the `name` of the thing, its `food` if the table has it, and the other
 * words, which describe it. A name's words may come in any order, as in "plain white flour".
 */
export function identify(words) {
  const [listed] = words
    .flatMap((word) => NAMES_ENDING.get(word) ?? [])
    .filter(({ name }) => name.every((word) => words.includes(word)))
    .filter((named) => isTheThing(named, words))
    .sort((a, b) => weightOf(b, words) - weightOf(a, words));
  const describes = (word) => isHandling(word) || ['plain', 'changed'].includes(classOf(word));
  const name = listed?.name ?? [words.findLast((word) => !describes(word)) ?? words.at(-1)];
  return { food: listed?.food, name, others: words.filter((word) => !name.includes(word)) };
}
