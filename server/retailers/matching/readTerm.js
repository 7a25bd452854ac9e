import { LRUCache } from 'lru-cache';
import { termKey } from '../../../core/terms.js';
import { animalIn } from './animalOf.js';
import { ingredientNamed } from './ingredients/index.js';
import { respell } from './respell.js';
import { PIECES, PREPARATION } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf, isBreak, tokenise } from './words.js';

const PREPARING = new Set(wordsOf(PREPARATION));
const PIECE = new Set(wordsOf(PIECES));
const NICE_TO_HAVE = new Set(
  wordsOf('lowfat lowsalt lowsugar baby mini dry soft hot flat young frozen'),
);
const OPENS_A_REMARK = new Set(['for', 'to', 'plus', 'or', 'in', 'such']);

// A word with two meanings. The amount tells them apart when packs are counted.
const MEANINGS = new Map([
  [
    'pepper',
    [
      ['black', 'pepper'],
      ['bell', 'pepper'],
    ],
  ],
]);

// Nothing is known of an unlisted ingredient's aisle or packaging.
const UNLISTED = {
  phrases: [],
  fallbacks: [],
  verdicts: new Map([
    ['tinned', 'allow'],
    ['dried', 'second'],
    ['<snacks>', 'second'],
    ['<drinks>', 'second'],
  ]),
};
const KEEPS_FOR_MONTHS = ['<cupboard>', 'jar', '<snacks>'];
const NOT_FRESH = ['dried', 'jar', 'tinned', 'frozen'];

/** The words that name the ingredient, and those of a remark such as "in brine" or ", to serve". */
function splitRemark(words) {
  const end = words.findIndex((word, at) => at > 0 && (isBreak(word) || OPENS_A_REMARK.has(word)));
  const named = (end < 0 ? words : words.slice(0, end)).filter((word) => !isBreak(word));
  const packing = words[end] === 'in' ? words.slice(end + 1) : [];
  // "Leg of lamb" is sold as "lamb leg".
  const of = named.indexOf('of');
  if (of < 1) return { named, packing };
  const after = named.slice(of + 1).filter((word) => classOf(word) !== 'number');
  const before = named.slice(0, of).filter((word) => !PREPARING.has(word));
  return { named: [...after, ...before], packing };
}

/** The listed ingredient that the words end with, and the words before it. */
function lookUp(words) {
  for (let start = 0; start < words.length; start += 1) {
    const rest = words.slice(start);
    const ingredient = ingredientNamed(rest);
    if (ingredient || MEANINGS.has(rest.join(' '))) {
      return { ingredient, name: rest, modifiers: words.slice(0, start) };
    }
  }
  return null;
}

/** As lookUp, but "garlic cloves" are garlic and "cheddar cheese" is cheddar. */
function identify(words) {
  const whole = lookUp(words);
  const last = words.at(-1);
  const shorter = words.length > 1 && lookUp(words.slice(0, -1));
  if (!shorter?.ingredient || whole?.name.length > 1) return whole;
  const isSameThing = PIECE.has(last) || shorter.ingredient.verdicts.get(last) === 'allow';
  if (!isSameThing) return whole;
  return { ...shorter, piece: last };
}

function wantOf({ ingredient, name, modifiers, piece }, packing) {
  const isOptional = (word) =>
    PREPARING.has(word) || NICE_TO_HAVE.has(word) || classOf(word) === 'plain';
  const required = modifiers.filter((word) => !isOptional(word));
  // "Peanut butter" is no kind of butter, but "smoked bacon" is a kind of bacon.
  const isAnotherThing = required.some(
    (word) => classOf(word) === 'thing' && ingredient?.verdicts.get(word) !== 'allow',
  );
  const known = ingredient && !isAnotherThing ? ingredient : UNLISTED;

  const verdicts = new Map(known.verdicts);
  const allow = (word) => verdicts.set(word, 'allow');
  [...modifiers.filter((word) => word !== 'fresh'), ...packing].forEach(allow);
  if (piece) allow(piece);
  if (modifiers.includes('dried') || modifiers.includes('tinned')) KEEPS_FOR_MONTHS.forEach(allow);
  if (modifiers.includes('tinned')) wordsOf('slice half chunk piece red pink').forEach(allow);
  if (modifiers.includes('ground')) allow('powder');
  if (modifiers.includes('fresh')) {
    NOT_FRESH.forEach((word) => verdicts.set(word, 'refuse'));
    if (known.verdicts.get('dried')) verdicts.set('<cupboard>', 'refuse');
  }

  // A label that says "vegan" is an imitation only of what comes from an animal.
  const words = [...modifiers, ...name];
  const isMeatFree = words.includes('vegan') || words.includes('vegetarian');
  const animal = animalIn(words);
  if (!animal) ['vegan', 'vegetarian'].forEach(allow);
  else if (animal === 'dairyOrEgg') allow('vegetarian');
  if (isMeatFree) wordsOf('vegan alternative style imitation frozen').forEach(allow);

  const withRequired = (phrase) => [
    ...required.filter((word) => !phrase.includes(word)),
    ...phrase,
  ];
  const literal = required.length > 0 || known === UNLISTED ? [name] : [];
  const fresh = known.verdicts.has('<fresh>') && modifiers.includes('fresh') ? ['<fresh>'] : [];
  fresh.forEach(allow);
  return {
    ...known,
    phrases: [...literal, ...known.phrases].map(withRequired),
    fallbacks: known.fallbacks.map(withRequired),
    // "Fresh" goes without saying on most labels.
    preferred: [...modifiers, ...packing, ...fresh].filter(
      (word) => !required.includes(word) && !PREPARING.has(word) && word !== 'fresh',
    ),
    least: modifiers.some((word) => classOf(word) === 'changed') ? undefined : known.least,
    verdicts,
    animal,
    isVegan: words.includes('vegan'),
  };
}

function read(term) {
  const { named, packing } = splitRemark(respell(tokenise(term)));
  if (named.length === 0) return [];
  const found = identify(named);
  if (found && !found.ingredient) {
    const isBare = found.modifiers.every(
      (word) => PREPARING.has(word) || classOf(word) === 'plain',
    );
    if (isBare) return MEANINGS.get(found.name[0]).map((words) => wantOf(lookUp(words), packing));
  }
  if (found) return [wantOf(found, packing)];

  // Where no word is a known food, every word counts and any aisle may hold it.
  const isFood = named.some((word) => classOf(word) === 'thing' || classOf(word) === 'cut');
  if (isFood) return [wantOf({ name: named.slice(-1), modifiers: named.slice(0, -1) }, packing)];
  const want = wantOf({ name: named, modifiers: [] }, packing);
  want.verdicts.set('<nonfood>', 'second').set('<prepared>', 'second');
  return [want];
}

const remembered = new LRUCache({ max: 5000, memoMethod: read });

/**
 * What a search term asks for, as one "want" per meaning. A product fits a want when its name holds
 * one of the `phrases` (or `fallbacks`) and its other words pass the `verdicts`.
 */
export const readTerm = (term) => (termKey(term) ? remembered.memo(term) : []);
