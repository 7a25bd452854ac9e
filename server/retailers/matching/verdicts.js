import { judge, nearest } from './judge.js';
import { readingOf } from './readName.js';
import { readTerm } from './readTerm.js';

/** Each candidate as `{product, verdict, reason, distance}`, with a `difference` if it is near. */
export function verdictsOn(term, candidates) {
  const { wants, slips, correctedWants } = readTerm(term);
  // A word that the shop prints is no slip.
  const isPrinted = (word) => candidates.some((product) => readingOf(product).words.includes(word));
  const isSlip = slips.length > 0 && !slips.some(isPrinted);
  const meant = isSlip ? correctedWants : wants;
  if (meant.length === 0) return [];
  return candidates.map((product) => {
    const { verdict, reason, distance, difference } = nearest(meant, (want) =>
      judge(want, product),
    );
    return { product, verdict, reason, distance, difference };
  });
}
