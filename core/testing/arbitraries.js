import fc from 'fast-check';
import { EditRefused } from '../basket/editRefused.js';
import { undoFor } from '../basket/undo.js';
import { meal, product, uses } from './kitchen.js';

// Random shops, weeks and edits for property tests. Everything is weighed in grams, so a test can
// work out the right answer with plain arithmetic.

export const TERMS = ['rice', 'lentil', 'barley', 'tofu', 'noodle', 'pearl barley'];
export const SEED = 20270106;

const shelfOf = (term) =>
  fc
    .uniqueArray(
      fc.record({
        grams: fc.constantFrom(100, 250, 400, 500, 1000),
        pence: fc.integer({ min: 20, max: 600 }),
        range: fc.constantFrom('standard', 'standard', 'value', 'premium'),
        animal: fc.constantFrom(null, null, null, 'dairyOrEgg', 'meat'),
      }),
      { maxLength: 4, selector: ({ grams, range }) => `${grams}${range}` },
    )
    .map((rows) =>
      rows.map(({ grams, pence, range, animal }) =>
        product(`${range} ${term}`, `${grams}g`, pence, { range, animal }),
      ),
    );

// Two terms have one shelf between them, so that lines merge and part.
export const shops = fc
  .record(Object.fromEntries(TERMS.slice(0, -1).map((term) => [term, shelfOf(term)])))
  .map((stock) => ({ ...stock, 'pearl barley': stock.barley }));

// Every term takes some of one shelf, so that most swaps can land on another line's product.
export const overlappingShops = fc
  .tuple(shelfOf('grain'), shelfOf('cereal'))
  .chain((shelves) =>
    fc.record(
      Object.fromEntries(
        TERMS.map((term) => [
          term,
          fc.subarray(shelves.flat(), { maxLength: Math.min(3, shelves.flat().length) }),
        ]),
      ),
    ),
  );

const ingredients = fc
  .tuple(fc.constantFrom(...TERMS), fc.integer({ min: 1, max: 900 }), fc.nat(5))
  .map(([term, grams, odds]) => uses(term, grams, 'g', odds === 0));

export const weeks = fc
  .array(
    fc.record({
      list: fc.array(ingredients, { minLength: 1, maxLength: 4 }),
      date: fc.constantFrom('2027-01-04', '2027-01-06', '2027-01-10'),
      servings: fc.integer({ min: 1, max: 12 }),
      baseServings: fc.integer({ min: 1, max: 6 }),
      tags: fc.constantFrom([], [], ['vegetarian'], ['vegan']),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((rows) => rows.map(({ list, ...more }, index) => meal(`Meal ${index}`, list, more)));

/** Taps, which a `tapper` turns into edits of whatever the basket holds by then. */
export const taps = fc.array(
  fc.record({
    kind: fc.constantFrom('qty', 'swap', 'have', 'remove', 'extra', 'undo'),
    at: fc.nat(50),
    value: fc.nat(50),
  }),
  { maxLength: 8 },
);

let extrasMade = 0;

function editFor({ kind, at, value }, basket, stock) {
  const everything = Object.values(stock).flat();
  const any = everything[value % everything.length];
  if (kind === 'extra') {
    return any && { extraId: `extra-${++extrasMade}`, product: any, qty: 1 + (at % 3) };
  }
  const lines = [...basket.lines, ...basket.removedLines];
  const line = lines[at % lines.length];
  if (!line) return undefined;
  const { itemIds } = line;
  if (kind === 'qty') return line.productId ? { itemIds, qty: 1 + (value % 9) } : undefined;
  if (kind === 'swap') return any && { itemIds, product: any };
  if (kind === 'have') return { itemIds, haveAlready: !line.haveAlready };
  return { itemIds, removed: basket.lines.includes(line) };
}

/**
 * Gives `editsFor(tap, basket)`, which has none for a tap that the basket would refuse. An 'undo' tap
 * takes back any one of the taps before it.
 */
export function tapper(stock) {
  const undos = [];
  return (tap, basket) => {
    const isUndo = tap.kind === 'undo';
    const edits = isUndo
      ? undos.splice(tap.at % undos.length, 1).flat()
      : [editFor(tap, basket, stock) ?? []].flat();
    try {
      const undo = undoFor(basket, edits);
      if (!isUndo) undos.push(undo);
      return edits;
    } catch (error) {
      if (error instanceof EditRefused) return [];
      throw error;
    }
  };
}

export const deliveryTerms = fc.record({
  cheapestSlotPence: fc.constant(100),
  smallBasket: fc.option(
    fc.record({ underPence: fc.integer({ min: 200, max: 4000 }), chargePence: fc.constant(300) }),
  ),
});
