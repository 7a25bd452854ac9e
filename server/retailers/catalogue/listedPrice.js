import { withDecimalPoint } from '../../../core/decimalPoint.js';

const MAX_PRICE_PENCE = 10_000_000;

// "17.0" is how programs write whole pence, but "17.00" is more likely pounds in the wrong column.
const PENCE = /^(?:\d+(?:\.0)?|\d(?:\.\d+)?e\+?\d+)$/;
const POUNDS = /^(?:\d*\.\d{1,2}|\d+|\d(?:\.\d+)?e[+-]?\d+)$/;
const PENCE_IN_GROUPS = /^[1-9]\d{0,2}(?:[, ]\d{3})+$/;
// A space, or a point ahead of a decimal comma: "1 250.50", "1.250,50".
const THOUSANDS_MARK = /(?<=\d)(?: (?=\d{3}\b)|\.(?=\d{3},))/g;

function amountOf(figures, inPence) {
  if (inPence && PENCE_IN_GROUPS.test(figures)) return Number(figures.replace(/\D/g, ''));
  if (inPence) return PENCE.test(figures) ? Number(figures) : NaN;
  const pounds = withDecimalPoint(figures.replace(THOUSANDS_MARK, ''));
  return POUNDS.test(pounds) ? Number((pounds * 100).toFixed(4)) : NaN;
}

/** A price list's cell in whole pence, or null. Its own £ or p outranks the column's unit. */
export function listedPrice(cell, columnInPence) {
  const text = cell.normalize('NFKC').trim().toLowerCase();
  const [, before, figures, after] = /^(£|gbp)? ?(.*?) ?(£|gbp|p)?$/s.exec(text);
  if (before && after) return null;
  const pence = amountOf(figures, before || after ? after === 'p' : columnInPence);
  return Number.isInteger(pence) && pence > 0 && pence <= MAX_PRICE_PENCE ? pence : null;
}
