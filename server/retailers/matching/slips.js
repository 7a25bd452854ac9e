import { groupBy } from '../../../core/lists.js';
import { FOODS } from './foods.js';
import { isHandling } from './identify.js';
import { classOf, HOUSEHOLD, knownWords } from './words.js';

// Among shorter words, too many real ones are a letter apart.
const SHORTEST = 5;

// No recipe means household goods: "shiro miso" has no shirt in it.
const BY_FIRST_LETTER = groupBy(
  knownWords().filter((word) => !HOUSEHOLD.has(word)),
  (word) => word[0],
);
// A word that some food has a rule for is spelled as meant: "crumbly" is no slip for "crumble".
const RULED_ON = new Set(FOODS.flatMap(({ rules }) => [...rules.keys()]));

/** True when one letter is added, lost, changed, or swapped with the next. */
function isOneSlip(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return [[1, 0], [0, 1], [1, 1], ...(isSwap ? [[2, 2]] : [])].some(
    ([inA, inB]) => a.slice(at + inA) === b.slice(at + inB),
  );
}

/** The known word that an unknown one is a slip away from, if any. */
export function correctionOf(word) {
  const isKnown = classOf(word) !== 'unknown' || RULED_ON.has(word) || isHandling(word);
  if (word.length < SHORTEST || isKnown) return undefined;
  const known = (BY_FIRST_LETTER.get(word[0]) ?? []).filter((other) => isOneSlip(word, other));
  // A rare food with a short name, taken for a plain word, would be dropped without trace.
  const isSafe = (other) => classOf(other) !== 'plain' || word.length > SHORTEST + 1;
  return known.find((other) => classOf(other) === 'thing') ?? known.find(isSafe);
}
