/** What a shop's own names teach about the words that no list has. */
import { groupBy } from '../../../core/lists.js';
import { brandAt } from '../matching/brands.js';
import { foodNamed } from '../matching/foods.js';
import { opensAPart } from '../matching/readName.js';
import { wordsOf } from '../matching/vocabulary/lists.js';
import { classOf, isThing } from '../matching/words.js';

const LONGEST_LABEL = 5;
const FEWEST_THINGS_UNDER_A_LABEL = 3;
const LEAST_SHARE_AS_LABEL = 0.6;
const FEWEST_USES_AS_A_THING = 2;
const LEAST_SHARE_AS_A_THING = 0.5;
const FEWEST_KINDS_FOR_A_FILLER = 2;
const FEWEST_FOODS_FOR_A_FILLER = 4;
const MOST_SHARE_AS_A_FLAVOUR = 0.1;
const FOLLOWS_A_FLAVOUR = new Set(
  wordsOf('flavour style inspired sauce paste seasoning seasoned spiced marinated glazed dressing'),
);

const SAYS_NO_FOOD = new Set(['plain', 'number', 'unknown']);

const isUnknown = (word) => classOf(word) === 'unknown' && !opensAPart(word);

/** Every use of an unknown word: where it stands, and the thing that the name ends on. */
function usesIn(tokens) {
  const firstThing = tokens.findIndex(isThing);
  const end = tokens.findIndex(
    (word, at) => firstThing >= 0 && at > firstThing && opensAPart(word),
  );
  const main = end < 0 ? tokens : tokens.slice(0, end);
  const headAt = main.findLastIndex((word) => isThing(word) || isUnknown(word));
  const isAddition = (at) => tokens.slice(0, at).findLast(opensAPart) === 'with';
  const uses = [];
  for (let at = 0; at < tokens.length; at += brandAt(tokens, at)?.length ?? 1) {
    if (!isUnknown(tokens[at]) || brandAt(tokens, at)) continue;
    uses.push({
      word: tokens[at],
      thing: main[headAt],
      opening: at < headAt ? openingTo(at, tokens) : undefined,
      isHead: at === headAt && at > 0,
      isFlavour: FOLLOWS_A_FLAVOUR.has(tokens[at + 1]) || isAddition(at),
      food: at === headAt ? undefined : foodIn(main),
    });
  }
  return uses;
}

/** The listed food that is all a name says, apart from words that name no food. */
function foodIn(main) {
  const said = main.filter((other) => !SAYS_NO_FOOD.has(classOf(other)));
  return said.length > 0 ? foodNamed(said) : undefined;
}

/** The words up to a position, if they could be a label: none says what the product is. */
function openingTo(at, tokens) {
  if (at >= LONGEST_LABEL) return undefined;
  const words = tokens.slice(0, at + 1);
  const says = (word) => isThing(word) || classOf(word) === 'changed' || opensAPart(word);
  return words.slice(brandAt(tokens, 0)?.length ?? 0).some(says) ? undefined : words.join(' ');
}

const shareOf = (uses, test) => uses.filter(test).length / uses.length;
const distinct = (uses, valueOf) => new Set(uses.map(valueOf).filter(Boolean)).size;
const isAFlavour = (uses) => shareOf(uses, (use) => use.isFlavour) > MOST_SHARE_AS_A_FLAVOUR;

/** The opening that a word nearly always stands in, before several things: "Blue Zorba". */
function labelOf(uses) {
  const openings = groupBy(
    uses.filter(({ opening }) => opening),
    ({ opening }) => opening,
  );
  return [...openings].find(
    ([opening, there]) =>
      // After a shop's own name, a flavour stands where a label would.
      !(opening.includes(' ') && isAFlavour(uses)) &&
      there.length >= uses.length * LEAST_SHARE_AS_LABEL &&
      distinct(there, ({ thing }) => thing) >= FEWEST_THINGS_UNDER_A_LABEL,
  )?.[0];
}

/** A word that ends names is a thing. One that goes with unrelated plain foods is a filler. */
function classFrom(uses) {
  const asHead = shareOf(uses, ({ isHead }) => isHead);
  if (asHead >= LEAST_SHARE_AS_A_THING) {
    return asHead * uses.length >= FEWEST_USES_AS_A_THING ? 'thing' : undefined;
  }
  const isFiller =
    shareOf(uses, (use) => use.isFlavour || use.isHead) <= MOST_SHARE_AS_A_FLAVOUR &&
    distinct(uses, ({ food }) => food) >= FEWEST_FOODS_FOR_A_FILLER &&
    distinct(uses, ({ food }) => food?.kind) >= FEWEST_KINDS_FOR_A_FILLER;
  return isFiller ? 'plain' : undefined;
}

/**
 * The lessons for `readName`, from every name's tokens: the `labels` that open names, and the
 * `classes` of words that turn out to be things or fillers.
 */
export function learnWords(names) {
  const labels = new Set();
  const classes = new Map();
  for (const [word, uses] of groupBy(names.flatMap(usesIn), (use) => use.word)) {
    const label = labelOf(uses);
    const wordClass = !label && classFrom(uses);
    if (label) labels.add(label);
    if (wordClass) classes.set(word, wordClass);
  }

  function labelLength(tokens) {
    let [longest, opening] = [0, tokens[0]];
    for (let length = 1; length <= Math.min(LONGEST_LABEL, tokens.length - 1); length += 1) {
      if (labels.has(opening)) longest = length;
      opening += ` ${tokens[length]}`;
    }
    return longest;
  }
  return { labels, classes, labelLength };
}
