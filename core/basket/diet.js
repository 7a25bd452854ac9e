const RULED_OUT = { vegan: ['meat', 'dairyOrEgg'], vegetarian: ['meat'] };

/** 'vegan', 'vegetarian' or null: the strictest diet among recipe tags or other diets. */
export const strictestDiet = (labels) =>
  Object.keys(RULED_OUT).find((diet) => labels.includes(diet)) ?? null;

export const suitsDiet = (product, diet) => !RULED_OUT[diet]?.includes(product.animal);
