/** The headings that name each column. Where a file has several of them, the first here counts. */
const HEADINGS = {
  name: ['name', 'productname', 'itemname', 'product', 'item', 'title', 'description'],
  price: ['pricepence', 'priceinpence', 'pricep', 'price', 'pricegbp', 'pricepounds'],
  packSize: ['packsize', 'size', 'pack'],
  category: ['category', 'aisle', 'department'],
  range: ['range'],
};
const PENCE_HEADINGS = HEADINGS.price.slice(0, HEADINGS.price.indexOf('price'));

/** A heading or keyword without its case, spacing and punctuation: "Price (£)" is "price". */
export const keywordOf = (cell) =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/**
 * What a row says if it is taken as the headings: `at`, each column's position or -1; the required
 * columns that are `missing`; a column that is `repeated`; and whether prices are `inPence`.
 */
export function readHeadings(cells) {
  const keywords = cells.map(keywordOf);
  const at = {};
  let repeated;
  for (const [column, headings] of Object.entries(HEADINGS)) {
    const heading = headings.find((one) => keywords.includes(one));
    at[column] = keywords.indexOf(heading);
    if (keywords.lastIndexOf(heading) !== at[column]) repeated = column;
  }
  return {
    at,
    missing: ['name', 'price'].filter((column) => at[column] < 0),
    repeated,
    inPence: PENCE_HEADINGS.includes(keywords[at.price]),
  };
}
