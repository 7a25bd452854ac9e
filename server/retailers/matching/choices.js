import { foodNamed } from './foods.js';
import { identify } from './identify.js';
import { classOf, isThing } from './words.js';

const MOST_CHOICES = 4;
// "Or any other stock" and "or water" name nothing to look for.
const IS_VAGUE =
  /^(?:a )?(?:any|other|another|similar|equivalent)\b|^(?:(?:cold|hot|boiling) )?water(?: from|$)/;

const describes = (word) => ['plain', 'variant', 'changed'].includes(classOf(word));
const kindOf = (words) => identify(words).food?.kind;

/** An earlier choice, made whole from the last: "prawn or seafood stock" asks for no prawns. */
function completedByLast(choice, last) {
  if (last.length < 2 || choice.at(-1) === last.at(-1)) return choice;
  // "Fresh or frozen soya beans"
  if (choice.every(describes) && !isThing(last[0])) return [...choice, ...last.slice(1)];
  const listed = last
    .map((_, at) => [...choice, ...last.slice(at + 1)])
    .find((whole) => {
      const { name, food } = identify(whole);
      return food && name.includes(choice.at(-1)) && name.includes(last.at(-1));
    });
  if (listed) return listed;
  if (!choice.some(isThing)) return [...choice, last.at(-1)];
  // "Pancetta or streaky bacon" is whole already, and so is a food unlike the other's source:
  // "butter or olive oil". In doubt it is completed, since the last choice is still there to buy.
  const source = last.slice(0, -1);
  const isUnlike = kindOf(choice) && kindOf(choice) !== kindOf(source);
  return isUnlike || !source.some(isThing) ? choice : [...choice, last.at(-1)];
}

/** A later choice, made whole from the first: "lamb shoulder or leg", "dried oregano or thyme". */
function completedByFirst(choice, first) {
  const isOnlyACut = choice.every((word) => classOf(word) === 'cut' || describes(word));
  if (isOnlyACut && !foodNamed(choice)) {
    return [...first.filter((word) => classOf(word) !== 'cut' && !describes(word)), ...choice];
  }
  const isDried = first[0] === 'dried' && first.length > 1 && choice.length === 1;
  return isDried ? ['dried', ...choice] : choice;
}

/** The choices in a term's words, each made whole. */
export function choicesOf(words) {
  const choices = ` ${words.join(' ')} `
    .split(' or ')
    .map((choice) => choice.split(' ').filter(Boolean))
    .filter((choice) => choice.length > 0)
    .slice(0, MOST_CHOICES);
  return choices.flatMap((choice, at) => {
    if (at > 0 && IS_VAGUE.test(choice.join(' '))) return [];
    const whole = at < choices.length - 1 ? completedByLast(choice, choices.at(-1)) : choice;
    return [at > 0 ? completedByFirst(whole, choices[0]) : whole];
  });
}
