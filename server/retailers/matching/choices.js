import { foodNamed } from './foods.js';
import { identify } from './identify.js';
import { classOf, isThing } from './words.js';

const MOST_CHOICES = 4;
// "Or any other stock" and "or water" name nothing to look for.
const OPENS_A_VAGUE_CHOICE = /^(?:(?:a|any|some) )?(?:an)?(?:other|similar|any)\b|^(?:\w+ )?water$/;

const kindOf = (words) => identify(words).food?.kind;

/** The first of two choices, made whole: "prawn or seafood stock" asks for no prawns. */
function completed(first, last) {
  if (last.length < 2 || first.at(-1) === last.at(-1)) return first;
  for (let start = 1; start < last.length; start += 1) {
    const whole = [...first, ...last.slice(start)];
    const { name, food } = identify(whole);
    if (food && name.includes(first.at(-1)) && name.includes(last.at(-1))) return whole;
  }
  const isWhole = first.some(isThing);
  const madeFrom = last.slice(0, -1);
  if (!isWhole) return [...first, ...last.slice(foodNamed(last.slice(1)) ? 1 : -1)];
  // "Pancetta or streaky bacon" and "butter or olive oil" are whole, as unlike things are.
  if (!madeFrom.some(isThing) || first.at(-1) === last.at(-2)) return first;
  const isUnlike = kindOf(first) && kindOf(first) !== kindOf(madeFrom);
  return isUnlike ? first : [...first, last.at(-1)];
}

/** The choices in a term's words, each made whole. */
export function choicesOf(words) {
  const choices = ` ${words.join(' ')} `
    .split(' or ')
    .map((choice) => choice.split(' ').filter(Boolean))
    .filter((choice) => choice.length > 0)
    .slice(0, MOST_CHOICES);
  const last = choices.at(-1);
  return choices.flatMap((choice, at) => {
    if (at > 0 && OPENS_A_VAGUE_CHOICE.test(choice.join(' '))) return [];
    // "Lamb shoulder or leg"
    if (at > 0 && choice.every((word) => classOf(word) === 'cut')) {
      return [[...choices[0].slice(0, -1), ...choice]];
    }
    const isBeforeWater = last.at(-1) === 'water' && choice.some(isThing);
    return [choice === last || isBeforeWater ? choice : completed(choice, last)];
  });
}
