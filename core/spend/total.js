import { sumOf } from '../money.js';

const isPriced = (line) => line.productId !== null;

export const boughtLines = (lines) => lines.filter((line) => !line.haveAlready && isPriced(line));

/** Lines that are needed but missing from the total, because they have no product. */
export const unpricedLines = (lines) =>
  lines.filter((line) => !line.haveAlready && !isPriced(line));

export const costOf = (line) => line.unitPricePence * line.qty;

export const totalOf = (lines, slot) => sumOf(boughtLines(lines), costOf) + (slot?.pricePence ?? 0);
