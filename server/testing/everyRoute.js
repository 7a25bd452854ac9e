import { accessOf } from '../accounts/guard.js';
import { bodyOf } from './client.js';
import { WEEK, addExtra, build } from './cornerShop.js';
import { PASSWORD, recipeFields } from './fixtures.js';
import { slotsOf, submit, withSlot } from './shopper.js';

/** A shopper at startCornerShop's server, with one record of every kind that a user can own. */
export async function shopperWithEverything(shop) {
  const { user, basket: first } = await shop.shopperWithSlot();
  const { orderId, checkoutUrl } = bodyOf(await submit(user, first));
  const entry = await shop.planMeal(user);
  const draft = await addExtra(user, await build(user), 'milk');
  const edits = [{ itemIds: draft.lines.at(-1).itemIds, qty: 2 }];
  const [saving] = bodyOf(await user.post('/savings', { weekStart: WEEK, edits })).taken;
  const basket = await withSlot(user, draft);
  bodyOf(await user.put(`/favourites/${entry.recipeId}`));
  const { signInUrl } = bodyOf(await user.post('/retailer-links/start', { retailerId: 'rival' }));
  const slot = (await slotsOf(user)).find(({ available }) => available);
  return { user, entry, basket, saving, slot, orderId, checkoutUrl, signInUrl };
}

/**
 * Who may call each route, and a well-formed call to it on a shopperWithEverything's records.
 * Access is 'public', 'editor', 'user', or 'owner' where the call names one of the shopper's records.
 */
