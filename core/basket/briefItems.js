// A reply to an edit can name the items that the caller already has, and not send them again.

/** `items`, with its id in the place of each one that is also in `known`. */
export function abbreviateItems(items, known) {
  const unchanged = new Set(known);
  return items.map((item) => (unchanged.has(item) ? item.id : item));
}

export function expandItems(items, known) {
  const byId = new Map(known.map((item) => [item.id, item]));
  return items.map((item) => (typeof item === 'string' ? byId.get(item) : item));
}
