import { withDecimalPoint } from './decimalPoint.js';

export const MAX_LIMIT_PENCE = 100000;

export const sumOf = (list, valueOf) => list.reduce((sum, entry) => sum + valueOf(entry), 0);

export function formatPence(pence) {
  const size = Math.abs(pence);
  const pounds = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pence < 0 ? '−' : ''}£${pounds}.${String(size % 100).padStart(2, '0')}`;
}

/** A change in a total, always with its direction: "+£1.10", "−£0.40". */
export const formatChange = (pence) => `${pence < 0 ? '' : '+'}${formatPence(pence)}`;

/** A saved limit as it is put back into its field: 6000 is "60", 6050 is "60.50". */
export const limitAsTyped = (pence) =>
  pence === null ? '' : (pence / 100).toFixed(pence % 100 === 0 ? 0 : 2);

/** Reads a limit typed in pounds. Answers `{pence}` (null for no limit) or `{error}`. */
export function parseLimit(text) {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return { pence: null };
  if (/^£?\s*[-−–]/.test(typed)) return { error: "A limit can't be less than £0" };

  const plain = withDecimalPoint(typed.replace(/^£\s*/, ''));
  const [, pounds, fraction = ''] = /^(\d*)(?:\.(\d*))?$/.exec(plain) ?? [];
  if (!pounds && !fraction) return { error: 'Type the limit in digits, such as 60 or 59.50' };
  if (fraction.length > 2) return { error: 'Use at most two digits for the pence' };

  const pence = Number(pounds) * 100 + Number(fraction.padEnd(2, '0'));
  if (pence > MAX_LIMIT_PENCE) {
    return { error: `A limit can't be more than ${formatPence(MAX_LIMIT_PENCE)}` };
  }
  return { pence };
}

/** Splits by weight into whole pence that add up exactly; the largest remainders get the odd ones. */
export function splitPence(pence, weights) {
  const whole = sumOf(weights, (weight) => weight);
  const exact = weights.map((weight) => pence * (whole > 0 ? weight / whole : 1 / weights.length));
  const shares = exact.map(Math.floor);
  const spare = pence - sumOf(shares, (share) => share);
  const luckiest = exact
    .map((_, index) => index)
    .sort((a, b) => (exact[b] % 1) - (exact[a] % 1) || a - b)
    .slice(0, spare);
  return shares.map((share, index) => share + (luckiest.includes(index) ? 1 : 0));
}
