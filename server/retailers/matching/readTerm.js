import { LRUCache } from 'lru-cache';
import { plainTerm } from '../../../core/needTerm.js';
import { ingredientNamed } from './ingredients/index.js';
import { respell } from './respell.js';
import { PIECES } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { NOT_FOOD } from './vocabulary/things.js';
import { isOptional, wantOf } from './wantOf.js';
import { classOf, isBreak, isThing, tokenise } from './words.js';

const PIECE = new Set(wordsOf(PIECES));
const HOUSEHOLD = new Set(wordsOf(NOT_FOOD));
// A term's key has lost its % sign.
const PERCENTAGE = /\b[1-9]\d? ?%? (?:fat|cocoa(?: solids?)?)\b/gi;
const OPENS_A_REMARK = new Set(['to', 'in']);

// A search for "pepper" has two meanings. A recipe's amount settles which (see core/needTerm.js).
const PEPPERS = [wordsOf('black pepper'), wordsOf('bell pepper')];

/** The words that name the ingredient, and what it comes in: "tuna" and "brine", but not "to serve". */
function splitRemark(words) {
  const end = words.findIndex((word, at) => at > 0 && (isBreak(word) || OPENS_A_REMARK.has(word)));
  const named = (end < 0 ? words : words.slice(0, end)).filter((word) => !isBreak(word));
  const remarks = words[end] === 'in' ? ['tinned', ...words.slice(end + 1)] : [];
  // "Leg of lamb" is sold as "lamb leg".
  const of = named.indexOf('of');
  if (of < 1 || of === named.length - 1) return { named, remarks };
  const after = named.slice(of + 1).filter((word) => classOf(word) !== 'number');
  const before = named
    .slice(0, of)
    .filter((word) => !isOptional(word) && classOf(word) !== 'number');
  // "Zest and juice of a lime" needs the lime itself.
  if (before.includes('zest')) return { named: after, remarks };
  return { named: [...after, ...before], remarks };
}

/** The first of two choices, made whole: "chicken or vegetable stock" is chicken stock. */
function firstChoice(words) {
  const or = words.indexOf('or');
  if (or < 1 || or === words.length - 1) return words;
  const [first, second] = [words.slice(0, or), words.slice(or + 1)];
  for (let start = 1; start < second.length; start += 1) {
    const completed = [...first, ...second.slice(start)];
    if (lookUp(completed)?.name.length > second.length - start) return completed;
  }
  return first.some(isThing) ? first : second;
}

/** The listed ingredient that the words end with, and the words before it. */
function lookUp(words) {
  for (let start = 0; start < words.length; start += 1) {
    const [modifiers, name] = [words.slice(0, start), words.slice(start)];
    const ingredient = ingredientNamed(name);
    if (!ingredient) continue;
    // "Boneless skinless thighs" are boneless thighs, which have an entry of their own.
    const kind = modifiers.find(
      (word) => classOf(word) === 'plain' && ingredientNamed([word, ...name]),
    );
    if (!kind) return { ingredient, name, modifiers };
    return lookUp([...modifiers.filter((word) => word !== kind), kind, ...name]);
  }
  return null;
}

/** As lookUp, but "garlic cloves" are garlic and "feta cheese" is feta. */
function identify(words, remarks) {
  const whole = lookUp(words);
  const shorter = whole?.name.length > 1 ? null : lookUp(words.slice(0, -1));
  const last = words.at(-1);
  if (!shorter || !(PIECE.has(last) || shorter.ingredient.verdicts.get(last) === 'allow')) {
    return whole && { ...whole, remarks };
  }
  // Any salmon will do for salmon fillets, but not any lamb for lamb neck.
  if (classOf(last) === 'cut')
    return { ...shorter, modifiers: [...shorter.modifiers, last], remarks };
  return { ...shorter, remarks: [last, ...remarks] };
}

/** "Onion finely chopped" as "finely chopped onion". */
function describedFirst(words) {
  const describes = (word) => isOptional(word) || ['variant', 'changed'].includes(classOf(word));
  const end = words.findLastIndex((word) => !describes(word)) + 1;
  return [...words.slice(end), ...words.slice(0, end)];
}

function read(term) {
  const words = firstChoice(respell(tokenise(plainTerm(term.replace(PERCENTAGE, ' ')))));
  const opensWithQuantity = words.length > 1 && /^[1-9]\d*$/.test(words[0]);
  const { named, remarks } = splitRemark(words.slice(opensWithQuantity ? 1 : 0));
  // No one product is both of "salt and pepper".
  if (named.length === 0 || /^(?:sea )?salt and .*pepper$/.test(named.join(' '))) return [];
  const found = identify(named, remarks) ?? identify(describedFirst(named), remarks);
  if (found?.ingredient.or)
    return [wantOf(found), wantOf({ ...lookUp(found.ingredient.or), remarks })];
  if (found) return [wantOf(found)];

  const modifiers = named.slice(0, -1);
  if (named.at(-1) === 'pepper' && modifiers.every(isOptional)) {
    return PEPPERS.map((pepper) => wantOf({ ...lookUp(pepper), remarks }));
  }
  const isFood = named.some(isThing) && !named.some((word) => HOUSEHOLD.has(word));
  if (isFood) return [wantOf({ name: named.slice(-1), modifiers, remarks })];

  // Of anything but a known food, every word counts and any aisle may hold it.
  const name = named.filter((word, at) => at > 0 || word !== 'fresh' || named.length === 1);
  const want = wantOf({ name, modifiers: [], remarks });
  for (const aisle of ['<nonfood>', '<prepared>', '<drinks>']) want.verdicts.set(aisle, 'second');
  return [want];
}

const remembered = new LRUCache({ max: 5000, memoMethod: read });

/**
 * What a search term asks for, as one "want" per meaning. A product fits a want when its name holds
 * one of the `phrases` (or `fallbacks`) and its other words pass the `verdicts`.
 */
export const readTerm = (term) => remembered.memo(term);
