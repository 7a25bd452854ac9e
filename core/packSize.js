import { remembering } from './remember.js';

/**
 * Pack sizes as shops print them.
 *
 * A pack has some of: `grams` or `millilitres` (of the whole pack), `drainedGrams`, and `count`
 * (items, or containers in a multipack).
 */

const UNIT_SIZES = [
  ['kg|kgs|kilos?|kilograms?', 'grams', 1000],
  ['g|gr|gms?|grams?|grammes?', 'grams', 1],
  ['lbs?', 'grams', 453.6],
  ['oz', 'grams', 28.35],
  ['ml|mls|millilit(?:re|er)s?', 'millilitres', 1],
  ['cl', 'millilitres', 10],
  ['l|lt|ltrs?|lit(?:re|er)s?', 'millilitres', 1000],
  ['pints?|pts?', 'millilitres', 568],
].map(([names, field, size]) => ({ names, pattern: new RegExp(`^(?:${names})$`), field, size }));

const UNIT = UNIT_SIZES.map(({ names }) => names).join('|');
const IMPERIAL = /^(?:lb|oz|p)/;
const NUMBER = String.raw`\d{1,3}(?:,\d{3})+|\d{1,6}(?:[.,]\d{1,4})?|\.\d{1,3}`;
const TIMES = '[x×]';

// One measure with its multiplier on either side: "500g", "4 x 400g", "20g x 5", "1.2 - 1.6kg".
const MEASURE = new RegExp(
  String.raw`(?:(\d{1,3}) ?(?:pack |pk )?${TIMES} ?)?(?:(${NUMBER})(?: ?(?:${UNIT}))? ?[-–] ?)?` +
    String.raw`(${NUMBER}) ?(${UNIT})(?: ?${TIMES} ?(\d{1,3})(?![\d.])(?: ?(?:pack|pk)\b)?|e?(?![a-z\d]))`,
  'gi',
);
const NOT_A_SIZE_AFTER = /^ ?(?:of )?(?:protein|fibre)\b/i;
const DRAINED_AFTER = /^(?:\*\)?| ?drained(?: (?:weight|wt))?\b(?![ :.a-z]*\d)\)?)/i;
const DRAINED_BEFORE = /drained(?: (?:weight|wt))?[:. ]*$/i;

