import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { StartupError, notFound } from '../errors.js';
import { SAMPLE_PARTNERS } from '../samples/partners.js';
import { guard } from './gateway.js';
import { createStandIn } from './standIn/adapter.js';

const FILE_SLOT_PRICES_PENCE = [200, 350, 450, 600];

/** Every partner by id. A real partner's adapter joins the list here. */
export async function loadPartners({ db, config }) {
  const shops = config.catalogueDir ? await shopsIn(config.catalogueDir) : SAMPLE_PARTNERS;
  const adapters = await Promise.all(shops.map((shop) => createStandIn(db, shop)));
  return new Map(adapters.map((adapter) => [adapter.id, guard(adapter, config.gatewayTimeoutMs)]));
}

export function findPartner(app, id) {
  if (!app.partners.has(id)) throw notFound('supermarket');
  return app.partners.get(id);
}

// Spreadsheets keep a lock file beside an open one: ~$shop.csv, or .~lock.shop.csv#.
const isCatalogue = (file) => /^(?!\.|~\$).+\.csv$/i.test(file);

async function shopsIn(directory) {
  const entries = await readdir(directory).catch((error) => {
    throw new StartupError(`Can't read CATALOGUE_DIR: ${error.message}`);
  });
  const files = entries.filter(isCatalogue).sort();
  if (files.length === 0) throw new StartupError(`CATALOGUE_DIR (${directory}) has no .csv file`);
  return files.map((file) => {
    const id = path.parse(file).name;
    const first = files.find((other) => path.parse(other).name === id);
    if (first !== file)
      throw new StartupError(`${first} and ${file} name the same shop. Keep one.`);
    return {
      id,
      name: id.replace(/[-_]+/g, ' ').replace(/(^| )\p{Ll}/gu, (start) => start.toUpperCase()),
      description: `Products and prices from ${file}`,
      postcodeAreas: null,
      slotPricesPence: FILE_SLOT_PRICES_PENCE,
      catalogueFile: path.join(directory, file),
    };
  });
}
