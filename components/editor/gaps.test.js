import fc from 'fast-check';
import { createGaps } from './gaps';

test('rows removed and restored in any order end up as they began', () => {
  const ROWS = ['a', 'b', 'c', 'd', 'e'];
  const moves = fc.array(fc.tuple(fc.boolean(), fc.nat()), { maxLength: 20 });
  const property = fc.property(moves, (chosen) => {
    const [rows, removed, gaps] = [[...ROWS], [], createGaps()];
    const restore = ({ gap, row }) => rows.splice(gaps.close(gap), 0, row);
    for (const [removing, pick] of chosen) {
      if (removing && rows.length > 0) {
        const index = pick % rows.length;
        removed.push({ gap: gaps.open(index), row: rows.splice(index, 1)[0] });
      } else if (removed.length > 0) restore(removed.splice(pick % removed.length, 1)[0]);
    }
    removed.forEach(restore);
    expect(rows).toEqual(ROWS);
  });
  fc.assert(property, { seed: 1 });
});
