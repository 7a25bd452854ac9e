/** The two ways to put a line aside, each with the way `back`, under the name of its folded group. */
export const ASIDES = {
  have: {
    icon: 'home-outline',
    label: 'Have it',
    state: 'Already have',
    change: { haveAlready: true },
    back: { label: 'Need it', change: { haveAlready: false } },
  },
  removed: {
    icon: 'delete-outline',
    label: 'Remove',
    state: 'Removed',
    change: { removed: true },
    back: { label: 'Put back', change: { removed: false } },
  },
};

/** How a line has been put aside, as a key of ASIDES, or null. */
export function asideOf(line) {
  if (line.removed) return 'removed';
  return line.haveAlready ? 'have' : null;
}
