import { formatPence } from '../core/money.js';
import { reserve, slotsOf, submit, withSlot } from '../server/testing/shopper.js';
import { button, openTab, text } from './support/actions.js';
import { loseReplies } from './support/faults.js';
import { addMilk, AMBER, checkoutFrom, expect, expectTotal, test } from './support/shop.js';

const slotRow = (page, slot) => page.getByTestId(`slot-${slot.id}`);

/** Ends once the screen has read the week, so that only sending can discover a later change. */
async function openHandoff(page, shop) {
  const underWay = new Set();
  page.on('request', (request) => request.url().includes('/baskets?') && underWay.add(request));
  for (const end of ['requestfinished', 'requestfailed']) {
    page.on(end, (request) => underWay.delete(request));
  }
  await shop.open('Basket');
  await button(page, 'Check out').click();
  await text(page, /^For the week of/).waitFor();
  await expect(async () => {
    await page.waitForTimeout(300);
    expect(underWay.size).toBe(0);
  }).toPass();
}

test('Check 9: Slot taken', async ({ page, shop, cook }) => {
  await shop.stewBasket();
  const [, slot, other] = await slotsOf(cook);
  await shop.open('Basket');
  await button(page, 'Choose slot').click();
  await expect(slotRow(page, slot)).toContainText(`+${formatPence(slot.pricePence)}`);
  await shop.takeSlot(slot.id);
  await slotRow(page, slot).click();

  await expect(text(page, 'That slot was just taken')).toBeVisible();
  await expect(slotRow(page, slot)).toContainText('Full');
  await slotRow(page, other).click();
  await expect(button(page, 'Send basket')).toBeVisible();
  await expectTotal(page, formatPence(3450 + other.pricePence));
});

test('Check 12: Handoff refused', async ({ page, shop, cook }) => {
  await withSlot(cook, await shop.stewBasket());
  shop.refuseOrders();
  await openHandoff(page, shop);
  await button(page, 'Send basket').click();

  await expect(text(page, 'Order failed')).toBeVisible();
  expect((await shop.baskets())[0].status).toBe('failed');
  shop.reset();
  await checkoutFrom(page, 'Retry');
});

test('a change at hand-off is listed against the limit before anything is sent', async ({
  page,
  shop,
  cook,
}) => {
  const { lines, slot, totalPence } = await withSlot(cook, await shop.stewBasket());
  await shop.setLimit(totalPence);
  await openHandoff(page, shop);
  shop.runOut(lines[0].productId);
  shop.setPrice(lines[1].productId, 1800);
  await shop.setSlotPrice(slot.id, slot.pricePence + 50);
  await button(page, 'Send basket').click();

  await expect(text(page, /^Onions 1kg is out of stock/)).toBeVisible();
  await expect(text(page, 'Beef Mince 500g: was £16.65, now £18.00')).toBeVisible();
  await expect(text(page, /^Delivery: was/)).toBeVisible();
  await expect(text(page, 'Not priced, so not ordered: Onions')).toBeVisible();
  await expect(text(page, '£2.00 over your limit').first()).toHaveCSS('color', AMBER);
  expect((await shop.baskets())[0].status).toBe('draft');

  await checkoutFrom(page, 'Confirm and send');
  await expect(text(page, formatPence(totalPence + 200))).toBeVisible();
});

test('an order is found again after a restart, resumed, and retried once cancelled', async ({
  page,
  shop,
  cook,
}) => {
  await withSlot(cook, await shop.stewBasket());
  await openHandoff(page, shop);
  await (await checkoutFrom(page, 'Send basket')).close();
  await page.reload();
  await openTab(page, 'Week');
  await button(page, 'View order').click();
  const checkout = await checkoutFrom(page, 'Resume checkout');
  await button(checkout, /^Cancel/).click();

  await expect(text(page, 'Order failed')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'The checkout was cancelled.')).toBeVisible();
  await button(await checkoutFrom(page, 'Retry'), 'Confirm').click();
  await expect(text(page, 'Order confirmed')).toBeVisible();
  await openTab(page, 'Week');
  await expect(text(page, /^Order confirmed: /).first()).toBeVisible();
  await expect(text(page, 'Order failed')).toHaveCount(0);
});

