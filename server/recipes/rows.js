const SUMMARY_COLUMNS = [
  'id',
  'chefId',
  'title',
  'summary',
  'source',
  'tags',
  'baseServings',
  'prepMin',
  'cookMin',
  'imageKey',
  'status',
  'nutritionPerServing',
  'updatedAt',
].map((column) => `recipes.${column}`);

/** Adds what toSummary needs to a query that reads or joins `recipes`. */
export const selectSummary = (query) =>
  query
    .leftJoin('chefs', 'chefs.id', 'recipes.chefId')
    .select([...SUMMARY_COLUMNS, 'chefs.displayName as chefName']);

/** Adds what toRecipeWithIngredients needs. */
export const selectWithIngredients = (query) => selectSummary(query).select('recipes.ingredients');

/** Adds what toRecipe needs. */
export const selectWhole = (query) => selectWithIngredients(query).select('recipes.steps');

/** A Recipe without its ingredients and steps. */
export const toSummary = (row) => ({
  id: row.id,
  chefId: row.chefId,
  chefName: row.chefName,
  title: row.title,
  summary: row.summary,
  source: row.source,
  tags: JSON.parse(row.tags),
  baseServings: row.baseServings,
  prepMin: row.prepMin,
  cookMin: row.cookMin,
  imageKey: row.imageKey,
  status: row.status,
  nutritionPerServing: JSON.parse(row.nutritionPerServing),
  updatedAt: row.updatedAt,
});

/** A Recipe without its steps, which can be most of its size and play no part in shopping. */
export const toRecipeWithIngredients = (row) => ({
  ...toSummary(row),
  ingredients: JSON.parse(row.ingredients),
});

export const toRecipe = (row) => ({
  ...toRecipeWithIngredients(row),
  steps: JSON.parse(row.steps),
});

/** The columns for fields that have passed recipeSchema. Lines and steps are numbered by position. */
export function toColumns(recipeId, fields) {
  const ingredients = fields.ingredients.map((line, index) => ({
    ...line,
    id: `${recipeId}-i${index + 1}`,
    recipeId,
    searchTerm: line.searchTerm || line.name,
    stepRefs: [...new Set(line.stepRefs)].sort((a, b) => a - b),
  }));
  const steps = fields.steps.map((step, index) => ({
    ...step,
    id: `${recipeId}-s${index + 1}`,
    recipeId,
    order: index + 1,
  }));

  return {
    chefId: fields.chefId,
    title: fields.title,
    summary: fields.summary,
    source: fields.source,
    tags: JSON.stringify([...new Set(fields.tags)]),
    baseServings: fields.baseServings,
    prepMin: fields.prepMin,
    cookMin: fields.cookMin,
    imageKey: fields.imageKey,
    nutritionPerServing: fields.nutritionPerServing && JSON.stringify(fields.nutritionPerServing),
    ingredients: JSON.stringify(ingredients),
    steps: JSON.stringify(steps),
  };
}
