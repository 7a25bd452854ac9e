import { brandFacts } from './brands.js';
import { spellName } from './spellName.js';
import {
  DAIRY_OR_EGG,
  HIDDEN_DAIRY,
  MEAT_OR_FISH,
  PLANTS_AFTER_ALL,
} from './vocabulary/animals.js';
import { wordsOf } from './vocabulary/lists.js';

const MEAT = new Set(wordsOf(MEAT_OR_FISH));
const DAIRY = new Set(wordsOf(DAIRY_OR_EGG));

/** What a list of words says a food comes from: 'meat' (or fish), 'dairyOrEgg' (or honey), or null. */
export function animalIn(words) {
  if (words.includes('vegan') || words.includes('plant')) return null;
  const text = words.join(' ');
  const mayBeAnimal = words.some((word) => MEAT.has(word) || DAIRY.has(word));
  const evidence = mayBeAnimal ? text.replace(PLANTS_AFTER_ALL, '').split(' ') : [];
  if (!words.includes('vegetarian') && evidence.some((word) => MEAT.has(word))) return 'meat';
  // Plain Quorn is bound with egg white.
  const hasDairy = evidence.some((word) => DAIRY.has(word) || word === 'quorn');
  return hasDairy || HIDDEN_DAIRY.test(text) ? 'dairyOrEgg' : null;
}

/** The same for a product, from its name. */
export function animalOf(productName) {
  const { tokens } = spellName(productName);
  return animalIn([...tokens, ...brandFacts(tokens)]);
}
