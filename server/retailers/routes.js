import { z } from 'zod';
import { UNITS, scaleIngredient } from '../../core/amounts.js';
import { chooseProduct } from '../../core/basket/choose.js';
import { shoppingParts } from '../../core/needTerm.js';
import { postcodeSchema } from '../../core/validation/account.js';
import { requiredText } from '../../core/validation/fields.js';
import { ApiError } from '../errors.js';
import { idParams, wholeList } from '../http/schemas.js';
import linkRoutes from './linkRoutes.js';
import { linkedPartner } from './links.js';
import { findPartner } from './partners.js';
import { asProduct, shelvesFor } from './shelves.js';
import standInRoutes from './standIn/routes.js';

const MAX_SEARCH_LENGTH = 200;
const SEARCH_RESULTS = 40;
const QUANTITY_MESSAGE = 'The quantity must be a number above 0, up to 1,000,000';

const retailersQuery = z.object({ postcode: postcodeSchema.optional() });
const productsQuery = z.object({
  q: requiredText('A search', MAX_SEARCH_LENGTH, 'Type something to search for'),
});
const matchBody = z.object({
  searchTerm: requiredText('A search term', MAX_SEARCH_LENGTH, 'Enter a search term'),
  quantity: z.number(QUANTITY_MESSAGE).positive(QUANTITY_MESSAGE).max(1e6, QUANTITY_MESSAGE),
  unit: z.enum(UNITS, `The unit must be one of: ${UNITS.join(', ')}`),
});

async function productFor(partner, part) {
  const shelves = await shelvesFor(partner, [part.term]);
  const need = { term: part.term, amounts: [scaleIngredient(part, 1, 1)] };
  return chooseProduct(need, shelves[part.term]);
}

export default async function retailerRoutes(app) {
  app.register(linkRoutes);
  app.register(standInRoutes);

  app.get(
    '/retailers',
    { schema: { summary: 'Partners that serve a postcode', querystring: retailersQuery } },
    async (request) =>
      wholeList(
        [...app.partners.values()]
          .filter((partner) => partner.serves(request.query.postcode))
          .map(({ id, name, standIn, description }) => ({ id, name, standIn, description })),
      ),
  );

  app.post(
    '/retailers/:id/match',
    { schema: { summary: 'The product to buy for a need', params: idParams, body: matchBody } },
    async ({ params, body }) => {
      const partner = findPartner(app, params.id);
      // Tap water has no part to buy. Of "salt and pepper", the first is answered.
      const [part] = shoppingParts({ name: body.searchTerm, ...body });
      const product = part && (await productFor(partner, part));
      if (!product) throw new ApiError(404, 'no_match', 'Not found — search manually');
      return product;
    },
  );

  app.get(
    '/products',
    { schema: { summary: "Search the linked partner's products", querystring: productsQuery } },
    async (request) => {
      const { partner } = await linkedPartner(app, request.user);
      const found = await partner.search({ query: request.query.q, limit: SEARCH_RESULTS });
      return wholeList(found.map(asProduct));
    },
  );
}
