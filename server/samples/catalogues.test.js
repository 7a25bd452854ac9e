import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { buildContents } from '../../core/basket/build.js';
import { linesOf } from '../../core/basket/lines.js';
import { termsOf } from '../../core/basket/needs.js';
import { fewestSwaps } from '../../core/spend/fewestSwaps.js';
import { totalOf } from '../../core/spend/total.js';
import { loadCatalogue } from '../retailers/catalogue/loadCatalogue.js';
import { rightProducts } from '../retailers/matching/rightProducts.js';
import { SAMPLE_PARTNERS } from './partners.js';
import { SAMPLE_RECIPES } from './recipes/index.js';

const SERVINGS = { min: 1, max: 12 };

function basketFor(recipes, servings, shelves) {
  const meals = recipes.map((recipe, index) => ({
    id: `meal-${index}`,
    date: '2027-06-07',
    servings,
    recipe: { ...recipe, id: recipe.title, status: 'published' },
  }));
  return buildContents({ meals, carried: [], baskets: [], prices: { shelves, products: {} } })
    .items;
}

for (const partner of SAMPLE_PARTNERS) {
  const catalogue = await loadCatalogue(partner.catalogueFile);
  const shelves = Object.fromEntries(
    termsOf(SAMPLE_RECIPES).map((term) => [term, rightProducts(term, catalogue.candidates(term))]),
  );
  const linesFor = (recipe, servings = recipe.baseServings) =>
    linesOf(basketFor([recipe], servings, shelves)).lines;

  /** The lines that fail a check, named so that a failure says what to fix. */
  const faults = (recipes, isFault, servings) =>
    recipes.flatMap((recipe) =>
      linesFor(recipe, servings)
        .filter(isFault)
        .map((line) => `${recipe.title}: ${line.ingredientName} -> ${line.productName}`),
    );

  describe(partner.name, () => {
    it('sells every sample ingredient in a pack that can be counted', () => {
      const isUnsure = (line) => !line.productId || line.checkAmount;
      for (const servings of Object.values(SERVINGS)) {
        assert.deepEqual(faults(SAMPLE_RECIPES, isUnsure, servings), []);
      }
    });

    it('picks nothing from an animal for vegan recipes, and no meat for vegetarian ones', () => {
      const tagged = (tag) => SAMPLE_RECIPES.filter(({ tags }) => tags.includes(tag));
      const animalIn = (line) => catalogue.byId.get(line.productId).animal;
      assert.deepEqual(faults(tagged('vegan'), animalIn), []);
      assert.deepEqual(
        faults(tagged('vegetarian'), (line) => animalIn(line) === 'meat'),
        [],
      );
    });

    it('lets any five dinners save more than 12% by swaps alone', () => {
      const week = fc.subarray(SAMPLE_RECIPES, { minLength: 5, maxLength: 5 });
      const savesEnough = (recipes, servings) => {
        const items = basketFor(recipes, servings, shelves);
        const total = totalOf(linesOf(items).lines, null);
        return fewestSwaps(items, shelves, total).savingPence > total * 0.12;
      };
      fc.assert(fc.property(week, fc.integer(SERVINGS), savesEnough), { seed: 1, numRuns: 25 });
    });

    it('sells everyday groceries and household goods', () => {
      for (const query of ['milk', 'bread', 'tea bags', 'toilet roll', 'washing-up liquid']) {
        assert.notEqual(catalogue.search(query, 5).length, 0, query);
      }
    });
  });
}
