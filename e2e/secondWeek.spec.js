import { addDays, weekdayName, weekdayOf } from '../core/calendar.js';
import { londonDate } from '../core/london.js';
import { formatPence } from '../core/money.js';
import { checkOut, reserve, slotsOf, submit, withSlot } from '../server/testing/shopper.js';
import { buildWeek, findProduct, stocked } from '../server/testing/week.js';
import { button, openTab, text } from './support/actions.js';
import {
  addMilk,
  basketLine,
  expect,
  expectTotal,
  spendBar,
  SUNDAY,
  test,
  WEEK,
} from './support/shop.js';

const LAST_WEEK = addDays(WEEK, -7);
const groceries = Array.from({ length: 20 }, (_, index) =>
  stocked(`Sundry ${index}`, '1 pack', 100 + index),
);
const corner = [
  stocked('Onions', '1kg', 120),
  stocked('Rice', '1kg', 150),
  stocked('Cornflour', '500g', 200),
  stocked('Milk', '1l', 115),
  stocked('Milk', '500ml', 80),
  ...groceries,
];
test.use({ serverOptions: { catalogues: { corner } } });

/** Last week's confirmed order: a pilaf, and 20 sundries that come to £21.90. Answers with those. */
async function orderLastWeek({ shop, cook }) {
  await shop.plan('Pilaf', { onions: 600, rice: 400, cornflour: 15 }, addDays(LAST_WEEK, 6));
  const { id } = await buildWeek(cook, LAST_WEEK);
  const products = (await cook.get('/products?q=sundry')).body.items;
  const edits = products.map(({ productId }, index) => ({ extraId: `extra-${index}`, productId }));
  await checkOut(cook, (await cook.post(`/baskets/${id}/edits`, { edits })).body);
  return products;
}

test("week two, with last week's meals, 20 usuals and the cupboard, reaches Slots in six taps", async ({
  page,
  shop,
  cook,
  openApp,
}) => {
  await orderLastWeek({ shop, cook });
  await openApp(cook);

  await openTab(page, 'Week');
  await expect(spendBar(page)).toContainText('Usuals not added yet: about £21.90');
  await button(page, 'Repeat last week').click();
  await button(page, 'Add all · £21.90').click();
  await expectTotal(page, '£26.60');
  await button(page, 'Build basket').click();
  await expect(text(page, 'Probably still in your cupboard · save £3.50')).toBeVisible();
  await button(page, 'I have these').click();
  await button(page, 'Choose slot').click();

  await expect(text(page, 'Delivery slots')).toBeVisible();
  await expectTotal(page, '£23.10');
  await expect(spendBar(page)).not.toContainText('Usuals');
  await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(2310);
});

test('an unticked item is bought, and declined usuals are not mentioned again', async ({
  page,
  shop,
  cook,
}) => {
  await orderLastWeek({ shop, cook });
  await shop.plan('Risotto', { rice: 400, cornflour: 15 });
  await shop.build();
  await shop.open('Basket');
  await button(page, 'Not all of them').click();
  await page.getByRole('checkbox', { name: /^Rice/ }).click();
  await expect(text(page, /cupboard · save £2.00$/)).toBeVisible();
  await button(page, 'I have these').click();
  await button(page, 'No usuals this week').click();
  await expectTotal(page, '£1.50');

  await expect.poll(async () => (await shop.baskets())[0].usualsAnswered).toBe(true);
  await page.reload();
  await openTab(page, 'Basket');
  await expect(basketLine(page, 'Rice 1kg')).toBeVisible();
  await expect(page.getByText(/cupboard|usuals/i)).toHaveCount(0);
});

test('Product Search opens on the usuals, with ticks, and marks what has sold out', async ({
  page,
  shop,
  cook,
}) => {
  const [soldOut, unwanted] = await orderLastWeek({ shop, cook });
  shop.runOut(soldOut.productId);
  await shop.build();
  await shop.open('Basket');
  await button(page, 'Add groceries').click();
  const row = ({ productName }) => page.getByRole('checkbox', { name: productName });
  await expect(row(soldOut)).toContainText('Sold out');
  await row(unwanted).click();

  const pounds = formatPence(2190 - soldOut.unitPricePence - unwanted.unitPricePence);
  await button(page, `Add 18 · ${pounds}`).click();
  await expectTotal(page, pounds);
});

test('a line offers to use an extra that covers it', async ({ page, shop }) => {
  await shop.plan('Custard', { milk: 100 });
  await shop.build();
  await shop.open('Basket');
  await addMilk(page);
  await expect(text(page, 'Your Milk 1l covers this · save £0.80')).toBeVisible();
  await button(page, 'Use Milk 1l for Milk').click();
  await expectTotal(page, '£1.15');
  await button(page, /^Undo: Milk/).click();
  await expectTotal(page, '£1.95');
});

test('a meal that the slot comes after can be left out', async ({ page, shop, cook }) => {
  await shop.plan('Soup', { onions: 500 }, WEEK);
  await shop.plan('Pilaf', { rice: 400 });
  const basket = await shop.build();
  const slot = (await slotsOf(cook)).find(({ start }) => londonDate(start) > WEEK);
  await reserve(cook, basket, slot);
  await shop.open('Basket');
  await expect(text(page, /too late for Monday's Soup/)).toBeVisible();
  await button(page, 'Leave out').click();
  await expectTotal(page, formatPence(150 + slot.pricePence));
  await openTab(page, 'Week');
  await expect(button(page, 'Shop for it: Soup')).toBeVisible();
});

test('Slots offers to start the week on delivery day, which makes one basket of two', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Soup', { onions: 500 });
  await shop.plan('Pilaf', { rice: 400 }, addDays(SUNDAY, 1));
  await shop.build();
  const slot = (await slotsOf(cook)).find(({ start }) => londonDate(start) > WEEK);
  const day = londonDate(slot.start);
  await shop.open('Basket');
  await button(page, 'Choose slot').click();
  await page.getByTestId(`slot-${slot.id}`).click();
  await button(page, `Start on ${weekdayName(day)}`).click();

  await expect(basketLine(page, 'Rice 1kg')).toBeVisible();
  await expectTotal(page, formatPence(270 + slot.pricePence));
  expect((await cook.get('/me')).body.weekStartsOn).toBe(weekdayOf(day));

  await openTab(page, 'Settings');
  await button(page, /^Week starts on/).click();
  await page.getByRole('radio', { name: 'Monday' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Week starts on, Monday')).toBeVisible();
});

test('Check out names another order in the same slot, with the totals added', async ({
  page,
  shop,
  cook,
}) => {
  const { id } = await buildWeek(cook, addDays(WEEK, 7));
  const { productId } = await findProduct(cook, 'cornflour');
  const other = await withSlot(cook, (await cook.post(`/baskets/${id}/lines`, { productId })).body);
  await submit(cook, other);
  await shop.plan('Soup', { onions: 500 });
  const { totalPence } = (await reserve(cook, await shop.build(), other.slot)).body;
  await shop.open('Basket');
  await button(page, 'Check out').click();
  await expect(text(page, /^Already ordered in this slot/)).toContainText(
    `that makes ${formatPence(totalPence + other.totalPence)}`,
  );
});
