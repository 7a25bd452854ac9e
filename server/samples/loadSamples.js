import { chefSchema, recipeSchema } from '../../core/validation/recipe.js';
import { savePicture } from '../media/store.js';
import { createChef } from '../recipes/chefs.js';
import { asEdit } from '../recipes/edits.js';
import { createRecipe, publishRecipe } from '../recipes/recipes.js';
import { drawCover } from './covers/drawCover.js';
import { SAMPLE_KITCHENS } from './kitchens.js';
import { SAMPLE_RECIPES } from './recipes/index.js';

async function hasCatalogue(db) {
  const hasRows = (table) => db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  return Boolean((await hasRows('recipes')) ?? (await hasRows('chefs')));
}

/** Stores the covers side by side, and lets all of them finish before a failure rolls back. */
async function saveCovers(trx, covers) {
  const saves = covers.map((cover) => savePicture(trx, cover));
  await Promise.allSettled(saves);
  return Promise.all(saves);
}

/**
 * Publishes the sample kitchens and recipes, all or nothing, and returns how many recipes it added.
 * A database that already has a chef or a recipe is left alone.
 */
export async function loadSamples(db) {
  if (await hasCatalogue(db)) return 0;
  const covers = await Promise.all(
    SAMPLE_RECIPES.map(({ cover }, index) => drawCover(cover, index)),
  );

  return asEdit(db, async (trx) => {
    // Another server may have loaded them while this one was drawing.
    if (await hasCatalogue(trx)) return 0;

    const chefIds = {};
    for (const [key, kitchen] of Object.entries(SAMPLE_KITCHENS)) {
      chefIds[key] = (await createChef(trx, chefSchema.parse(kitchen))).id;
    }
    const imageKeys = await saveCovers(trx, covers);
    for (const [index, recipe] of SAMPLE_RECIPES.entries()) {
      const fields = { ...recipe, chefId: chefIds[recipe.kitchen], imageKey: imageKeys[index] };
      const { id } = await createRecipe(trx, recipeSchema.parse(fields));
      await publishRecipe(trx, id);
    }
    return SAMPLE_RECIPES.length;
  });
}
