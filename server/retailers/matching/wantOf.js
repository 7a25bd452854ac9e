import { animalIn } from './animalOf.js';
import { brandFacts } from './brands.js';
import { isHandling } from './identify.js';
import {
  COMES_WITH,
  CUISINES,
  DONE_AT_HOME,
  KINDS_OF_FOOD,
  OPPOSITES,
  PREFERENCES,
  TASTES,
  VARIANT,
} from './vocabulary/descriptions.js';
import { wordsOf, wordTable } from './vocabulary/lists.js';
import { DRINKS } from './vocabulary/things.js';
import { classOf, DIET, HOUSEHOLD, isThing } from './words.js';

const VARIETY = new Set(wordsOf(VARIANT));
const CUISINE = new Set(wordsOf(CUISINES));
const HOME_MADE = new Set(wordsOf(DONE_AT_HOME));
const PREFERRED = new Set(wordsOf(PREFERENCES));
const TASTE = new Set(wordsOf(TASTES));
const OF_ANYTHING = new Set(wordsOf('sauce paste spread soup powder mix juice seasoning'));
const DRINK = new Set(wordsOf(DRINKS));
const BRINGS = wordTable(COMES_WITH);
const OPPOSED = wordTable(OPPOSITES);

const changesIt = (word) => classOf(word) === 'changed';
const unlisted = (rules) => ({ usually: [], rules: new Map(Object.entries(rules)) });
// Nothing is known of an unlisted food's aisle or packaging, and still less of any other thing's.
const UNLISTED_FOOD = unlisted({
  tinned: 'allow',
  dried: 'near',
  '<snacks>': 'allow',
  style: 'allow',
  flavour: 'near',
  drink: 'near',
});
const UNLISTED_THING = unlisted({
  ...Object.fromEntries(UNLISTED_FOOD.rules),
  '<nonfood>': 'allow',
  '<prepared>': 'allow',
  '<drinks>': 'allow',
  bag: 'near',
  ...Object.fromEntries(wordsOf(KINDS_OF_FOOD).map((word) => [word, 'allow'])),
});

/**
 * What becomes of a describing word: a product must have it ('needed'), is near without it
 * ('wished'), or does as well without it ('dropped').
 */
function fateOf(word, { food, name, others, words }) {
  const wordClass = classOf(word);
  const rule = food?.rules.get(word);
  if (DIET.has(word)) return 'needed';
  if (food?.usually.includes(word) || isHandling(word)) return 'dropped';
  if (food && TASTE.has(word)) return 'dropped';
  if (rule === 'refuse' && wordClass === 'variant') return 'needed';
  // A second name for the same food adds nothing: "rolled porridge oats".
  const isSaid = (other) => other.at(-1) === word || other.every((one) => words.includes(one));
  if (food?.names.some((other) => other.includes(word) && isSaid(other))) return 'dropped';
  if (word === 'fresh' && food?.rules.get('<fresh>') === 'near') return 'wished';
  if (PREFERRED.has(word) || (word === 'dried' && rule === 'near')) return 'wished';
  if (OPPOSED.has(word) || wordClass === 'plain' || (food && CUISINE.has(word))) return 'dropped';
  if (word === 'mince' && !animalIn(name)) return 'dropped';
  // A word known only from other foods' names says which thing this is: "pickling juice".
  if (!food && wordClass === 'variant' && !VARIETY.has(word)) return 'needed';
  // Without its colour, "green sauce" would be any sauce.
  if (!food && wordClass === 'variant' && OF_ANYTHING.has(name[0]) && !others.some(isThing))
    return 'needed';
  if (wordClass === 'variant' || (food && HOME_MADE.has(word))) return 'wished';
  if (wordClass === 'thing' && (rule === 'allow' || food?.anyKind)) return 'wished';
  if (wordClass === 'changed' && rule === 'allow' && word !== 'smoked') return 'wished';
  // Without its unknown word, "ponzu sauce" would be any sauce.
  const isNamedWithout = food ? !food.exact : others.some(isThing);
  return ['unknown', 'number'].includes(wordClass) && isNamedWithout ? 'wished' : 'needed';
}

/** What is known of the thing: its own row, its kind's ("pear cider", "beef shin"), or nothing. */
function knowledgeOf({ food, name }, needed) {
  // A gammon joint is still gammon.
  const isItsCut = (word) => classOf(word) === 'cut' && food?.rules.get(word) === 'allow';
  const isAnother = needed.some(
    (word) => (isThing(word) && !isItsCut(word)) || classOf(word) === 'unknown',
  );
  if (food) return isAnother ? food.kind : food;
  const words = [...needed, ...name];
  const isFood = words.some(isThing) && !words.some((word) => HOUSEHOLD.has(word));
  return isFood ? UNLISTED_FOOD : UNLISTED_THING;
}

