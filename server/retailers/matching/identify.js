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

const describes = (word) => isHandling(word) || ['plain', 'changed'].includes(classOf(word));

/** The words after a food's name, and whether each is still `ofIt`: "feta cheese", "mint leaf". */
function wordsAfter({ food, name }, words) {
  const lastThing = name.findLast((word) => classOf(word) === 'thing') ?? name.at(-1);
  const after = words.slice(words.lastIndexOf(lastThing) + 1);
  const isOfIt = (word) =>
    classOf(word) !== 'cut' &&
    (food.rules.get(word) === 'allow' || food.names.some((other) => other.includes(word)));
  return { after, ofIt: after.filter((word) => !name.includes(word) && isOfIt(word)) };
}

/** False when what follows a food's name makes another thing of it: "lemon balm", "banana leaf". */
function isTheThing({ food, name, after, ofIt }) {
  // A variety, a place or a name in another language may follow: "Brie de Meaux".
  const mayBeQualified =
    name.length > 1 ? after.length > 1 || !food.flavour : food.varietyAfter && !food.exact;
  return after.every((word) => {
    if (name.includes(word)) return classOf(word) !== 'thing';
    if (ofIt.includes(word) || isHandling(word)) return true;
    if (classOf(word) === 'unknown') return mayBeQualified;
    return classOf(word) !== 'thing' && food.rules.get(word) !== 'refuse';
  });
}

function weightOf({ food, name, ofIt }, words) {
  const told = (some) => some.reduce((sum, word) => sum + TELLS[classOf(word)], 0);
  const others = words.filter((word) => !name.includes(word));
  const fitting = others.filter((word) => ofIt.includes(word) || food.usually.includes(word));
  const clashing = others.filter((word) => food.rules.get(word) === 'refuse');
  // "Garlic cloves" are no cloves. Of equals, the name nearer the end wins.
  const isOnlyAPiece = name.length === 1 && isHandling(name[0]);
  return (
    (isOnlyAPiece ? 0 : told(name)) +
    told(fitting) * 0.75 -
    told(clashing) / 2 +
    words.lastIndexOf(name[0]) / 100
  );
}

/**
 * What some `words` ask for: the `name` of the thing, its `food` if the table has it, and the
 * `others`, which describe it. A name's words may come in any order, as in "plain white flour".
 */
export function identify(words) {
  const [listed] = words
    .flatMap((word) => NAMES_ENDING.get(word) ?? [])
    .filter(({ name }) => name.every((word) => words.includes(word)))
    .map((named) => ({ ...named, ...wordsAfter(named, words) }))
    .filter(isTheThing)
    .sort((a, b) => weightOf(b, words) - weightOf(a, words));
  // "Kumquat slices" are kumquats, but "light bulbs" are bulbs and "sandwich bags" bags.
  const last = words.findLast((word) => !isHandling(word) && classOf(word) !== 'changed');
  const name = listed?.name ?? [last && classOf(last) !== 'variant' ? last : words.at(-1)];
  const isSaid = (word) => name.includes(word) || (listed?.ofIt.includes(word) && !describes(word));
  return { words, food: listed?.food, name, others: words.filter((word) => !isSaid(word)) };
}
