import { formatPence } from '../core/money.js';
import { checkOut } from '../server/testing/shopper.js';
import { button, field, openTab, text } from './support/actions.js';
import {
  AMBER,
  expect,
  expectTotal,
  openSpend,
  searchFor,
  spendBar,
  test,
  total,
  WHITE,
} from './support/shop.js';

test('Check 7: Spend limit', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.setLimit(3000);
  await shop.open('Basket');
  await expectTotal(page, '£34.50');
  await expect(spendBar(page).getByText('£4.50 over your limit')).toHaveCSS('color', AMBER);
  await expect(total(page)).toHaveCSS('color', AMBER);
  await expect(button(page, 'Choose slot')).toBeEnabled();
});

test('the limit is set, changed and cleared from the bar, and crossing it is announced', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  async function type(pounds) {
    await field(page, 'Limit in pounds').fill(pounds);
    await button(page, 'Save').click();
  }
  await button(page, 'Set a limit').click();
  await type('sixty');
  await expect(text(page, /^Type the limit in digits/)).toBeVisible();
  await type(' £34,50');
  await expect(spendBar(page)).toContainText('£0.00 left');
  await expect(total(page)).toHaveCSS('color', WHITE);

  const announced = spendBar(page).getByRole('status');
  await button(page, 'Increase quantity of Onions').click();
  await expect(announced).toHaveText('Warning: £1.20 over your limit');
  await button(page, 'Decrease quantity of Onions').click();
  await expect(announced).toHaveText('No longer over your limit. £0.00 left');

  await button(page, /^Limit £34.50/).click();
  await type('0');
  await expect(button(page, /^Total £34.50. £34.50 over your limit/)).toBeVisible();
  await button(page, /^Limit £0.00/).click();
  await button(page, 'Remove the limit').click();
  await expect(button(page, 'Set a limit')).toBeVisible();
});

test('a failed save keeps what was typed, and a change made elsewhere shows on return', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Settings');
  await button(page, /^Spend limit/).click();
  await field(page, 'Limit in pounds').fill('59.5');
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(field(page, 'Limit in pounds')).toHaveValue('59.5');
  await page.unroute('**/me');
  await button(page, 'Retry').click();
  await expect(button(page, 'Spend limit, £59.50')).toBeVisible();

  await shop.setLimit(4000);
  await openTab(page, 'Basket');
  await expect(spendBar(page)).toContainText('£5.50 left');
});

test('after an order the bar, Week and Where it goes follow the whole week', async ({
  page,
  shop,
  cook,
}) => {
  const { totalPence } = await checkOut(cook, await shop.stewBasket());
  await shop.setLimit(totalPence + 100);
  await shop.open('Basket');
  await expectTotal(page, formatPence(totalPence));
  await expect(spendBar(page)).toContainText('£1.00 left');
  await button(page, 'Build basket').click();
  await expect(text(page, /^Nothing more to buy/)).toBeVisible();
  await expect(button(page, 'Choose slot')).toHaveCount(0);

  await shop.plan('Pilaf', { rice: 400, onion: 100 });
  await shop.build();
  await openTab(page, 'Week');
  await expect(page.getByTestId('meal').filter({ hasText: 'Stew' })).toContainText('£34.50');
  await expectTotal(page, formatPence(totalPence + 150));
  await expect(spendBar(page)).toContainText(`${formatPence(totalPence)} already ordered + £1.50`);
  await expect(spendBar(page).getByText('£0.50 over your limit', { exact: true })).toHaveCSS(
    'color',
    AMBER,
  );
  await openSpend(page);
  await expect(page.getByTestId('breakdown')).toContainText(
    new RegExp(`Stew.*£34.50.*Total${formatPence(totalPence + 150)}`),
  );
});

test('new prices give Week and Basket one total, and a note of the change', async ({
  page,
  shop,
}) => {
  const { lines } = await shop.stewBasket();
  shop.setPrice(lines[0].productId, 150);
  shop.setPrice(lines[1].productId, 1700);
  await shop.open('Week');
  await expectTotal(page, '£35.50');
  await openTab(page, 'Basket');
  await expectTotal(page, '£35.50');
  await expect(page.getByText(/Onions 1kg: was £1.20, now £1.50/).last()).toBeVisible();
  await button(page, 'OK').click();
  await expect(text(page, /was £1.20/)).toHaveCount(0);
});

test('a small-basket charge shows on the bar, in Slots and in what a choice would do', async ({
  page,
  shop,
}) => {
  shop.setSmallBasket({ underPence: 3500, chargePence: 300 });
  await shop.stewBasket();
  await shop.open('Basket');
  await expect(spendBar(page)).toContainText('Delivery not included yet: at least £5.00');
  await button(page, 'Choose slot').click();
  await expect(text(page, /£0.50 more shopping would avoid it/)).toBeVisible();
  await button(page, /£5.00 delivery/)
    .first()
    .click();
  await expectTotal(page, '£39.50');

  await openTab(page, 'Basket');
  await button(page, 'Add groceries').click();
  await searchFor(page, 'milk');
  await button(page, /^Milk 1l, .*−£1.85/).click();
  await expectTotal(page, '£37.65');
});

test('the bar fits a 320-point screen', async ({ page, shop }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await shop.plan('Feast', { 'beef mince': 30000, freekeh: 100 });
  await shop.build();
  await shop.setLimit(50000);
  await shop.open('Basket');
  for (const words of ['£999.00', '£499.00 over your limit', '£500.00', /1 item not priced/]) {
    await expect(spendBar(page).getByText(words)).toBeInViewport({ ratio: 1 });
  }
});
