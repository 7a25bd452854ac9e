import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { QUICK_MINUTES, totalMinutes } from '../../core/recipes.js';
import { termKey } from '../../core/terms.js';
import { publishProblems, recipeSchema } from '../../core/validation/recipe.js';
import { SAMPLE_KITCHENS } from './kitchens.js';
import { SAMPLE_RECIPES } from './recipes/index.js';

const wordsOf = (text) => termKey(text).split(' ');

/** Whether a step names an ingredient, however briefly: "salted water" names salt. */
const mentions = (step, ingredient) =>
  wordsOf(ingredient.name).some((word) => wordsOf(step.text).some((w) => w.startsWith(word)));

it('lists every recipe file once, and at least 24', async () => {
  const files = await readdir(new URL('recipes', import.meta.url));
  const titles = new Set(SAMPLE_RECIPES.map(({ title }) => title));
  assert.equal(titles.size, files.filter((file) => file !== 'index.js').length);
  assert.equal(titles.size, SAMPLE_RECIPES.length);
  assert.ok(titles.size >= 24);
});

for (const recipe of SAMPLE_RECIPES) {
  describe(recipe.title, () => {
    it('can be published, by a sample kitchen', () => {
      const fields = recipeSchema.parse({ ...recipe, chefId: recipe.kitchen });
      assert.deepEqual(publishProblems(fields), []);
      assert.match(SAMPLE_KITCHENS[recipe.kitchen].displayName, /^Sample /);
    });

    it('uses each ingredient in the steps that it points to', () => {
      for (const ingredient of recipe.ingredients) {
        assert.notEqual(ingredient.stepRefs.length, 0, `${ingredient.name} has no step`);
        for (const ref of ingredient.stepRefs) {
          assert.ok(mentions(recipe.steps[ref - 1], ingredient), `${ingredient.name}, step ${ref}`);
        }
      }
    });

    it('calls only salt, pepper and oil pantry, and never buys water', () => {
      for (const { searchTerm, pantry } of recipe.ingredients) {
        assert.equal(pantry, /^salt$|^black pepper$| oil$/.test(searchTerm), searchTerm);
        assert.doesNotMatch(searchTerm, /\bwater\b/);
      }
    });

    it('has timers that fit within its stated time', () => {
      const longest = Math.max(...recipe.steps.map(({ timerSec }) => timerSec ?? 0));
      assert.ok(longest > 0 && longest < totalMinutes(recipe) * 60);
      assert.ok(recipe.source !== 'quick' || totalMinutes(recipe) <= QUICK_MINUTES);
    });
  });
}
