import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { parsePackSize, sizeInName } from '../../../core/packSize.js';
import { StartupError } from '../../errors.js';
import { animalOf } from '../matching/animalOf.js';

const REQUIRED_COLUMNS = ['name', 'pricePence', 'packSize', 'category'];
const COLUMNS = [...REQUIRED_COLUMNS, 'range'];
const RANGES = ['value', 'standard', 'premium'];
const MAX_NAME_LENGTH = 500;
const MAX_PRICE_PENCE = 10_000_000;

/** A fault in a catalogue file. Rows are numbered as a spreadsheet shows them. */
export class CatalogueError extends StartupError {
  constructor(file, row, cause) {
    super(`${file}${row ? `, row ${row}` : ''}: ${cause}`);
    this.name = 'CatalogueError';
  }
}

const tidy = (cell = '') =>
  cell
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const headingOf = (cell) => cell.toLowerCase().replace(/[\s_-]/g, '');
const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

async function readRows(file) {
  const bytes = await readFile(file).catch((error) => {
    throw new CatalogueError(file, null, `can't be read (${error.code})`);
  });
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return parse(text, {
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });
  } catch (error) {
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') {
      throw new CatalogueError(file, error.records + 1, 'a quotation mark is never closed');
    }
    if (error instanceof TypeError) {
      throw new CatalogueError(file, null, 'is not UTF-8 text. Save it as "CSV UTF-8".');
    }
    throw new CatalogueError(file, error.records + 1, error.message);
  }
}

/** Where each column is, from the heading row. */
function locateColumns(cells, fail) {
  const headings = cells.map(headingOf);
  const positions = Object.fromEntries(
    COLUMNS.map((name) => [name, headings.indexOf(headingOf(name))]),
  );
  const missing = REQUIRED_COLUMNS.filter((name) => positions[name] < 0);
  if (missing.length > 0) {
    const hint = /[;\t|]/.test(cells[0]) ? ' Separate the columns with commas.' : '';
    fail(
      `the heading row lacks ${missing.join(', ')}. It must have ${REQUIRED_COLUMNS.join(',')}.${hint}`,
    );
  }
  const repeated = COLUMNS.find(
    (name) => headings.lastIndexOf(headingOf(name)) !== positions[name],
  );
  if (repeated) fail(`the heading ${repeated} appears twice`);
  return positions;
}

function priceOf(text, fail) {
  // A spreadsheet may write 1250 as "1,250". "1.00" is more likely pounds than one penny.
  const pence = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/.test(text) ? Number(text.replaceAll(',', '')) : 0;
  if (pence < 1 || pence > MAX_PRICE_PENCE) {
    fail(`pricePence is "${text}". It must be whole pence above 0, such as 120 for £1.20.`);
  }
  return pence;
}

function productOf(cells, columns, fail) {
  const [productName, price, size, category, rangeText] = COLUMNS.map((name) =>
    tidy(cells[columns[name]]),
  );
  if (!productName) fail('the name is empty');
  if (/^(?:grand |sub)?total:?$/i.test(productName))
    fail('is a total, not a product. Remove the row.');
  if (productName.length > MAX_NAME_LENGTH) fail(`the name is over ${MAX_NAME_LENGTH} characters`);
  const unitPricePence = priceOf(price, fail);
  const range = rangeText.toLowerCase() || 'standard';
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
  const byId = new Map();
  let columns;
  let width;
  (await readRows(file)).forEach((cells, index) => {
    if (isBlank(cells)) return;
    const fail = (cause) => {
      throw new CatalogueError(file, index + 1, cause);
    };
    if (!columns) {
      columns = locateColumns(cells, fail);
      width = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
      return;
    }
    if (!isBlank(cells.slice(width))) {
      fail(
        `has ${cells.length} cells for ${width} headings. Put quotation marks round a name with a comma.`,
      );
    }
    const product = productOf(cells, columns, fail);
    // Of a product listed twice, the dearer row stands, so that a total is never too low.
    if (!(byId.get(product.productId)?.unitPricePence > product.unitPricePence)) {
      byId.set(product.productId, product);
    }
  });
  if (!columns)
    throw new CatalogueError(
      file,
      null,
      `is empty. It must start with ${REQUIRED_COLUMNS.join(',')}.`,
    );
  return byId;
}
