import { formatDay } from '../core/calendar.js';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import {
  basketLine,
  checkoutFrom,
  expect,
  expectTotal,
  SUNDAY,
  spendBar,
  test,
} from './support/shop.js';

async function addToWeek(page, title) {
  await openTab(page, 'Home');
  await recipeCard(page, title).click();
  await button(page, 'Add to week').click();
  await button(page, new RegExp(`^Add to ${formatDay(SUNDAY)}`)).click();
  await button(page, 'View week').click();
}

async function order(page) {
  await button(page, 'Choose slot').click();
  await button(page, /^14:00/)
    .first()
    .click();
  await button(await checkoutFrom(page, 'Send basket'), /^Confirm/).click();
  await expect(text(page, 'Order confirmed')).toBeVisible();
}

test('from sign-up to a confirmed order, then a top-up of only the shortfall', async ({
  page,
  shop,
}) => {
  // New accounts cook for two, and these recipes are for four.
  await shop.publish('Stew', { onions: 1200, 'beef mince': 1000 });
  await shop.publish('Pilaf', { onions: 600, rice: 800 });

  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'E-mail').fill('new.cook@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a long enough password');
  await button(page, 'Sign up').click();
  await field(page, 'Postcode').fill('m1 1ae');
  await button(page, 'Find supermarkets').click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, /^Link /).click()]);
  await button(popup, 'Allow').click();

  await addToWeek(page, 'Stew');
  await button(page, 'Build basket').click();
  await expectTotal(page, '£17.85');
  await order(page);

  await addToWeek(page, 'Pilaf');
  await expect(text(page, 'Rebuild the basket?')).toBeVisible();
  await button(page, 'Rebuild').click();
  await expect(text(page, /^Your earlier order stands/)).toBeVisible();
  await expect(basketLine(page, 'Rice 1kg')).toBeVisible();
  await expect(page.getByTestId('basket-line')).toHaveCount(1);
  await expect(spendBar(page)).toContainText('already ordered + £1.50 to order');
  await order(page);
});
