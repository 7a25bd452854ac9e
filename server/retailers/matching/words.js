import { groupBy } from '../../../core/lists.js';
import { withoutSize } from '../../../core/packSize.js';
import { remembering } from '../../../core/remember.js';
import { foldText, singular } from '../../../core/terms.js';
import { FOODS } from './foods.js';
import { DAIRY_OR_EGG, MEAT_OR_FISH } from './vocabulary/animals.js';
import { CHANGED, CUTS, DIETS, PLAIN, VARIANT } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { NOT_FOOD, THINGS } from './vocabulary/things.js';

const MAX_TEXT = 300;
const AGE_OF_A_BABY =
  /\d ?\+ ?m(?:onths?|ths?)?\b|\d ?m(?:onths?|ths?)? ?\+|\d-\d+ ?months|from \d+ months|\bstage \d/;
const PERCENTAGE = /(?:less than |<)?(\d+(?:\.\d+)?) ?%( ?fat\b| vol\b| abv\b)?/g;
const FAT_IS_MEANT = /\b(?:fat|yogh?urt)/i;
const DOSE = /\d ?(?:mg|mcg|μg|iu)\b|\bspf ?\d/;
// "(Size may vary)", "(Great for roasting)": advice to the shopper, not part of the name.
const ADVICE = /\([^()]*\b(?:may vary|(?:great|ideal|perfect|suitable) for)\b[^()]*\)/g;
const COCOA_SOLIDS = /\b\d\d ?% cocoa(?: solids)?/;
const INITIALS = /\b(?:[a-z]\.){2,}/g;
const WORD_OR_BREAK = /[\p{L}\p{N}]+|[,()]/gu;

const MOST_FAT_IN_LEAN = 10;

// All names share one copy of each word, which is far quicker to compare.
const oneCopyOf = remembering(singular, 20_000);

function fatWord(percent) {
  if (percent === 0) return ' lowfat ';
  return percent <= MOST_FAT_IN_LEAN ? ' lean ' : ' ';
}

/** The singular words of a name, term or search, without sizes. Breaks are kept as , ( and ). */
export function tokenise(text) {
  const folded = foldText(withoutSize(text.slice(0, MAX_TEXT)))
    .replace(AGE_OF_A_BABY, ' infant ')
    .replace(ADVICE, ' ')
    .replace(DOSE, ' supplement ')
    .replace(COCOA_SOLIDS, ' ')
    .replace(PERCENTAGE, (_, share, of) => {
      if (of?.endsWith('fat')) return fatWord(Number(share));
      return Number(share) <= 0.5 && !FAT_IS_MEANT.test(text) ? ' alcoholfree ' : ' ';
    })
    .replace(/\bcrisp (?=[a-z&])/, 'crunchy ') // Not to be confused with crisps.
    .replace(INITIALS, (initials) => initials.replaceAll('.', ''))
    .replace(/[&+]/g, ' and ')
    .replace(/\s[-–—|]\s|[:;]/g, ',');
  return (folded.match(WORD_OR_BREAK) ?? []).map((word) => oneCopyOf(word));
}

export const isBreak = (word) => word === ',' || word === '(' || word === ')';

const NAMES = FOODS.flatMap(({ names }) => names);

const classesOf = (lists) =>
  new Map(lists.flatMap(([wordClass, words]) => words.map((word) => [word, wordClass])));

// Later lists win: "leaf" ends "bay leaf", but is no food of its own.
const ON_THEIR_OWN = classesOf([
  ['thing', NAMES.filter((name) => name.length === 1).flat()],
  ['thing', wordsOf(`${THINGS} ${MEAT_OR_FISH} ${DAIRY_OR_EGG}`)],
  ['cut', wordsOf(CUTS)],
  ['changed', wordsOf(CHANGED)],
  ['variant', wordsOf(VARIANT)],
  ['plain', wordsOf(PLAIN)],
]);
const CLASSES = new Map([
  ...classesOf([
    ['variant', NAMES.flat()],
    ['thing', NAMES.map((name) => name.at(-1))],
  ]),
  ...ON_THEIR_OWN,
]);
const ONLY_IN_NAMES = groupBy(
  NAMES.flatMap((name) => name.map((word) => ({ word, name }))).filter(
    ({ word }) => !ON_THEIR_OWN.has(word),
  ),
  ({ word }) => word,
);

/** True of a word known only from a longer name that isn't among `words`: "Royal" without "Jersey". */
export const isOutOfItsName = (word, words) =>
  ONLY_IN_NAMES.get(word)?.every(({ name }) => name.some((one) => !words.includes(one))) ?? false;

/** What a word does in a name: thing, cut, changed, variant, plain, number (or lone letter) or unknown. */
export const classOf = (word) =>
  CLASSES.get(word) ?? (/^(?:\d|[a-z]$)/.test(word) ? 'number' : 'unknown');

export const DIET = new Set(wordsOf(DIETS));
export const HOUSEHOLD = new Set(wordsOf(NOT_FOOD));

export const knownWords = () => [...CLASSES.keys()];

export const isThing = (word) => classOf(word) === 'thing' || classOf(word) === 'cut';
