// Apart from their schemas, so that Home can open without loading zod.
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
export const DEFAULT_SERVINGS = 2;
