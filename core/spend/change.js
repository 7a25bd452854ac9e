import { applyEdits } from '../basket/edits.js';
import { linesOf, sharingKey } from '../basket/lines.js';
import { totalOf } from './total.js';

export const costOfItems = (items) => totalOf(linesOf(items).lines);

/** The real change in the total that edits would make, with packs shared between lines recounted. */
export function changeFrom(items, edits) {
  const after = applyEdits(items, edits);
  const known = new Set(items);
  const touched = after.filter((item) => !known.has(item));
  const touchedIds = new Set(touched.map((item) => item.id));
  // Only the lines that an item left or joined can differ, so the rest are not worked out.
  const keys = new Set([...touched, ...items.filter((i) => touchedIds.has(i.id))].map(sharingKey));
  const cost = (list) => costOfItems(list.filter((i) => keys.has(sharingKey(i))));
  return cost(after) - cost(items);
}