test('adding to an unfinished checkout offers to take it back, for one delivery', async ({
  page,
  shop,
  cook,
}) => {
  const basket = await withSlot(cook, await shop.stewBasket());
  await submit(cook, basket);
  await shop.open('Basket');
  await button(page, 'Add groceries').click();
  await expect(button(page, 'Resume checkout')).toBeVisible();
  await button(page, 'Take it back').click();
  await expect(button(page, 'Check out')).toBeVisible();
  await addMilk(page);
  await button(page, 'Check out').click();
  await checkoutFrom(page, 'Send basket');
  expect(await shop.baskets()).toMatchObject([
    { totalPence: basket.totalPence + 115, slotId: basket.slotId },
  ]);
});

test('a slot that another device moved is shown before anything is sent', async ({
  page,
  shop,
  cook,
}) => {
  const basket = await withSlot(cook, await shop.stewBasket());
  await openHandoff(page, shop);
  const slots = await slotsOf(cook);
  await reserve(
    cook,
    basket,
    slots.find(({ available, pricePence }) => available && pricePence === basket.slot.pricePence),
  );
  await button(page, 'Send basket').click();
  await expect(text(page, /^Your delivery slot is now/)).toBeVisible();
});

test('an order whose every reply is lost is found, and shown', async ({ page, shop, cook }) => {
  await withSlot(cook, await shop.stewBasket());
  await openHandoff(page, shop);
  await loseReplies(page, 'POST', '**/submit');
  await button(page, 'Send basket').click();
  await expect(button(page, 'Resume checkout')).toBeVisible();
});

test('a supermarket that accepts and never answers still ends in one order', async ({
  page,
  shop,
  cook,
}) => {
  await withSlot(cook, await shop.stewBasket());
  shop.acceptAndNeverAnswer();
  await openHandoff(page, shop);
  await button(page, 'Send basket').dblclick();
  await expect(button(page, 'Resume checkout')).toBeVisible();
  expect((await shop.baskets()).map(({ status }) => status)).toEqual(['submitted']);
});

test('an expired link leads to relinking and back, with the basket kept', async ({
  page,
  shop,
  cook,
}) => {
  await cook.patch('/me', { postcode: 'M1 1AE' });
  const { totalPence } = await withSlot(cook, await shop.stewBasket());
  await openHandoff(page, shop);
  await shop.expireLink(cook.id);
  await button(page, 'Send basket').click();

  const opened = page.waitForEvent('popup');
  await button(page, /link corner/i).click();
  await button(await opened, 'Allow').click();
  await expectTotal(page, formatPence(totalPence));
  await checkoutFrom(page, 'Send basket');
});

test('a draft whose plan has changed is sent only when the user keeps it', async ({
  page,
  shop,
  cook,
}) => {
  await withSlot(cook, await shop.stewBasket());
  await shop.plan('Pilaf', { rice: 400 });
  await openHandoff(page, shop);
  await expect(button(page, 'Rebuild')).toBeVisible();
  await checkoutFrom(page, 'Keep this basket and send');
});

test('a basket with nothing to buy is refused with the reason', async ({ page, shop, cook }) => {
  await withSlot(cook, await shop.build());
  await openHandoff(page, shop);
  await button(page, 'Send basket').click();
  await expect(text(page, "There's nothing to buy: this basket is empty.")).toBeVisible();
});

test('an expired hold takes the slot and its price off the basket', async ({
  page,
  shop,
  cook,
}) => {
  await withSlot(cook, await shop.stewBasket());
  await shop.expireHolds(cook.id);
  await shop.open('Basket');
  await expect(text(page, /^Your delivery slot is no longer held/)).toBeVisible();
  await expectTotal(page, '£34.50');
});
