import { verdictsOn } from './verdicts.js';

/** The candidates that a careful shopper would accept for `term`, any of which may be bought. */
export const rightProducts = (term, candidates) =>
  verdictsOn(term, candidates)
    .filter(({ verdict }) => verdict === 'right')
    .map(({ product }) => product);
