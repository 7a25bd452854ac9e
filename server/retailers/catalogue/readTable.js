import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { CatalogueError } from './catalogueError.js';
import { readHeadings } from './columns.js';

const MAX_HEADING_ROW = 50;
const NEEDED = 'It needs a name and a price, as in name,pricePence,packSize,category.';

async function readText(file) {
  const bytes = await readFile(file).catch((error) => {
    throw new CatalogueError(file, null, `can't be read (${error.code})`);
  });
  // A byte-order mark outranks the encoding named here, which is how UTF-16 is read.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.trim() === '') throw new CatalogueError(file, null, `is empty. ${NEEDED}`);
  return text.replace(/\r\n?/g, '\n');
}

/** The separator comes from the heading row alone, where no title or decimal comma can mislead. */
function findHeadingRow(file, text) {
  const tops = text.split('\n', MAX_HEADING_ROW).map((line, index) => {
    const { data, meta } = Papa.parse(line);
    return { index, cells: data[0], separator: meta.delimiter, ...readHeadings(data[0] ?? []) };
  });
  const [best] = tops.toSorted((a, b) => a.missing.length - b.missing.length);
  const fail = (cause) => new CatalogueError(file, best.index + 1, cause);
  if (best.missing.length > 0) {
    throw fail(`the heading row lacks ${best.missing.join(' and ')}. ${NEEDED}`);
  }
  if (best.repeated) throw fail(`the heading ${best.repeated} appears twice`);
  return best;
}

/** A catalogue file's `headings`, and the `rows` below them, of which the first is row `firstRow`. */
export async function readTable(file) {
  const text = await readText(file);
  const headings = findHeadingRow(file, text);
  const firstRow = headings.index + 2;
  const { data, errors } = Papa.parse(text, {
    delimiter: headings.separator,
    newline: '\n',
    skipFirstNLines: headings.index + 1,
  });
  if (errors.length > 0) {
    throw new CatalogueError(
      file,
      firstRow + errors[0].row,
      'a quotation mark is never closed, or closes before its cell ends',
    );
  }
  return { headings, firstRow, rows: data };
}
