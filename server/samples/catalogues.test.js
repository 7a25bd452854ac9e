import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { termsOf } from '../../core/basket/needs.js';
import { fewestSwaps } from '../../core/spend/fewestSwaps.js';
import { build } from '../../core/testing/kitchen.js';
import { loadCatalogue } from '../retailers/catalogue/loadCatalogue.js';
import { shelfOf } from '../retailers/shelves.js';
import { SAMPLE_PARTNERS } from './partners.js';
import { SAMPLE_RECIPES } from './recipes/index.js';

const SERVINGS = { min: 1, max: 12 };
// Apart from the matcher's own lists, so that a word missing there shows here.
const MEAT =
  /beef|chicken|pork|lamb|bacon|ham\b|sausage|chorizo|steak|fish|cod|salmon|prawn|anchov|worcester/i;
const DAIRY_OR_EGG =
  /milk|butter|cream|cheese|cheddar|parm|feta|mozzarella|halloumi|yog|egg|honey|mayo|pesto/i;
const PLANTS = /coconut milk|peanut butter|butter ?(?:bean|nut)/i;

function basketFor(recipes, servings, shelves) {
  const meals = recipes.map((recipe, index) => ({
    id: `meal-${index}`,
    date: '2027-06-07',
    servings,
    recipe: { ...recipe, id: recipe.title, status: 'published' },
  }));
  return build(meals, shelves);
}

for (const partner of SAMPLE_PARTNERS) {
  const catalogue = await loadCatalogue(partner.catalogueFile);
  const shelves = Object.fromEntries(
    termsOf(SAMPLE_RECIPES).map((term) => [term, shelfOf(term, catalogue.candidates(term))]),
  );
  const linesFor = (recipe, servings = recipe.baseServings) =>
    basketFor([recipe], servings, shelves).lines;

  /** The lines that fail a check, named so that a failure says what to fix. */
  const faults = (recipes, isFault, servings) =>
    recipes.flatMap((recipe) =>
      linesFor(recipe, servings)
        .filter(isFault)
        .map((line) => `${recipe.title}: ${line.ingredientName} -> ${line.productName}`),
    );

  describe(partner.name, () => {
    it('sells every sample ingredient itself, in a pack that can be counted', () => {
      const isUnsure = (line) => !line.productId || line.checkAmount || line.difference;
      for (const servings of Object.values(SERVINGS)) {
        assert.deepEqual(faults(SAMPLE_RECIPES, isUnsure, servings), []);
      }
    });

    it('picks nothing from an animal for vegan recipes, and no meat for vegetarian ones', () => {
      const tagged = (tag) => SAMPLE_RECIPES.filter(({ tags }) => tags.includes(tag));
      const says = (words) => (line) => words.test(line.productName.replace(PLANTS, ''));
      assert.deepEqual(faults(tagged('vegan'), says(DAIRY_OR_EGG)), []);
      assert.deepEqual(faults([...tagged('vegan'), ...tagged('vegetarian')], says(MEAT)), []);
      // The words do find animals where there are some.
      for (const words of [MEAT, DAIRY_OR_EGG]) {
        assert.ok(faults(SAMPLE_RECIPES, says(words)).length > 10);
      }
    });

    it('lets any five dinners save more than 12% by swaps alone', () => {
      const week = fc.subarray(SAMPLE_RECIPES, { minLength: 5, maxLength: 5 });
      const savesEnough = (recipes, servings) => {
        const draft = basketFor(recipes, servings, shelves);
        return fewestSwaps(draft, shelves, draft.totalPence).savingPence > draft.totalPence * 0.12;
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
