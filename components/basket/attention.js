import { boughtLines, unpricedLines } from '../../core/spend/bill.js';
import { counted } from './basketText';

/** The kinds of line that make a total less sure, which the bar leads to and the Basket can show alone. */
export const ATTENTION = {
  unpriced: { linesIn: unpricedLines, label: (count) => `${counted(count, 'item')} not priced` },
  checkAmount: {
    linesIn: (lines) => boughtLines(lines).filter((line) => line.checkAmount),
    label: (count) => `Check amount of ${count}`,
  },
};
