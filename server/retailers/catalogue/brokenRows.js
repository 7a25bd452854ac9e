import { listedPrice } from './listedPrice.js';

/** Two stray quotation marks make one valid cell of the rows between them, prices and all. */
function swallowsRows(cells, { separator, inPence }) {
  const holdsPrice = (cell) =>
    cell.split('\n').some((line) => line.split(separator).some((it) => listedPrice(it, inPence)));
  return cells.some((cell) => cell.includes('\n') && cell.includes(separator) && holdsPrice(cell));
}

/** The price that `1,250` or `£1,20` was meant as, if a row seems to hold it as two cells. */
function splitPrice(cells, headings) {
  const { at, separator, inPence } = headings;
  const [start = '', rest = ''] = cells.slice(at.price);
  const whole = `${start.trim()},${rest.trim()}`;
  if (separator !== ',' || !/^\d/.test(rest) || !listedPrice(whole, inPence)) return null;
  if (cells.length > headings.cells.length) return whole;
  // A row of the right length may be sound: 120,750 is no price, and a stock count is a number.
  const restIsRead = Object.values(at).includes(at.price + 1);
  return restIsRead && /^\D*\d{1,2},/.test(whole) ? whole : null;
}

/** Why a row's cells can't be trusted to sit under their headings, if they can't. */
export function whyBroken(cells, headings) {
  if (swallowsRows(cells, headings)) {
    return 'a quotation mark is not closed in this row, so the next rows run into it';
  }
  const price = splitPrice(cells, headings);
  if (price) {
    return `${price} may be one price or two cells. Write a price without a comma, and a size with its unit.`;
  }
  const isFilled = (cell) => cell.trim() !== '';
  const width = headings.cells.findLastIndex(isFilled) + 1;
  if (cells.slice(width).some(isFilled)) {
    return `has ${cells.length} cells for ${width} headings. Put quotation marks round a name with "${headings.separator}" in it.`;
  }
  return null;
}