// Ways to print a count, most certain first. A pattern without a number stands for its `count`.
const COUNTS = [
  { pattern: /\b(\d{1,3}) ?[x×] ?(\d{1,3})(?: ?(?:pack|pk))?\b(?![.%]| ?cm)/i },
  { pattern: /\b(?:min(?:imum)?\.? )?(\d{1,4})[ -]?(?:per pack|packs?|pk|pcs?|pieces?|ct)\b/i },
  { pattern: /\b(?:pack|box|bag|tray) of (\d{1,4})\b/i },
  { pattern: /(?:\bx|×) ?(\d{1,4})\b(?![.,]\d|%)/i },
  {
    pattern:
      /\b(?:min(?:imum)?|approx(?:imately)?|typically)[.:]? (\d{1,2})\b(?![.,]\d| ?%|\.{3}|…)/i,
  },
  { pattern: /(?:^| )(\d{1,3})(?:['’]?s| ?[x×])$/i },
  { pattern: /\bhalf (?:a )?dozen\b/i, count: 6 },
  { pattern: /\bdozen\b/i, count: 12 },
  { pattern: /\btwin ?pack\b/i, count: 2 },
];
const ONE_ITEM = /\b(?:each|ea|loose|bunch(?:ed)?|single$)\b/i;
export const BY_THE_KILO = /(?:\bper |\/ ?)(?:kg|kilo(?:gram)?)\b/i;

// "6 Free Range Eggs" and "Eggs 12" count; "Class 1", "5 Spice" and "28 Day Steaks" do not.
const BARE_COUNT = /(?:^|[ (])([1-9]\d?)(?= [a-z]|\)?$)/gi;
const LABEL_BEFORE = /\b(?:class|no|number|size|stage|type|strength|omega|serves|in)\.?$/i;
const LABEL_AFTER =
  /^ (?:days?|weeks?|months?|years?|hours?|min(?:ute)?s?|spices?|beans?|cheese|seeds?|grains?|inch|in|cm|cup|servings?|percent|fat)\b/i;
const PLURAL = /[a-z][^\Wsu]s\b/i;

const A_DRINK = /\b(?:cans?|bottles?|beer|lager|ale|ipa|stout|cider)\b/i;
const SMALLEST_CAN = 170;

const MAX_TEXT = 300;
const MAX_REMEMBERED = 2000;

const toNumber = (text) => Number(text.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.'));
const tidy = (number) => Math.round(number * 1e4) / 1e4;

function measuresIn(text) {
  const measures = [];
  for (const match of text.matchAll(MEASURE)) {
    const [printed, timesBefore, from, number, unitName, timesAfter] = match;
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + printed.length);
    if (/\d$/.test(before) || NOT_A_SIZE_AFTER.test(after)) continue;
    const unit = UNIT_SIZES.find(({ pattern }) => pattern.test(unitName.toLowerCase()));
    const times = Number(timesBefore ?? timesAfter ?? 1);
    // A weight range counts as its middle, like a printed typical weight. "No 5 - 500g" is not a range.
    const isRange =
      from && toNumber(from) < toNumber(number) && toNumber(from) * 3 > toNumber(number);
    const each = isRange ? (toNumber(from) + toNumber(number)) / 2 : toNumber(number);
    const total = tidy(each * unit.size * times);
    if (total === 0) continue;
    measures.push({
      printed: from && !isRange ? printed.slice(printed.lastIndexOf(number)) : printed,
      field: unit.field,
      total,
      times,
      imperial: IMPERIAL.test(unitName.toLowerCase()),
      drained: DRAINED_AFTER.test(after) || DRAINED_BEFORE.test(before),
    });
  }
  return measures;
}

/** Of several measures, a multipack says most, metric is exact, and the size is printed last. */
function mainMeasure(measures) {
  const gross = measures.filter(({ drained }) => !drained);
  const metric = gross.filter(({ imperial }) => !imperial);
  return gross.find(({ times }) => times > 1) ?? metric.at(-1) ?? gross[0] ?? measures[0];
}

function bareCountIn(text) {
  for (const match of text.matchAll(BARE_COUNT)) {
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + match[0].length);
    if (LABEL_BEFORE.test(before) || LABEL_AFTER.test(after)) continue;
    const followsPlural = PLURAL.test(before.slice(before.lastIndexOf(' ') + 1));
    const endsName = /^\)?$|^ (?:mixed|large|medium)\b/i.test(after);
    if (PLURAL.test(after) || (followsPlural && endsName) || text === match[1]) {
      return { count: Number(match[1]), printed: `${match[1]} Pack` };
    }
  }
  return null;
}

function countIn(text) {
  for (const { pattern, count } of COUNTS) {
    const match = pattern.exec(text);
    const total = match && (count ?? Number(match[1]) * Number(match[2] ?? 1));
    if (total) return { count: total, printed: match[0].trim() };
  }
  return bareCountIn(text);
}

/** The pack that a size or a whole product name describes, and the words that say so. */
function read(original) {
  // The stop in "Approx.550g" is no decimal point.
  const text = original
    .slice(-MAX_TEXT)
    .replace(/([a-z]\.)(?=\d)/gi, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
  const measures = measuresIn(text);
  const main = mainMeasure(measures);
  const pack = {};
  const printed = [];
  if (main) {
    pack[main.field] = main.total;
    printed.push(main.printed);
  }

  const drained = measures.find((measure) => measure.drained && measure !== main);
  if (drained && main.field === 'grams') {
    // "4 x 400g (240g*)" gives the drained weight of one tin.
    const perTin = drained.times === 1 && drained.total * main.times <= main.total;
    const drainedGrams = drained.total * (perTin ? main.times : 1);
    if (drainedGrams <= main.total) {
      pack.drainedGrams = drainedGrams;
      printed.push(`(${drained.printed}*)`);
    }
  }

  if (main?.times > 1) return { pack: { ...pack, count: main.times }, printed };
  const rest = measures.reduce((left, measure) => left.replace(measure.printed, ''), text).trim();
  const counted = countIn(rest);
  if (counted)
    return { pack: { ...pack, count: counted.count }, printed: [counted.printed, ...printed] };
  if (main) return { pack, printed };
  if (BY_THE_KILO.test(rest)) return { pack: { grams: 1000 }, printed: ['per kg'] };
  const one = ONE_ITEM.exec(rest);
  return one ? { pack: { count: 1 }, printed: [one[0]] } : { pack: null, printed };
}

/** The pack that `text` describes, or null when it states no size. */
export const parsePackSize = remembering(
  (text) => (text ? Object.freeze(read(text).pack) : null),
  MAX_REMEMBERED,
);

// "Cans x4 440ml" gives the size of one can, where "Lollies x4 440ml" gives the whole box.
const isSizeOfEach = ({ count, millilitres }, productName) =>
  A_DRINK.test(productName) &&
  millilitres / count < SMALLEST_CAN &&
  !/\d ?[x×] ?\d/i.test(productName);

/** The printed size, with the count from the name where only the name has it ("8 Sausages"). */
export function packOf({ packSize, productName = '' }) {
  const pack = parsePackSize(packSize);
  if (!pack) return null;
  if (pack.count)
    return isSizeOfEach(pack, productName)
      ? { ...pack, millilitres: pack.millilitres * pack.count }
      : pack;
  const named = parsePackSize(productName);
  const hasSameWeight = !named?.grams || !pack.grams || named.grams === pack.grams;
  return named?.count > 1 && hasSameWeight ? { ...pack, count: named.count } : pack;
}

/** The size inside a product name, such as "12 Pack 71g", or '' when there is none. */
export function sizeInName(name) {
  return read(name).printed.join(' ');
}

/** A product name with a comma wherever it stated a size. */
export function withoutSize(name) {
  if (!/\d/.test(name)) return name;
  const rest = name.replace(MEASURE, ',');
  return /\d/.test(rest)
    ? COUNTS.reduce((left, { pattern }) => left.replace(pattern, ' '), rest)
    : rest;
}
