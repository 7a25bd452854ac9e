/** What the words of a name do to a product, once the words that were asked for are taken out. */
import * as differs from './differences.js';
import { printedAs } from './lookAlikes.js';
import { PACKING } from './vocabulary/descriptions.js';
import { wordsOf } from './vocabulary/lists.js';
import { classOf } from './words.js';

const USUAL_RULES = {
  plain: 'allow',
  number: 'allow',
  variant: 'near',
  changed: 'refuse',
  cut: 'refuse',
  thing: 'refuse',
  unknown: 'doubt',
};
const PACKED_IN = new Set(wordsOf(PACKING));

// Among names of places and makers, a colour or a shape is one more name: "Yellow Tail".
const isAName = (wordClass, want) => want.known.openNames && wordClass === 'variant';
const ruleFor = (word, wordClass, want) =>
  want.ruleFor(word) ?? (isAName(wordClass, want) ? 'allow' : USUAL_RULES[wordClass]);
// The grapes and places that end the names of some wines are learned as things, but are only names.
const classAt = (at, want, { words, classes }) =>
  want.known.openNames ? classOf(words[at]) : classes[at];

/** True of a food paired with the flavour asked for: "Duck & Orange Pâté" is nearly duck pâté. */
function isACompanion(at, want, { words }) {
  const isPaired = (step) =>
    words[at + step] === 'and' && want.flavours.includes(words[at + 2 * step]);
  return (isPaired(1) || isPaired(-1)) && words.includes(want.name.at(-1), at + 1);
}

/** A word that shows at once that the product is something else, as most candidates are. */
export function anotherThingIn(reading, want) {
  for (let at = reading.words.length - 1; at >= 0; at -= 1) {
    const word = reading.words[at];
    if (reading.parts[at] !== 'main' || reading.classes[at] === 'plain') continue;
    if (want.allWords.has(word) || ruleFor(word, classAt(at, want, reading), want) !== 'refuse')
      continue;
    if (!isACompanion(at, want, reading)) return word;
  }
  return undefined;
}

/** What a word of the name that the phrase doesn't account for does to the product. */
function ruleForLeftover(at, isAfterThing, want, shown) {
  const [word, part] = [shown.words[at], shown.parts[at]];
  const rule = ruleFor(word, classAt(at, want, shown), want);
  if (part === 'brand' || (part === 'packing' && PACKED_IN.has(word))) return 'allow';
  if (part === 'maker' && !isAfterThing) return want.ruleFor(word) === 'refuse' ? rule : 'allow';
  if (part === 'with' && want.name.includes(word) && shown.classes[at] === 'thing') return 'refuse';
  if (rule !== 'doubt') return rule;
  if (want.known.openNames) return isAfterThing && shown.classes[at] === 'thing' ? rule : 'allow';
  if (part === 'aside') return 'allow';
  if (part === 'with') return 'refuse';
  if (!isAfterThing || part === 'note') return rule;
  // After a flavour, or in the plural, an unknown word is the thing itself: "Onion Zorbles".
  const isANoun = want.name.length === 1 || printedAs(word, shown.product) !== word;
  return isANoun ? 'refuse' : rule;
}

/** The `differences` that the name's other words and facts make, or the word `refused`. */
export function weighLeftovers(phrase, end, want, shown) {
  const { words, parts, facts, aisles } = shown;
  // "Rocket & Baby Leaves" is not all rocket.
  const isMixed =
    words[end + 1] === 'and' && parts[end + 2] === 'main' && classOf(words[end + 2]) !== 'plain';
  const differences = isMixed ? [differs.MIXED] : [];
  const unknown = [];
  for (let at = 0; at < words.length; at += 1) {
    if (phrase.includes(words[at]) && parts[at] !== 'with') continue;
    const rule = ruleForLeftover(at, at > end, want, shown);
    if (rule === 'refuse' && !isACompanion(at, want, shown)) return { refused: words[at] };
    if (rule === 'refuse') differences.push(differs.withCompanion(words[at]));
    if (rule === 'near') differences.push(differs.alsoSays(words[at], want));
    if (rule === 'doubt') unknown.push(at);
  }
  if (unknown.length > 0) {
    const isAfterThing = unknown.some((at) => at > end && parts[at] !== 'note');
    const unknownWords = unknown.map((at) => printedAs(words[at], shown.product) ?? words[at]);
    differences.push(differs.unknownWords(unknownWords, isAfterThing));
  }

  // A name that is the phrase and nothing else outweighs an odd choice of food aisle.
  const isExact = words.every((word) => phrase.includes(word));
  for (const fact of facts.filter((word) => !phrase.includes(word) && !words.includes(word))) {
    const rule = ruleFor(fact, classOf(fact), want);
    const isExcused = isExact && aisles.includes(fact) && fact !== '<nonfood>';
    if (rule === 'refuse' && !isExcused) return { refused: fact };
    if (fact === '<cutshort>') differences.push(differs.CUT_SHORT);
    else if (rule !== 'allow') differences.push(differs.alsoSays(fact, want));
  }
  return { differences };
}
