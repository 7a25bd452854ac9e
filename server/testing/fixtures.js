import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PASSWORD = 'correct horse battery';

/** A recipe that lacks only a chef to be publishable. */
export const recipeFields = (fields) => ({
  title: 'Plain rice',
  summary: 'Rice, boiled.',
  source: 'quick',
  tags: [],
  baseServings: 4,
  prepMin: 5,
  cookMin: 15,
  ingredients: [{ name: 'rice', quantity: 400, unit: 'g', stepRefs: [1] }],
  steps: [{ text: 'Boil the rice.' }],
  ...fields,
});

const COLUMNS = ['name', 'pricePence', 'packSize', 'category', 'range'];
const csvRow = (cells) =>
  cells.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(',');

/** Writes `{partnerId: products}` as one catalogue file per partner. */
export async function writeCatalogues(dir, catalogues) {
  await mkdir(dir, { recursive: true });
  for (const [id, products] of Object.entries(catalogues)) {
    const rows = products.map((product) => csvRow(COLUMNS.map((column) => product[column])));
    await writeFile(path.join(dir, `${id}.csv`), [COLUMNS.join(','), ...rows, ''].join('\n'));
  }
}
