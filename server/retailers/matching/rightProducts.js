import { judge } from './judge.js';
import { readName } from './readName.js';
import { readTerm } from './readTerm.js';
import { classOf } from './words.js';

const isOwnLabel = (product) => readName(product.productName).facts.includes('<ownlabel>');

/** An unknown brand and the bare term: "Zorba Raspberry" may be fruit, or Zorba's raspberry flavour. */
function mayBeAFlavour(product, want) {
  const { words, parts, facts } = readName(product.productName);
  const addsNothing = (word) =>
    classOf(word) === 'plain' || want.phrases.some((phrase) => phrase.includes(word));
  return (
    facts.includes('<unknownbrand>') &&
    words.every((word, at) => parts[at] !== 'main' || addsNothing(word))
  );
}

function bestFor(want, candidates) {
  const marks = candidates.map((product) => judge(want, product));
  const fewest = marks.reduce((a, b) => Math.min(a, b), Infinity);
  if (fewest === Infinity) return [];
  const best = candidates.filter((_, index) => marks[index] === fewest);
  const canPlaySafe = want.isAlsoAFlavour && best.some(isOwnLabel);
  return canPlaySafe ? best.filter((product) => !mayBeAFlavour(product, want)) : best;
}

/**
 * The candidates that a careful shopper would accept for `term`, any of which may be bought.
 * Second-best products (frozen for fresh, reduced fat for full) appear only when there is no better.
 */
export function rightProducts(term, candidates) {
  return [...new Set(readTerm(term).flatMap((want) => bestFor(want, candidates)))];
}
