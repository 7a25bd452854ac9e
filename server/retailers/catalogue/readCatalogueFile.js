import { hash } from 'node:crypto';
import { parsePackSize, sizeInName } from '../../../core/packSize.js';
import { animalOf } from '../matching/animalOf.js';
import { whyBroken } from './brokenRows.js';
import { CatalogueError } from './catalogueError.js';
import { keywordOf } from './columns.js';
import { listedPrice } from './listedPrice.js';
import { readTable } from './readTable.js';

const RANGES = ['value', 'standard', 'premium'];
const MAX_NAME_LENGTH = 500;
const TOTAL = /^\s*(?:grand |sub-?)?totals?:?\s*$/i;

// Most cells are plain words, and checking for that is far quicker than tidying them.
const UNTIDY = /[^ -~]| {2}/;
const tidy = (cell = '') =>
  (UNTIDY.test(cell) ? cell.normalize().replace(/[\s\p{Cc}]+/gu, ' ') : cell).trim();

/** Blank rows, rules such as `---`, a row of units such as `£`, and a spreadsheet's totals. */
const isNoProduct = (cells, { at }) =>
  !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)) || TOTAL.test(cells[at.name]);

function priceOf(cells, { at, inPence, cells: titles }, fail) {
  const text = tidy(cells[at.price]);
  const rule = inPence
    ? 'whole pence above 0, such as 120 for £1.20'
    : 'a price above 0, such as 1.20, £1.20 or 85p';
  return (
    listedPrice(text, inPence) ??
    fail(`${tidy(titles[at.price])} is "${text}". It must be ${rule}.`)
  );
}

function productOf(cells, headings, fail) {
  const [productName, size, category, rangeText] = ['name', 'packSize', 'category', 'range'].map(
    (column) => tidy(cells[headings.at[column]]),
  );
  if (!productName) fail('the name is empty');
  if (productName.length > MAX_NAME_LENGTH) fail(`the name is over ${MAX_NAME_LENGTH} characters`);
  const unitPricePence = priceOf(cells, headings, fail);
  const range = (rangeText && keywordOf(rangeText)) || 'standard';
  if (!RANGES.includes(range))
    fail(`range is "${rangeText}". It must be ${RANGES.join(', ')} or empty.`);
  return {
    // Made from what the product is, so that a saved basket survives a new price list.
    productId: hash('sha1', [productName, size, category, range].join('\n').toLowerCase()).slice(
      0,
      16,
    ),
    productName,
    unitPricePence,
    packSize: parsePackSize(size) ? size : sizeInName(productName),
    range,
    animal: animalOf(productName),
    category,
  };
}

/** The products of a catalogue file, by id. Throws a CatalogueError at the first fault. */
export async function readCatalogueFile(file) {
  const { headings, firstRow, rows } = await readTable(file);
  const byId = new Map();
  rows.forEach((cells, index) => {
    if (isNoProduct(cells, headings)) return;
    const fail = (cause) => {
      throw new CatalogueError(file, firstRow + index, cause);
    };
    const broken = whyBroken(cells, headings);
    if (broken) fail(broken);
    const product = productOf(cells, headings, fail);
    // Of a product listed twice, the dearer row stands, so that a total is never too low.
    if (!(byId.get(product.productId)?.unitPricePence > product.unitPricePence)) {
      byId.set(product.productId, product);
    }
  });
  if (byId.size === 0)
    throw new CatalogueError(file, firstRow - 1, 'no product follows the headings');
  return byId;
}
