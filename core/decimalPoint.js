const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * A typed number with its commas settled: "1,000" is "1000" and "12,50" is "12.50". Some keypads
 * offer only a comma, so outside a thousands group it is the decimal point.
 */
export const withDecimalPoint = (typed) =>
  THOUSANDS.test(typed) ? typed.replace(/,/g, '') : typed.replace(',', '.');
