import { foodNamed } from './foods.js';
import { identify } from './identify.js';
import { classOf, isOutOfItsName, isThing } from './words.js';

const MOST_CHOICES = 4;
const WATER = /^(?:(?:cold|hot|boiling) )?water(?: from|$)/;
const ANY_OTHER = /^(?:an? )?(?:(?:any|other|another|similar|equivalent)(?: |$))+/;
// No label says whether one soft cheese is like another.
const ANY_CHEESE = /^(?:hard |soft )?cheese$/;

const describes = (word) => ['plain', 'variant', 'changed'].includes(classOf(word));
const kindOf = (words) => identify(words).food?.kind;

/** An earlier choice, made whole from the last: "prawn or seafood stock" asks for no prawns. */
function completedByLast(choice, last) {
  if (last.length < 2 || choice.at(-1) === last.at(-1)) return choice;
  // "Fresh or frozen soya beans", but not "caster or soft brown sugar".
  const onlyDescribes = choice.every((word) => describes(word) && !isOutOfItsName(word, []));
  if (onlyDescribes && !isThing(last[0])) return [...choice, ...last.slice(1)];
  const wholes = last.slice(1).map((_, at) => [...choice, ...last.slice(at + 1)]);
  const listed =
    wholes.find((whole) => foodNamed(whole)) ??
    wholes.find((whole) => {
      const { name, food } = identify(whole);
      return food && name.includes(choice.at(-1)) && name.includes(last.at(-1));
    });
  if (listed) return listed;
  // "Lamb shoulder or beef shin", "vegetable oil or clarified butter"
  if (choice.length > 1 && foodNamed(choice) && kindOf(last)) return choice;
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
  // "Black-eyed peas or beans" asks for no other beans.
  const whole = [...first.slice(0, -1), ...choice];
  if (!foodNamed(choice) && foodNamed(whole)) return whole;
  const isDried = first[0] === 'dried' && first.length > 1 && choice.length === 1;
  return isDried ? ['dried', ...choice] : choice;
}

/** A list that has lost its commas: "chicken veal or vegetable stock", "whisky rum or brandy". */
function listedApart(first, last) {
  if (first.length < 2 || identify(first).others.length < first.length - 1) return [first];
  const kind = kindOf(last);
  const isOfTheKind = (word) =>
    [[word], [word, last.at(-1)]].some((name) => foodNamed(name)?.kind === kind);
  return kind && first.every(isOfTheKind) ? first.map((word) => [word]) : [first];
}

/** What a later choice names: "or other dessert apples" does, "or water" and "or similar" don't. */
function namedBy(choice) {
  const text = choice.join(' ');
  if (WATER.test(text)) return [];
  if (!ANY_OTHER.test(text)) return [choice];
  const words = text.replace(ANY_OTHER, '').split(' ');
  const { food, name } = identify(words);
  return food && !ANY_CHEESE.test(name.join(' ')) ? [words] : [];
}

/** The choices in a term's words, each made whole. */
export function choicesOf(words) {
  const [first, ...later] = ` ${words.join(' ')} `
    .split(' or ')
    .map((choice) => choice.split(' ').filter(Boolean))
    .filter((choice) => choice.length > 0)
    .slice(0, MOST_CHOICES);
  if (later.length === 0) return first ? [first] : [];
  const last = later.at(-1);
  const earlier = [...listedApart(first, last), ...later.slice(0, -1).flatMap(namedBy)];
  const wholes = [...earlier.map((choice) => completedByLast(choice, last)), ...namedBy(last)];
  return wholes.map((whole, at) => (at > 0 ? completedByFirst(whole, first) : whole));
}
