import { withDecimalPoint } from '../../core/decimalPoint.js';

const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const DENOMINATORS = [3, 6, 7, 9, 12];

/** Reads "250", "0,5", "1,000", "1/2" or "1½". Blank is undefined, and anything else NaN. */
export function parseTypedNumber(text) {
  // Without the space, normalising would turn 1½ into 11⁄2.
  const typed = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  if (typed === '') return undefined;
  if (/^[-−]\s*[\d.,]/.test(typed)) return -parseTypedNumber(typed.slice(1));

  const [, whole = 0, above, below] = FRACTION.exec(typed) ?? [];
  if (below) return Number(whole) + above / below;

  const plain = withDecimalPoint(typed);
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

/** A number as text for a field, with a third as "1/3" and not as sixteen digits. */
export function formatTypedNumber(number) {
  if (number == null) return '';
  if (Number(number.toFixed(4)) === number) return String(number);

  const whole = Math.floor(number);
  const fractions = DENOMINATORS.map((below) =>
    `${whole || ''} ${Math.round((number - whole) * below)}/${below}`.trim(),
  );
  return fractions.find((text) => parseTypedNumber(text) === number) ?? String(number);
}
