import { mayBeAFlavour } from './flavours.js';
import { judge } from './judge.js';
import { readName } from './readName.js';
import { readTerm } from './readTerm.js';

const isOwnLabel = (product) => readName(product.productName).facts.includes('<ownlabel>');

function bestFor(want, candidates) {
  const marks = candidates.map((product) => judge(want, product));
  const fewest = marks.reduce((a, b) => Math.min(a, b), Infinity);
  if (fewest === Infinity) return [];
  const best = candidates.filter((_, index) => marks[index] === fewest);
  // With the shop's own on the shelf, there is no need to risk a flavour.
  return best.some(isOwnLabel) ? best.filter((product) => !mayBeAFlavour(product, want)) : best;
}

/**
 * The candidates that a careful shopper would accept for `term`, any of which may be bought.
 * Second-best products (frozen for fresh, reduced fat for full) appear only when there is no better.
 */
export function rightProducts(term, candidates) {
  return [...new Set(readTerm(term).flatMap((want) => bestFor(want, candidates)))];
}
