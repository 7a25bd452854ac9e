import { addDays, today, weekStartOf } from '../../core/calendar.js';
import { bodyOf } from './client.js';
import { startTestServer } from './server.js';
import { signUpShopper, withSlot } from './shopper.js';
import { switchesFor } from './switches.js';

export const WEEK = addDays(weekStartOf(today()), 7);

const product = (name, pricePence, packSize, category) => ({
  name,
  pricePence,
  packSize,
  category,
});

const PRODUCTS = [
  product('Brown Onions 1kg', 120, '1kg', 'Vegetables'),
  product('Brown Onions 500g', 70, '500g', 'Vegetables'),
  product('Basmati Rice 1kg', 200, '1kg', 'Rice'),
  product('Whole Milk 1l', 115, '1l', 'Milk'),
  product('Washing Up Liquid <b>"Zest" & Co</b>', 95, '450ml', 'Household'),
];

/**
 * A test server with two small partners, "corner" and "rival", and steps that shopping tests
 * share. A meal for four needs 600 g of onion and 400 g of rice: one pack of each, 320p.
 */
export async function startCornerShop(config) {
  const catalogues = { corner: PRODUCTS, rival: PRODUCTS };
  const server = await startTestServer({ catalogues, logLevel: 'silent', ...config });
  const recipe = await server.publishRecipe({
    title: 'Onion pilaf',
    ingredients: [
      { name: 'onion', quantity: 600, unit: 'g', stepRefs: [1] },
      { name: 'basmati rice', quantity: 400, unit: 'g', stepRefs: [1] },
    ],
  });

  const planMeal = async (user, servings = 4) =>
    bodyOf(await user.post('/plan-entries', { recipeId: recipe.id, date: WEEK, servings }));

  async function shopperWithDraft() {
    const user = await signUpShopper(server, 'corner');
    await planMeal(user);
    return { user, basket: await build(user) };
  }

  async function shopperWithSlot() {
    const { user, basket } = await shopperWithDraft();
    return { user, basket: await withSlot(user, basket) };
  }

  const switches = switchesFor(server, 'corner');
  return { ...server, switches, planMeal, shopperWithDraft, shopperWithSlot };
}

export const build = async (user) => bodyOf(await user.post('/baskets/build', { weekStart: WEEK }));

export const reload = async (user, basket) => bodyOf(await user.get(`/baskets/${basket.id}`));

export async function addExtra(user, basket, query) {
  const [{ productId }] = bodyOf(await user.get(`/products?q=${query}`)).items;
  return bodyOf(await user.post(`/baskets/${basket.id}/lines`, { productId, qty: 1 }));
}

export const lineFor = (basket, name) =>
  basket.lines.find((line) => line.productName?.includes(name));

/** What a basket buys, as `{productName: qty}`. */
export const packsIn = (basket) =>
  Object.fromEntries(basket.lines.map((line) => [line.productName, line.qty]));

/** A refusal as `[status, code]`. */
export const refusalOf = ({ status, body }) => [status, body.code];

export const rowsOf = (server, table, user) =>
  server.db.selectFrom(table).selectAll().where('userId', '=', user.id).execute();
