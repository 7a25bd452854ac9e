import { groupBy } from '../lists.js';

/** Splits items into clusters, such that two items with any of their `linksOf` in common are in one. */
export function clustersOf(items, linksOf) {
  const leaders = items.map((_, at) => at);
  const leaderOf = (at) => (leaders[at] === at ? at : (leaders[at] = leaderOf(leaders[at])));
  const firstWith = new Map();
  let anyJoined = false;
  items.forEach((item, at) => {
    for (const link of linksOf(item)) {
      const first = firstWith.get(link);
      if (first === undefined) firstWith.set(link, at);
      else if (first !== at) {
        leaders[leaderOf(at)] = leaderOf(first);
        anyJoined = true;
      }
    }
  });
  if (!anyJoined) return items.map((item) => [item]);
  const places = groupBy(items.keys(), leaderOf).values();
  return [...places].map((some) => some.map((at) => items[at]));
}
