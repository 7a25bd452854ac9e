import assert from 'node:assert/strict';
import { bodyOf, createClient } from './client.js';
import { PASSWORD } from './fixtures.js';
import { reserve, slotsOf, submit } from './shopper.js';
import { buildWeek, findProduct, planMeal } from './week.js';

const EMAIL = 'ada@example.com';
const NEW_PASSWORD = 'a second long password';

/**
 * One shopper, from sign-up through a confirmed order to deleting the account, on servers that have
 * the samples and send mail to `mailbox`. Each request goes to the next of `urls`. Answers with
 * every password, token, code and secret address that was used.
 */
export async function wholeJourney(urls, mailbox) {
  const secrets = [PASSWORD, NEW_PASSWORD];
  let turn = 0;
  let tokens;
  const next = () => createClient(urls[turn++ % urls.length], tokens?.accessToken);
  const ada = new Proxy({}, { get: (_, verb) => next()[verb] });

  async function signIn(verb, path, body) {
    tokens = bodyOf(await ada[verb](path, body));
    secrets.push(tokens.accessToken, tokens.refreshToken);
  }

  async function pressOn(pageUrl, decision) {
    const { pathname } = new URL(pageUrl);
    secrets.push(pathname.split('/').pop());
    assert.match(bodyOf(await ada.get(pathname)), /<form/);
    const { status, headers } = await ada.post(pathname, new URLSearchParams({ decision }));
    assert.equal(status, 303);
    return new URL(headers.get('location'), pageUrl);
  }

  await signIn('post', '/auth/signup', { email: EMAIL, password: PASSWORD });
  await signIn('post', '/auth/refresh', { refreshToken: tokens.refreshToken });
  bodyOf(await ada.post('/auth/otp', { email: EMAIL }));
  secrets.push(mailbox.codeFor(EMAIL));
  await signIn('post', '/auth/otp', { email: EMAIL, code: mailbox.codeFor(EMAIL) });
  await signIn('put', '/me/password', { password: NEW_PASSWORD });
  assert.equal((await ada.post('/auth/login', { email: EMAIL, password: PASSWORD })).status, 401);
  await signIn('post', '/auth/login', { email: EMAIL, password: NEW_PASSWORD });
  bodyOf(await ada.patch('/me', { postcode: 'M1 1AE', spendLimitPence: 3000 }));

  const [{ id: retailerId }] = bodyOf(await ada.get('/retailers?postcode=M11AE')).items;
  const { signInUrl } = bodyOf(await ada.post('/retailer-links/start', { retailerId }));
  const back = await pressOn(signInUrl, 'allow');
  await ada.get(back.pathname + back.search);
  const { code, state } = Object.fromEntries(back.searchParams);
  secrets.push(code, state);
  bodyOf(await ada.post('/retailer-links', { retailerId, code, state }));

  const [recipe] = bodyOf(await ada.get('/recipes?q=bolognese')).items;
  assert.equal((await ada.get(`/media/${recipe.imageKey}`)).status, 200);
  bodyOf(await ada.put(`/favourites/${recipe.id}`));
  assert.equal(bodyOf(await ada.get('/favourites')).items[0].recipeId, recipe.id);
  await planMeal(ada, recipe);
  const built = await buildWeek(ada);
  assert.equal((await buildWeek(ada)).id, built.id);

  const { productId, unitPricePence } = await findProduct(ada, 'milk');
  const addMilk = () =>
    ada.post(`/baskets/${built.id}/lines`, { productId, qty: 2 }, { 'idempotency-key': 'milk' });
  await addMilk();
  await addMilk();
  const slot = (await slotsOf(ada)).at(-1);
  const basket = bodyOf(await reserve(ada, built, slot));
  const totalPence = built.totalPence + 2 * unitPricePence + slot.pricePence;
  assert.equal(basket.totalPence, totalPence);

  const { orderId, checkoutUrl } = bodyOf(await submit(ada, basket));
  assert.equal(bodyOf(await submit(ada, basket)).orderId, orderId);
  await pressOn(checkoutUrl, 'confirm');
  const order = bodyOf(await ada.get(`/orders/${orderId}`));
  assert.deepEqual([order.status, order.totalPence], ['confirmed', totalPence]);

  assert.equal((await ada.delete('/account')).status, 204);
  assert.equal((await ada.get('/me')).status, 401);
  return secrets;
}
