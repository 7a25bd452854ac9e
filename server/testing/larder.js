import { scaleIngredient } from '../../core/amounts.js';
import { packsUsed } from '../../core/basket/count.js';
import { partsOf } from '../../core/basket/needs.js';
import { addDays } from '../../core/calendar.js';

// A larder kept as a cook would keep it, by its own list of what lasts. It shares with the product
// only the conversion of an amount into packs, and the shop's word on what it sells frozen.

const LASTS = [
  [/cheddar|parmesan|puree|mayonnaise/, 56],
  [/frozen/, 120],
  [
    /ground|dried|powder|paprika|flake|seed|stock|rice|spaghetti|noodle|couscous|lentil|flour|yeast/,
    365,
  ],
  [/sauce|mustard|honey|syrup|miso|peanut butter|breadcrumb/, 180],
];
const TINNED =
  /chopped tomato|chickpea|(?:black|kidney|butter) bean|sweetcorn|coconut milk|passata/;
const FRESH_DAYS = 6;
const ENOUGH = 1e-6;

function lotOf(line, terms, arrived, isFrozen) {
  const name = `${terms.join(' ')} ${isFrozen ? 'frozen' : line.productName.toLowerCase()}`;
  const days = LASTS.find(([pattern]) => pattern.test(/frozen/.test(name) ? name : terms[0]))?.[1];
  const isTinned = TINNED.test(terms[0]);
  const tins = Number(/(\d+) ?x/i.exec(line.packSize)?.[1] ?? 1);
  const lastDay = addDays(arrived, isTinned ? 365 : (days ?? FRESH_DAYS));
  return { product: line, terms, packs: line.qty, arrived, lastDay, tins: isTinned && tins };
}

/** Takes an amount from the lots, oldest first, and answers with the part of it that is missing. */
function take(lots, term, amount, date) {
  let missing = 1;
  for (const lot of lots) {
    // What is left in an opened tin lasts a week.
    if (lot.tins && date > lot.openUntil)
      lot.packs = Math.floor(lot.packs * lot.tins + ENOUGH) / lot.tins;
    const { packs, countable } = packsUsed([{ term, amounts: [amount] }], lot.product);
    if (!countable && date <= addDays(lot.arrived, FRESH_DAYS)) return 0;
    const taken = countable ? Math.min(lot.packs, packs * missing) : 0;
    if (taken === 0) continue;
    lot.packs -= taken;
    lot.openUntil = addDays(date, FRESH_DAYS);
    missing -= taken / packs;
  }
  return missing;
}

/**
 * Cooks `meals` in order from confirmed `orders`, and lists what ran short. An order is its basket as
 * sent, and arrives on the first day of its week. `shelves` say which other terms a product is right for.
 */
export function shortagesOf(orders, meals, shelves) {
  const termsOf = (line) => line.itemIds.map((id) => id.replace('need-', '').replaceAll('-', ' '));
  const freezer = Object.values(shelves).flatMap((shelf) => shelf.filter(({ frozen }) => frozen));
  const isFrozen = (line) => freezer.some(({ productId }) => productId === line.productId);
  const lots = orders
    .toSorted((a, b) => a.weekStart.localeCompare(b.weekStart))
    .flatMap(({ lines, weekStart }) =>
      lines
        .filter((line) => line.productId && !line.haveAlready)
        .map((line) => lotOf(line, termsOf(line), weekStart, isFrozen(line))),
    );
  const isRight = (lot, term) =>
    lot.terms.includes(term) ||
    shelves[term].some((one) => one.productId === lot.product.productId && !one.difference);

  return meals.flatMap(({ date, servings, recipe }) =>
    partsOf(recipe)
      .filter(({ pantry, term }) => !pantry && shelves[term].length > 0)
      .filter((part) => {
        const usable = lots
          .filter((lot) => lot.arrived <= date && date <= lot.lastDay && isRight(lot, part.term))
          .sort((a, b) => b.terms.includes(part.term) - a.terms.includes(part.term));
        return (
          take(usable, part.term, scaleIngredient(part, servings, recipe.baseServings), date) >
          ENOUGH
        );
      })
      .map(({ term }) => `${date} ${recipe.title}: ${term}`),
  );
}
