import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { loadPartners } from '../partners.js';
import { loadCatalogue } from './loadCatalogue.js';

const folder = await mkdtemp(join(tmpdir(), 'catalogue-'));
after(() => rm(folder, { recursive: true }));

const file = join(folder, 'shop.csv');
async function load(contents) {
  await writeFile(file, contents);
  return loadCatalogue(file);
}
const HEADING = 'name,pricePence,packSize,category,range';
const ROWS = [
  'Onions,120,1kg,veg,',
  '"Crème Fraîche, Thick 300ml",1250,,dairy,premium',
  'Swede,60,,veg,value',
];
const CLEAN = [HEADING, ...ROWS].join('\n');
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);
const pricedAs = (heading, onions, cream, swede) =>
  CLEAN.replace('pricePence', heading)
    .replace('1250', cream)
    .replace('120', onions)
    .replace('60', swede);
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('catalogue files', () => {
  test('give products, with the size from the name where the column is empty', async () => {
    const { products, byId } = await load(CLEAN);
    assert.deepEqual(
      products.map((p) => [p.productName, p.unitPricePence, p.packSize, p.range, p.animal]),
      [
        ['Onions', 120, '1kg', 'standard', null],
        ['Crème Fraîche, Thick 300ml', 1250, '300ml', 'premium', 'dairyOrEgg'],
        ['Swede', 60, '', 'value', null],
      ],
    );
    assert.equal(byId.get(products[1].productId), products[1]);
  });

  const SAVED_AS = {
    'a byte-order mark': `\ufeff${CLEAN}`,
    CRLF: `${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
    'other heading case': CLEAN.replace(HEADING, 'Name, PRICE PENCE,pack_size,Category,Range'),
    'blank rows': `\n${CLEAN.replaceAll('\n', '\n\n,,,,\n')}`,
    'padded cells': CLEAN.replace('Onions,120', ' Onions\u00a0, 120 ').replace(
      'premium',
      'Premium',
    ),
    'a thousands separator': CLEAN.replace('1250', '"1,250"'),
    'accents as separate marks': CLEAN.normalize('NFD'),
    'empty extra columns': CLEAN.replaceAll('\n', ',,\n'),
    'mixed line ends': CLEAN.replace('\n', '\r\n').replace('\n"', '\r"'),
    'a line break in a name': CLEAN.replace(', Thick', ',\nThick'),
    semicolons: separatedBy(';'),
    'semicolons and decimal commas': pricedAs('price', '1.20', '12.5', '0.60')
      .replace(/,(?! )/g, ';')
      .replaceAll('.', ','),
    tabs: separatedBy('\t'),
    'a sep= line': `sep=;\n${separatedBy(';')}`,
    'a title': `Price list, January, 2027\n\n${separatedBy(';')}`,
    'a code fence': `\`\`\`csv\n${CLEAN}\n\`\`\``,
    'units and a total': `${CLEAN.replace('\n', '\n,£,,,\n')}\nTotal,1430,,,`,
    'Windows-1252': Buffer.from(pricedAs('Price', '£1.20', '£12.50', '60p'), 'latin1'),
    'UTF-16': utf16(separatedBy('\t')),
    'big-endian UTF-16': utf16(CLEAN).swap16(),
    'headings in words': CLEAN.replace(HEADING, 'Product Name,Price (pence),Size,Aisle,Range'),
    'prices in pounds': pricedAs('Price (£)', '1.2', '12.50', '.60'),
    'prices with their own unit': pricedAs('pricePence', '£1.20', '1 250 p', '60p'),
    'numbers as programs write them': pricedAs('pricePence', '120.0', '1.25E+03', '６０'),
    'both a price and a pricePence column': CLEAN.replace(/^/gm, 'price,'),
  };
  for (const [habit, contents] of Object.entries(SAVED_AS)) {
    test(`load the same with ${habit}`, async () => {
      assert.deepEqual((await load(contents)).products, (await load(CLEAN)).products);
    });
  }

  test('need only a name and a price', async () => {
    const { products } = await load(
      'My shop\nItem;Price\nOnions, Brown 1kg;1,15\nHamper;£1,019.99\nCaviar;1.250,50',
    );
    assert.deepEqual(
      products.map((p) => [p.productName, p.unitPricePence, p.packSize, p.category]),
      [
        ['Onions, Brown 1kg', 115, '1kg', ''],
        ['Hamper', 101999, '', ''],
        ['Caviar', 125050, '', ''],
      ],
    );
  });

  test('are decoded whole, however late the first accent comes', async () => {
    const text = `name,price\n${'Swede,0.60\n'.repeat(30_000)}Jalapeño Mum’s Way,£1`;
    for (const bytes of [Buffer.from(text), Buffer.from(text.replace('’', '\x92'), 'latin1')]) {
      const { products } = await load(bytes);
      assert.equal(products.at(-1).productName, 'Jalapeño Mum’s Way');
    }
  });

  test('may have a bare number beside the price', async () => {
    const rows = `${HEADING}\nEggs,95,6,,\nWine,650,750,,`;
    const prices = async (text) => (await load(text)).products.map((p) => p.unitPricePence);
    assert.deepEqual(await prices(rows), [95, 650]);
    assert.deepEqual(await prices('name,pricePence,stock\nLime,24,150'), [24]);
  });

  const RUNS_ON = ', row 5: a quotation mark is not closed in this row';
  const FAULTS = [
    ['Our shop\nname,cost\nOnions,1', ', row 2: the heading row lacks price'],
    [ROWS.join('\n'), ', row 1: the heading row lacks name and price'],
    [`${HEADING},name`, ', row 1: the heading name appears twice'],
    [`${CLEAN}\n\nLeeks,1.20,,veg,`, ', row 6: pricePence is "1.20"'],
    [`Title\n${CLEAN}\nLeeks,2.00,,veg,`, ', row 6: pricePence is "2.00"'],
    [`${CLEAN}\nLeeks,-5,,veg,`, ', row 5: pricePence is "-5"'],
    [`${CLEAN}\nLeeks,,,veg,`, ', row 5: pricePence is ""'],
    [`${CLEAN}\nLeeks,$1,,veg,`, ', row 5: pricePence is "$1"'],
    ['name,Price\nLeeks,1.250', ', row 2: Price is "1.250"'],
    ['name,Price\nLeeks,0.85p', ', row 2: Price is "0.85p"'],
    [`${CLEAN}\n,99,,veg,`, ', row 5: the name is empty'],
    [`${CLEAN}\nLeeks,99,,veg,posh`, ', row 5: range is "posh"'],
    [`${CLEAN}\nLeeks, Trimmed,99,,veg,value`, ', row 5: has 6 cells for 5 headings'],
    [`${CLEAN}\nBrown Onions 5kg,1,250,,`, ', row 5: 1,250 may be one price or two cells'],
    ['name,pricePence,packSize,category\nHamper,125,000,,', ', row 2: 125,000 may be one price'],
    ['name,price,size,category\nLeeks,£1,20,', ', row 2: £1,20 may be one price'],
    [`${CLEAN}\n"Leeks,99,,veg,`, ', row 5: a quotation mark is never closed'],
    [`${CLEAN}\n"Leeks,99,,,\n"Kale, Curly",80,,,`, ', row 5: a quotation mark is never closed'],
    [`${CLEAN}\n"Leeks,99,,,\nKale,80,,,\nPizza 12",300,,,`, RUNS_ON],
    [`${CLEAN}\nLeeks,99,,"veg,\nKale,80,,veg",`, RUNS_ON],
    [`${HEADING}\n,,,,\n`, ', row 1: no product follows the headings'],
    [
      Buffer.from('PK\x03\x04\0\0\x01\x02'.repeat(50)),
      ', row 1: the heading row lacks name and price',
    ],
    ['', ': is empty'],
  ];
  for (const [contents, message] of FAULTS) {
    test(`are refused with "shop.csv${message}"`, async () => {
      await assert.rejects(load(contents), (error) => error.message.startsWith(file + message));
    });
  }

  test('are found in any letter case, and lock files are passed over', async () => {
    const catalogueDir = join(folder, 'open-in-a-spreadsheet');
    await mkdir(catalogueDir);
    await writeFile(join(catalogueDir, 'SHOP.CSV'), CLEAN);
    for (const lock of ['~$SHOP.CSV', '.~lock.SHOP.CSV#', '._SHOP.csv']) {
      await writeFile(join(catalogueDir, lock), '\0');
    }
    assert.deepEqual([...(await loadPartners({ config: { catalogueDir } })).keys()], ['SHOP']);
  });

  test('that are missing are named', async () => {
    await assert.rejects(loadCatalogue(join(folder, 'gone.csv')), /gone\.csv: can't be read/);
  });

  test('keep their product ids when rows move and prices change', async () => {
    const ids = async (text) => [...(await load(text)).byId.keys()].sort();
    const changed = [HEADING, ...ROWS.toReversed()].join('\n').replace('120', '135');
    assert.deepEqual(await ids(changed), await ids(CLEAN));
  });

  test('keep the dearer of a repeated row, in either order', async () => {
    for (const rows of ['Leeks,99,,,\nLeeks,89,,,', 'Leeks,89,,,\nLeeks,99,,,']) {
      const { products } = await load(`${HEADING}\n${rows}`);
      assert.deepEqual(
        products.map((product) => product.unitPricePence),
        [99],
      );
    }
  });
});

describe('product search', () => {
  const SHOP = `Milk Chocolate Buttons 30g,20|Coconut Milk 400ml,60|Semi Skimmed Milk 1l,115|Mild Cheddar 400g,250
    |Soft Toilet Tissue 4 Pack,200|White Bread Rolls 6 Pack,90|Bananas Loose,16|Banana Milkshake 400ml,10
    |Greek Yogurt 500g,110|Butter Beans 400g,55|Salted Butter 250g,190|Chicken Breast Fillets 320g,300
    |Salad Tomatoes 6 Pack,95|Tomato Ketchup 500g,80|Washing Up Liquid 500ml,70|Limes Each,24|Beer 500ml,150`;
  const rows = SHOP.split('|').map((row) => `${row.trim()},,,`);
  const search = async (query, limit) =>
    (await load([HEADING, ...rows].join('\n'))).search(query, limit).map((p) => p.productName);

  const FIRST = [
    ['milk', 'Semi Skimmed Milk 1l'],
    [' MILK ', 'Semi Skimmed Milk 1l'],
    ['mlik', 'Semi Skimmed Milk 1l'],
    ['semi sk', 'Semi Skimmed Milk 1l'],
    ['coconut milk', 'Coconut Milk 400ml'],
    ['loo roll', 'Soft Toilet Tissue 4 Pack'],
    ['toilet paper', 'Soft Toilet Tissue 4 Pack'],
    ['tissue', 'Soft Toilet Tissue 4 Pack'],
    ['bannana', 'Bananas Loose'],
    ['yoghurt', 'Greek Yogurt 500g'],
    ['yogu', 'Greek Yogurt 500g'],
    ['butter', 'Salted Butter 250g'],
    ['beans', 'Butter Beans 400g'],
    ['chiken brest', 'Chicken Breast Fillets 320g'],
    ['toma', 'Salad Tomatoes 6 Pack'],
    ['washing-up', 'Washing Up Liquid 500ml'],
    ['organic limes', 'Limes Each'],
  ];
  for (const [query, first] of FIRST) {
    test(`"${query}" lists ${first} first`, async () =>
      assert.equal((await search(query))[0], first));
  }

  test('lists what mentions the word after the thing itself, up to the limit', async () => {
    assert.ok((await search('milk')).includes('Milk Chocolate Buttons 30g'));
    assert.equal((await search('milk', 2)).length, 2);
  });

  test('finds nothing rather than something else', async () => {
    for (const query of ['', '%', '(', 'zzzzzz', 'beef', 'x'.repeat(5000)]) {
      assert.deepEqual(await search(query), [], query);
    }
  });
});
