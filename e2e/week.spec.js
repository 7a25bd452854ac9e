import { addDays, formatDay } from '../core/calendar.js';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import {
  AMBER,
  basketLine,
  expect,
  expectTotal,
  lineAction,
  spendBar,
  SUNDAY,
  test,
  WEEK,
} from './support/shop.js';

test('Check 5: Aggregation', async ({ page, shop }) => {
  await shop.plan('Soup', { onion: 250 }, WEEK);
  await shop.plan('Stew', { Onions: 250 });
  await shop.open('Week');
  await button(page, 'Build basket').click();

  await expect(page.getByTestId('basket-line')).toHaveCount(1);
  const line = basketLine(page, 'Onions 1kg');
  await expect(line).toContainText('need 500 g');
  await expect(line).toContainText('1 × £1.20');
  await expect(line).toContainText('Also for Stew');
});

test('Check 11: Offline basket', async ({ page, context, shop }) => {
  await shop.plan('Soup', { onion: 250 });
  await shop.open('Week');
  await expectTotal(page, '£1.20');
  await context.setOffline(true);
  await button(page, 'Build basket').click();

  await expect(text(page, "You're offline — basket needs a connection")).toBeVisible();
  await expectTotal(page, '£1.20');
});

test('the estimate moves with the servings, before the server answers, and the build agrees', async ({
  page,
  shop,
}) => {
  await shop.plan('Soup', { onion: 900, rice: 100 });
  await shop.open('Week');
  await expectTotal(page, '£2.70');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/plan-entries/*', (route) => released.then(() => route.continue()));
  await button(page, 'Increase servings of Soup').click();
  await expectTotal(page, '£3.90');

  await button(page, 'Build basket').click();
  release();
  await expect(basketLine(page, 'Onions')).toContainText('2 × £1.20');
  await expectTotal(page, '£3.90');
});

test('Add to week counts the packs already bought, and warns before the week tips over', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Soup', { onion: 500 });
  await shop.publish('Pilaf', { onion: 500, rice: 400 });
  await cook.patch('/me', { spendLimitPence: 350, defaultServings: 4 });
  await shop.open('Home');
  await recipeCard(page, 'Pilaf').click();
  await button(page, 'Add to week').click();
  await expect(text(page, 'Adds £1.50 to the week')).toBeVisible();
  await expect(text(page, /£0.80 left/)).toBeVisible();

  await button(page, 'Increase servings').click();
  await expect(text(page, 'Adds £2.70 to the week')).toBeVisible();
  await expect(text(page, '£0.40 over your limit')).toHaveCSS('color', AMBER);
  await button(page, new RegExp(`^Add to ${formatDay(SUNDAY)}`)).click();
  await button(page, 'View week').click();
  await expectTotal(page, '£3.90');
});

test('a meal can be moved, removed and brought back, week by week', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Soup', { onion: 500 });
  const dates = async () => (await cook.get('/plan-entries')).body.items.map(({ date }) => date);
  await shop.open('Week');
  await button(page, 'Move: Soup').click();
  await button(page, new RegExp(`^Move to ${formatDay(addDays(WEEK, 2))}`)).click();
  await expect.poll(dates).toEqual([addDays(WEEK, 2)]);

  await button(page, 'Remove: Soup').click();
  await expect.poll(dates).toEqual([]);
  await button(page, 'Undo').click();
  await expect.poll(dates).toEqual([addDays(WEEK, 2)]);

  await button(page, 'Next week').click();
  await expect(page.getByRole('heading', { name: formatDay(addDays(WEEK, 13)) })).toBeVisible();
  await expect(page.getByTestId('meal')).toHaveCount(0);
  await expectTotal(page, '£0.00');
});

test('with no supermarket there is no estimate, and building leads through Setup', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Soup', { onion: 500 });
  await cook.delete('/retailer-links/corner');
  await shop.open('Week');
  await expect(recipeCard(page, 'Soup')).toBeVisible();
  await expect(spendBar(page)).toContainText('Link a supermarket to see prices');

  await button(page, 'Build basket').click();
  await field(page, 'Postcode').fill('m1 1ae');
  await button(page, 'Find supermarkets').click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, /^Link /).click()]);
  await button(popup, 'Allow').click();
  await expect(basketLine(page, 'Onions 1kg')).toBeVisible();
});

test("a changed plan offers a rebuild, which keeps the user's work", async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await lineAction(page, 'Have it', 'Beef mince');
  await openTab(page, 'Week');
  await button(page, 'Increase servings of Stew').click();
  await expectTotal(page, '£2.40');

  await openTab(page, 'Basket');
  await expectTotal(page, '£1.20');
  await button(page, 'Rebuild').click();
  await expectTotal(page, '£2.40');
  await button(page, /^Already have \(1\)/).click();
  await expect(basketLine(page, 'Beef Mince')).toContainText('The week now needs more of this');
});

test('Move reaches the next week', async ({ page, shop, cook }) => {
  await shop.plan('Soup', { onion: 500 });
  await shop.open('Week');
  await button(page, 'Move: Soup').click();
  await button(page.getByRole('dialog'), 'Next week').click();
  await button(page, new RegExp(`^Move to ${formatDay(addDays(WEEK, 8))}`)).click();
  await expect(text(page, /^Soup moved to/)).toBeVisible();
  await expect
    .poll(async () => (await cook.get('/plan-entries')).body.items)
    .toMatchObject([{ date: addDays(WEEK, 8) }]);
});

test('Find a meal remembers its day, and returns to the week', async ({ page, shop, cook }) => {
  await shop.publish('Pilaf', { rice: 400 });
  await shop.open('Week');
  await button(page, `Find a meal for ${formatDay(SUNDAY)}`).click();
  await recipeCard(page, 'Pilaf').click();
  await button(page, 'Add to week').click();
  await button(page, 'Add to Sunday').click();
  await expect(button(page, 'Move: Pilaf')).toBeVisible();
  await expect
    .poll(async () => (await cook.get('/plan-entries')).body.items)
    .toMatchObject([{ date: SUNDAY }]);
});

test('looking at next week in Add to week and going back leaves the week as it was', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Home');
  await recipeCard(page, 'Stew').click();
  await button(page, 'Add to week').click();
  await button(page, 'Next week').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Add to week')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Basket');
  await expectTotal(page, '£34.50');
});

test('a tap after midnight stays on the week in view', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await expectTotal(page, '£34.50');
  await page.clock.setSystemTime(new Date(`${SUNDAY}T01:00:00Z`));
  await button(page, 'Increase quantity of Onions').click();
  await expectTotal(page, '£35.70');
});

test('when prices fail the bar stays with the limit, says why, and recovers by itself', async ({
  page,
  shop,
}) => {
  await shop.plan('Soup', { onion: 500 });
  await shop.setLimit(3000);
  shop.failCatalogue();
  await shop.open('Week');
  await expect(spendBar(page)).toContainText(/No prices. Corner isn't answering.*Retry.*£30.00/);
  shop.reset();
  await expectTotal(page, '£1.20');
});

test('"not priced" on the bar leads to those lines', async ({ page, shop }) => {
  await shop.plan('Bowl', { onions: 500, freekeh: 100, rice: 100 });
  await shop.open('Week');
  await button(page, '1 item not priced').click();
  await expect(page.getByTestId('basket-line')).toHaveText([/^Freekeh/]);
  await button(page, 'Show all').click();
  await expect(page.getByTestId('basket-line')).toHaveCount(3);
});