export function routeCases({ user, entry, basket, saving, slot, orderId, checkoutUrl, signInUrl }) {
  const { email, refreshToken } = user;
  const { recipeId } = entry;
  const { chefId } = entry.recipe;
  const [{ id: lineId, productId }] = basket.lines;
  const chef = { displayName: 'Chef', bio: '', imageKey: null };
  const recipe = recipeFields({ chefId });
  const onBasket = (body) => ['owner', { params: { id: basket.id, lineId }, body }];
  const onEntry = (body) => ['owner', { params: { id: entry.id }, body }];
  const onRecipe = (access, body) => [access, { params: { id: recipeId }, body }];
  const onChef = (access, body) => [access, { params: { id: chefId }, body }];
  const onPage = (url, body) => [
    'public',
    { params: { partnerId: url.split('/').at(-3), key: url.split('/').at(-1) }, body },
  ];

  return {
    'GET /*': ['public', { params: { '*': 'index.html' } }],
    'GET /health': ['public'],
    'GET /openapi.json': ['public'],

    'POST /auth/signup': ['public', { body: { email: `new-${email}`, password: PASSWORD } }],
    'POST /auth/login': ['public', { body: { email, password: PASSWORD } }],
    'POST /auth/otp': ['public', { body: { email, code: '123456' } }],
    'POST /auth/refresh': ['public', { body: { refreshToken } }],
    'POST /auth/logout': ['public', { body: { refreshToken: 'spent' } }],
    'GET /me': ['user'],
    'PATCH /me': [
      'user',
      {
        body: {
          postcode: 'M1 1AE',
          defaultServings: 3,
          spendLimitPence: 1,
          dietDefaults: ['vegan'],
        },
      },
    ],
    'PUT /me/password': ['user', { body: { password: PASSWORD, currentPassword: PASSWORD } }],

    'GET /chefs': ['user'],
    'GET /chefs/:id': onChef('user'),
    'POST /chefs': ['editor', { body: chef }],
    'PUT /chefs/:id': onChef('editor', chef),
    'DELETE /chefs/:id': onChef('editor'),
    'GET /recipes': [
      'user',
      { query: { status: 'published', tag: 'quick', q: 'rice', limit: 5, cursor: '' } },
    ],
    'GET /recipes/:id': onRecipe('user'),
    'POST /recipes': ['editor', { body: recipe }],
    'PUT /recipes/:id': onRecipe('editor', recipe),
    'POST /recipes/:id/withdraw': onRecipe('editor'),
    'POST /recipes/:id/publish': onRecipe('editor'),
    'POST /media': ['editor'],
    'GET /media/:key': ['public', { params: { key: 'unknown' }, query: { size: 'thumb' } }],

    'GET /favourites': ['user'],
    'PUT /favourites/:recipeId': ['user', { params: { recipeId } }],
    'DELETE /favourites/:recipeId': ['user', { params: { recipeId } }],
    'GET /plan-entries': ['user', { query: { from: WEEK, to: WEEK, cursor: '' } }],
    'POST /plan-entries': ['user', { body: { recipeId, date: WEEK, servings: 2 } }],
    'PATCH /plan-entries/:id': onEntry({ date: WEEK, servings: 3 }),
    'DELETE /plan-entries/:id': onEntry(),
    'POST /plan-entries/:id/restore': onEntry(),

    'GET /retailers': ['user', { query: { postcode: 'M1 1AE' } }],
    'POST /retailers/:id/match': [
      'user',
      { params: { id: 'corner' }, body: { searchTerm: 'onion', quantity: 1, unit: 'kg' } },
    ],
    'GET /products': ['user', { query: { q: 'milk' } }],
    'POST /prices': ['user', { body: { terms: ['onion'], productIds: [productId] } }],

    'GET /baskets': ['user', { query: { weekStart: WEEK } }],
    'POST /baskets/build': ['user', { body: { weekStart: WEEK } }],
    'GET /baskets/:id': onBasket(),
    'POST /baskets/:id/lines': onBasket({ productId, qty: 1 }),
    'POST /baskets/:id/edits': onBasket({
      edits: [{ extraId: crypto.randomUUID(), productId, qty: 2 }],
    }),
    'PATCH /baskets/:id/lines/:lineId': onBasket({ qty: 2, productId, haveAlready: false }),
    'DELETE /baskets/:id/lines/:lineId': onBasket(),
    'GET /slots': ['user'],
    'POST /slots/:id/reserve': [
      'owner',
      { params: { id: slot.id }, body: { basketId: basket.id } },
    ],
    'POST /baskets/:id/submit': onBasket({ expectedTotalPence: basket.totalPence }),
    'DELETE /baskets/:id/slot': onBasket(),
    'GET /savings/offers': ['user', { query: { weekStart: WEEK, keepStale: 'false' } }],
    'GET /savings': ['user', { query: { weekStart: WEEK } }],
    'POST /savings': [
      'owner',
      {
        body: { weekStart: WEEK, label: 'Dropped', meals: [{ entryId: entry.id, recipeId: null }] },
      },
    ],
    'POST /savings/:id/undo': ['owner', { params: { id: saving.id } }],
    'GET /equivalents': ['user', { query: { productId } }],
    'GET /orders': ['user', { query: { slotId: slot.id } }],
    'GET /usuals': ['user'],
    'GET /orders/:id': ['owner', { params: { id: orderId } }],
    'POST /orders/:id/cancel': ['owner', { params: { id: orderId } }],

    // A stand-in's pages are reached by an unguessable key, in a browser that has no token.
    'GET /stand-ins/:partnerId/sign-in/:key': onPage(signInUrl),
    'POST /stand-ins/:partnerId/sign-in/:key': onPage(signInUrl, { decision: 'deny' }),
    'GET /stand-ins/:partnerId/checkout/:key': onPage(checkoutUrl),
    'POST /stand-ins/:partnerId/checkout/:key': onPage(checkoutUrl, { decision: 'confirm' }),

    // Last, because the calls above need the link and the account.
    'GET /retailer-links': ['user'],
    'POST /retailer-links/start': [
      'user',
      { body: { retailerId: 'rival', redirectUri: 'recipegrocery://linked' } },
    ],
    'POST /retailer-links': [
      'user',
      { body: { retailerId: 'rival', code: 'code', state: 'state' } },
    ],
    'DELETE /retailer-links/:retailerId': ['user', { params: { retailerId: 'corner' } }],
    'DELETE /account': ['user'],
  };
}

/** Every route that the server really has, as `{name, method, url, access}`, in routeCases' order. */
export function registeredRoutes(app, cases) {
  const order = Object.keys(cases);
  return (
    app.routeTable
      .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
      // HEAD mirrors each GET, and OPTIONS is the CORS preflight.
      .filter(({ method }) => method !== 'HEAD' && method !== 'OPTIONS')
      .map((route) => ({
        name: `${route.method} ${route.url}`,
        method: route.method,
        url: route.url,
        access: accessOf(route),
      }))
      .sort((a, b) => order.indexOf(a.name) - order.indexOf(b.name))
  );
}

export function pathOf({ url }, { params, query } = {}) {
  const path = url.replace(/:(\w+)|\*/g, (star, name) => encodeURIComponent(params[name ?? star]));
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export const callRoute = (client, route, call = {}) =>
  client.call(route.method, pathOf(route, call), call.body);

/** Every row of every table that mentions any of the given texts, as `{table: rows}`. */
export async function rowsMentioning(db, texts) {
  const found = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = (await db.selectFrom(name).selectAll().execute())
      .map((row) => JSON.stringify(row))
      .filter((row) => texts.some((text) => row.includes(text)));
    if (rows.length > 0) found[name] = rows.sort();
  }
  return found;
}