/** The rules that a term's own words add to its food's. */
function rulesOf(words, known, isChanged) {
  const rules = new Map();
  const isRefused = (word) => (known.rules.get(word) ?? (changesIt(word) && 'refuse')) === 'refuse';
  const set = (rule, list = []) => list.forEach((word) => rules.set(word, rule));
  // A label that says "vegan" is an imitation only of what comes from an animal.
  const animal = animalIn(words);
  if (animal !== 'meat') set('allow', ['vegetarian']);
  if (!animal && !known.rules.has('vegan')) set('allow', ['vegan']);
  if (!known.names && words.some((word) => DRINK.has(word))) set('allow', ['<drinks>']);
  if (isChanged) set('allow', ['<cupboard>', '<chilled>', 'jar']);
  if (words.some((word) => classOf(word) === 'cut')) set('allow', ['joint', 'fillet']);
  for (const word of words.filter((one) => !known.usually.includes(one))) {
    set(
      'near',
      OPPOSED.get(word)?.filter((other) => !isRefused(other)),
    );
  }
  // In the cupboard aisle, a dried herb or a tin of sweetcorn needn't say that it is one.
  const keeps = ['dried', '<cupboard>'].some((form) => known.rules.get(form) === 'allow');
  if (words.includes('fresh') && keeps) set('near', ['<cupboard>']);
  for (const word of words) set('allow', [word, ...(BRINGS.get(word) ?? [])]);
  return rules;
}

/** The phrases of which a product must have one. */
function phrasesOf({ food, name }, known, needed, wished) {
  const withNeeded = (phrase) => [...needed.filter((word) => !phrase.includes(word)), ...phrase];
  if (known !== food) {
    // "Kasseri cheese" may be labelled without the word cheese.
    const mayGoUnsaid = needed.length > 0 && known.usually.includes(name.join(' '));
    return [mayGoUnsaid ? needed : withNeeded(name)];
  }
  // "Dried coconut" may be sold under its own words, whatever plain coconut is sold under.
  const isLiteral = needed.length > 0 || wished.some((word) => classOf(word) === 'unknown');
  return [...(isLiteral ? [name] : []), ...(food.only ?? food.names), ...food.sold].map(withNeeded);
}

/** The pack sizes to expect. Dried mango comes in packs that would be too small for a mango. */
function sizesOf(known, isChanged, others) {
  if (known.leastDried && others.includes('dried')) return { least: known.leastDried };
  return isChanged ? {} : known;
}

/**
 * One meaning of a term, ready to judge products by. A product must have the words of one of the
 * `phrases`, and is near if it lacks any that are `wished`. `ruleFor` says what any other word does
 * to it, if not the usual, and `known` is its row of the food table. With `standsFor`, the name of
 * another food, it is near at best.
 */
export function wantOf(meaning, remark, standsFor) {
  const { name, others } = meaning;
  const withFate = (fate) => others.filter((word) => fateOf(word, meaning) === fate);
  const isAnAddition = (word) => isThing(word) && !meaning.food?.usually.includes(word);
  const additions = remark[0] === 'with' ? remark.filter(isAnAddition) : [];
  // A brand may say the diet: "Quorn mince" is never beef.
  const diets = brandFacts(meaning.words).filter((fact) => DIET.has(fact));
  const needed = [...new Set([...diets, ...withFate('needed')])];
  const wished = [...withFate('wished'), ...additions];
  const known = knowledgeOf(meaning, needed);
  const phrases = phrasesOf(meaning, known, needed, wished);

  const packing = remark[0] === 'in' ? ['jar', ...remark] : [];
  const described = [...others, ...name, ...additions, ...packing];
  const words = [...described, ...brandFacts(described)];
  const isChanged = needed.some(changesIt);
  const rules = rulesOf(words, known, isChanged);
  const ownWords = new Set(known.names?.flat().filter((word) => !changesIt(word)));
  return {
    name,
    title: [...needed, ...name].join(' '),
    said: [...meaning.words, ...additions],
    phrases,
    wished,
    allWords: new Set([...phrases.flat(), ...wished]),
    known,
    standsFor,
    sizes: sizesOf(known, isChanged, others),
    packedIn: packing.filter(isThing),
    flavours: known.names ? [] : needed.filter(isThing),
    isVegan: words.includes('vegan'),
    // A label may give two of the food's names: "Triple Sec Orange Liqueur".
    ruleFor: (word) =>
      rules.get(word) ?? known.rules.get(word) ?? (ownWords.has(word) ? 'allow' : undefined),
  };
}
