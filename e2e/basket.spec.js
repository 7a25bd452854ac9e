import { findProduct } from '../server/testing/week.js';
import { button, openTab, text } from './support/actions.js';
import { cutOffApi, storedOn } from './support/device.js';
import { loseReplies } from './support/faults.js';
import {
  addMilk,
  AMBER,
  basketLine,
  expect,
  expectTotal,
  holdEdits,
  lineAction,
  searchFor,
  spendBar,
  test,
} from './support/shop.js';

test('Check 8: Extra groceries', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.setLimit(3525);
  await shop.open('Basket');
  await expectTotal(page, '£34.50');
  await button(page, 'Add groceries').click();
  await searchFor(page, 'milk');
  const milk = button(page, /^Milk 1l, /);
  await expect(milk).toContainText('+£1.15');
  await expect(milk.getByText('£0.40 over your limit')).toHaveCSS('color', AMBER);
  await milk.click();
  await button(page, 'Back').click();

  await expect(text(page, 'Extras')).toBeVisible();
  await expect(basketLine(page, 'Milk 1l')).toBeInViewport();
  await expectTotal(page, '£35.65');
  await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(3565);
});

test('the total moves before the server answers, and quick taps end on the last', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  const release = await holdEdits(page);
  for (const pounds of ['£35.70', '£36.90', '£38.10']) {
    await button(page, 'Increase quantity of Onions').click();
    await expectTotal(page, pounds);
  }
  release();
  await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(3810);
  await expectTotal(page, '£38.10');
});

test("the reply to a tap brings another device's change with it", async ({ page, shop, cook }) => {
  const { id } = await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'Increase quantity of Onions').click();
  await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(3570);
  await cook.patch(`/baskets/${id}/lines/need-beef-mince`, { qty: 1 });
  await button(page, 'Increase quantity of Onions').click();
  await expectTotal(page, '£20.25');
});

test('an edit whose replies are all lost says so, and Retry does not make it twice', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'Add groceries').click();
  await searchFor(page, 'loo roll');
  const mend = await loseReplies(page, 'POST', '**/edits');
  await button(page, /^Toilet Roll/).click();
  await expect(text(page, /^That change may not have been saved/)).toBeVisible();
  await mend();
  const retried = page.waitForResponse('**/edits');
  await button(page, 'Retry').click();
  await retried;
  await expectTotal(page, '£36.50');
  expect((await shop.baskets())[0].totalPence).toBe(3650);
});

test('a refused swap rolls back and says why', async ({ page, shop, cook }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await lineAction(page, 'Swap', 'Onions');
  const value = button(page, /^Value Onions/);
  await expect(value).toContainText('2 × £0.45 = £0.90');
  await expect(value).toContainText('−£0.30');
  const release = await holdEdits(page);
  await value.click();
  await expectTotal(page, '£34.20');

  shop.runOut((await findProduct(cook, 'value onions')).productId);
  release();
  await expect(text(page, /^That change was undone. That product isn't available/)).toBeVisible();
  await expectTotal(page, '£34.50');
});

test('Swap on an extra finds the same thing for less', async ({ page, shop, cook }) => {
  const { id } = await shop.build();
  const { productId } = await findProduct(cook, 'onions 1kg');
  await cook.post(`/baskets/${id}/lines`, { productId });
  await shop.open('Basket');
  await lineAction(page, 'Swap', 'Onions 1kg');
  await button(page, /^Value Onions.*2 × £0.45.*£0.90\/kg.*−£0.30/).click();
  await expectTotal(page, '£0.90');
});

test('searching manually fills a line that was not found, and adds no extra', async ({
  page,
  shop,
}) => {
  await shop.plan('Bowl', { freekeh: 1500 });
  await shop.build();
  await shop.open('Basket');
  await expect(text(page, 'Not found — search manually')).toBeVisible();
  await expect(spendBar(page)).toContainText('1 item not priced');
  await button(page, 'Search manually: Freekeh').click();
  await searchFor(page, 'rice');
  await button(page, /^Rice 1kg, /).click();

  await expect(page.getByTestId('basket-line')).toHaveCount(1);
  await expectTotal(page, '£3.00');
  await expect(spendBar(page)).not.toContainText('not priced');
});

test("a supermarket's failure leaves the old basket as it was", async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.plan('Pilaf', { rice: 400 });
  shop.failCatalogue();
  await shop.open('Basket');
  await button(page, 'Rebuild').click();
  await expect(text(page, /isn't answering right now/)).toBeVisible();
  await expectTotal(page, '£34.50');
  shop.reset();
  await button(page, 'Retry').click();
  await expectTotal(page, '£36.00');
});

test('the last basket and its total can be read after a cold start with no server', async ({
  page,
  context,
  shop,
}) => {
  await shop.stewBasket();
  await shop.setLimit(3000);
  await shop.open('Basket');
  await expect.poll(async () => (await storedOn(page)).text).toContain('Beef Mince 500g');
  await cutOffApi(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Basket' }).click();
  await expect(spendBar(page)).toContainText('£4.50 over your limit');

  await context.setOffline(true);
  await button(page, 'Increase quantity of Onions').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline — basket needs a connection");
  await expectTotal(page, '£34.50');
});

test('Undo returns to the week that it was for, and a change of week closes its screens', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await lineAction(page, 'Swap', 'Onions');
  await button(page, /^Value Onions/).click();
  await button(page, 'Next week').click();
  await expect(text(page, 'No basket for this week yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expectTotal(page, '£34.50');

  await button(page, 'Choose slot').click();
  await openTab(page, 'Week');
  await button(page, 'Next week').click();
  await openTab(page, 'Basket');
  await expect(button(page, 'Add groceries')).toBeVisible();
});

test('a new extra is brought into view at the foot of a long basket', async ({ page, shop }) => {
  const oddments = Array.from({ length: 45 }, (_, index) => [`oddment ${index}`, 100]);
  await shop.plan('Feast', Object.fromEntries(oddments));
  await shop.build();
  await shop.open('Basket');
  await addMilk(page);
  await expect(basketLine(page, 'Milk 1l')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('each tap counts once, and a disabled button takes none', async ({ page, shop }) => {
    await shop.stewBasket();
    await shop.open('Basket');
    await button(page, 'Decrease quantity of Onions').tap({ force: true });
    await button(page, 'Increase quantity of Onions').tap();
    await button(page, 'Increase quantity of Onions').tap();
    await expectTotal(page, '£36.90');
    await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(3690);
  });
});

test('a button dims while it is pressed', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  const swap = button(page, 'More: Onions');
  await swap.hover();
  await expect(swap).toHaveCSS('opacity', '1');
  await page.mouse.down();
  await expect(swap).toHaveCSS('opacity', '0.6');
});
