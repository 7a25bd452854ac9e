import { judge } from './judge.js';
import { readTerm } from './readTerm.js';

function bestFor(want, candidates) {
  const marks = candidates.map((product) => judge(want, product));
  const fewest = marks.reduce((a, b) => Math.min(a, b), Infinity);
  return fewest === Infinity ? [] : candidates.filter((_, index) => marks[index] === fewest);
}

/**
 * The candidates that a careful shopper would accept for `term`, any of which may be bought.
 * Second-best products (frozen for fresh, reduced fat for full) appear only when there is no better.
 */
export function rightProducts(term, candidates) {
  return [...new Set(readTerm(term).flatMap((want) => bestFor(want, candidates)))];
}
