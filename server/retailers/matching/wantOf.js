import { animalIn } from './animalOf.js';
import { readName } from './readName.js';
import { PREFERENCES, PREPARATION } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { DRINKS } from './vocabulary/things.js';
import { classOf } from './words.js';

const PREPARING = new Set(wordsOf(PREPARATION));
const DRINK = new Set(wordsOf(DRINKS));
const PREFERRED = new Set(wordsOf(PREFERENCES));

// Nothing is known of an unlisted ingredient's aisle or packaging.
const UNLISTED = {
  phrases: [],
  fallbacks: [],
  verdicts: new Map([
    ['tinned', 'allow'],
    ['dried', 'second'],
    ['<snacks>', 'second'],
  ]),
};

// Words that a word in the term brings with it.
const COMES_WITH = new Map([
  ['dried', wordsOf('<cupboard> <snacks> jar soft')],
  ['tinned', wordsOf('<cupboard> jar slice half chunk piece red pink')],
  ['ground', wordsOf('<cupboard> jar powder')],
  ['pickled', wordsOf('<cupboard> jar tinned')],
  ['vegan', wordsOf('plant vegetarian alternative style imitation frozen')],
  ['vegetarian', wordsOf('plant vegan alternative style frozen')],
]);
const NOT_FRESH = wordsOf('dried jar tinned frozen');

/** True of a word in a term that a right product need not have on its label. */
export const isOptional = (word) =>
  PREPARING.has(word) || PREFERRED.has(word) || classOf(word) === 'plain';

function verdictsFor(known, words) {
  const verdicts = new Map(known.verdicts);
  const allowed = words.flatMap((word) => [word, ...(COMES_WITH.get(word) ?? [])]);
  // A label that says "vegan" is an imitation only of what comes from an animal.
  const animal = animalIn(words);
  if (animal !== 'meat') allowed.push('vegetarian');
  if (!animal && !known.verdicts.has('vegan')) allowed.push('vegan');
  if (known === UNLISTED && words.some((word) => DRINK.has(word))) allowed.push('<drinks>');
  if (words.includes('fresh')) {
    NOT_FRESH.forEach((word) => verdicts.set(word, 'refuse'));
    if (known.verdicts.get('dried') === 'second') verdicts.set('<cupboard>', 'refuse');
    if (known.verdicts.get('dried') === 'allow') verdicts.set('<cupboard>', 'second');
    allowed.push('<fresh>');
  }
  allowed.forEach((word) => verdicts.set(word, 'allow'));
  return verdicts;
}

/**
 * One meaning of a term, ready to judge products by. `name` is the thing, `ingredient` its entry if
 * it has one, `modifiers` the words before it and `remarks` those after.
 */
export function wantOf({ ingredient, name, modifiers, remarks }) {
  const required = modifiers.filter((word) => !isOptional(word));
  const isAllowed = (word) => ingredient?.verdicts.get(word) === 'allow';
  // "Smoked bacon" is a kind of bacon, but "peanut butter" is no kind of butter.
  const isAnotherThing = required.some((word) => classOf(word) === 'thing' && !isAllowed(word));
  const known = ingredient && !isAnotherThing ? ingredient : UNLISTED;

  // A brand in the term may say what it is: "quorn mince".
  const implied = readName([...modifiers, ...name].join(' ')).facts;
  const words = [...modifiers, ...name, ...remarks, ...implied];
  const withRequired = (phrase) => [
    ...required.filter((word) => !phrase.includes(word)),
    ...phrase,
  ];
  const literal = required.length > 0 || known === UNLISTED ? [name] : [];
  // "Runny honey" and "ground mixed spice" are often labelled without the first word.
  const mayGoUnsaid = (word) =>
    isAllowed(word) && (classOf(word) === 'unknown' || word === 'ground');
  const unsaid = required.length > 0 && required.every(mayGoUnsaid) ? known.phrases : [];

  const phrases = [...literal, ...known.phrases].map(withRequired);
  const fallbacks = [...known.fallbacks.map(withRequired), ...unsaid];
  const shortest = Math.min(...phrases.map(({ length }) => length));
  const barest = [...phrases.filter(({ length }) => length === shortest), ...fallbacks];

  return {
    ...known,
    phrases,
    fallbacks,
    words: new Set([...phrases, ...fallbacks].flat()),
    bareWords: new Set(barest.flat().filter((word) => classOf(word) !== 'changed')),
    preferred: [...modifiers, ...remarks].filter(
      (word) => PREFERRED.has(word) || (remarks[0] === 'tinned' && remarks.includes(word)),
    ),
    // "Cooked rice" comes in packs that would be too small for rice.
    ...(required.some((word) => classOf(word) === 'changed') && { least: 0, tooSmall: 0 }),
    verdicts: verdictsFor(known, words),
    isVegan: words.includes('vegan'),
  };
}
