import { withCupboard } from '../../core/basket/build.js';
import { giveWay } from '../http/turns.js';
import { shelvesFor } from '../retailers/shelves.js';
import { withContents } from './store.js';

/**
 * A draft with the cupboard as it is now, unsaved, and the `changes` that put something back in it.
 * If no suggestion has changed, `record` is the very one that was given.
 */
export async function withCurrentCupboard(partner, record, household) {
  const before = record.contents;
  const hasStock = household.supplies.length > 0;
  const shelves = hasStock
    ? await shelvesFor(
        partner,
        before.needs.map(({ term }) => term),
      )
    : {};
  await giveWay();
  const after = withCupboard(before, household, shelves);
  await giveWay();
  const differing = before.needs.filter(
    (need, index) => need.probablyHave !== after.needs[index].probablyHave,
  );
  if (differing.length === 0) return { record, changes: [] };
  return {
    record: withContents(record, after),
    changes: differing
      .filter(({ id }) => before.decisions[id]?.fromCupboard)
      .map(({ name }) => ({ kind: 'cupboard', productName: name })),
  };
}
