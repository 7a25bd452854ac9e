/** Remembers where rows were removed from a list, so that they return in order, whichever is first. */
export function createGaps() {
  // In list order. `index` is the number of rows still above the gap.
  const gaps = [];

  return {
    /** Notes that the row at `index` is removed, and returns its gap. */
    open(index) {
      const gap = { index };
      const below = gaps.filter((other) => other.index > index);
      below.forEach((other) => (other.index -= 1));
      gaps.splice(gaps.length - below.length, 0, gap);
      return gap;
    },
    /** Notes that the gap's row is back, and returns its index. */
    close(gap) {
      const position = gaps.indexOf(gap);
      gaps.splice(position, 1);
      gaps.slice(position).forEach((other) => (other.index += 1));
      return gap.index;
    },
  };
}
