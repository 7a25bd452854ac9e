import { groupBy } from '../../../core/lists.js';
import { parsePackSize } from '../../../core/packSize.js';

const FEWEST_COMPARISONS = 4;
const LEAST_SHARE_CHEAPER = 0.75;
const CHEAPER = 0.9;
const SIZES_APART = 2;

/** The words that open a name as its label. */
function labelOf({ reading: { words, parts } }) {
  return words.slice(0, Math.max(0, parts.indexOf('main'))).join(' ');
}

/** What a product is, without its label or plain words. */
function thingOf({ reading: { words, parts, classes } }) {
  const tells = (_, at) => parts[at] === 'main' && !['plain', 'number'].includes(classes[at]);
  return words.filter(tells).sort().join(' ');
}

function sizeOf({ packSize }) {
  const { grams, millilitres, count } = parsePackSize(packSize) ?? {};
  return grams ?? millilitres ?? count;
}

/** Whether a product is cheaper for its size than each of its likes, as a list of one or none. */
function undercuts(product, likes) {
  const size = sizeOf(product);
  // A far bigger bag is cheaper by the kilo under any label.
  const alike = likes.filter(
    (like) => Math.abs(Math.log(sizeOf(like) / size)) <= Math.log(SIZES_APART),
  );
  const isCheaper = (like) =>
    product.unitPricePence / size < (CHEAPER * like.unitPricePence) / sizeOf(like);
  return alike.length > 0 ? [alike.every(isCheaper)] : [];
}

/**
 * Marks the readings of labels that undercut the shop's commonest one, thing for thing, as `<value>`,
 * and returns those labels. Their `range` stays, or the build would pass over them.
 */
export function learnValueRanges(products) {
  const [[, usual] = [], ...others] = [...groupBy(products, labelOf)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  const usualByThing = groupBy(usual ?? [], thingOf);
  const isCheaper = (product) => undercuts(product, usualByThing.get(thingOf(product)) ?? []);
  const value = others.filter(([, labelled]) => {
    const compared = labelled.length < FEWEST_COMPARISONS ? [] : labelled.flatMap(isCheaper);
    const cheaper = compared.filter(Boolean).length;
    return (
      compared.length >= FEWEST_COMPARISONS && cheaper >= compared.length * LEAST_SHARE_CHEAPER
    );
  });
  for (const { reading } of value.flatMap(([, labelled]) => labelled))
    reading.facts.push('<value>');
  return value.map(([label]) => label);
}
