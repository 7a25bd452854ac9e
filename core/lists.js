export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const entry of list) {
    const key = keyOf(entry);
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

export const unique = (list) => [...new Set(list)];

/** Orders text by code unit, which unlike `localeCompare` is the same on phone and server. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);
