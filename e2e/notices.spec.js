import { button, notice, openTab, text } from './support/actions.js';
import { holdBack } from './support/faults.js';
import { expect, expectTotal, lineAction, searchFor, spendBar, test } from './support/shop.js';

const bottomOf = ({ y, height }) => y + height;

test('each Undo has its own place, between the title and the spend bar, and keeps it', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'Add groceries').click();
  await searchFor(page, 'milk');
  await button(page, /^Milk 1l, /).click();
  await searchFor(page, 'toilet');
  await button(page, /^Toilet Roll /).click();
  await expectTotal(page, '£37.65');

  const [milk, roll] = [notice(page, 'Milk 1l added'), notice(page, 'Toilet Roll 4 pack added')];
  const title = page.getByRole('heading', { name: 'Product search' });
  const boxes = await Promise.all(
    [title, roll, milk, spendBar(page)].map((one) => one.boundingBox()),
  );
  boxes
    .slice(1)
    .forEach(({ y }, index) => expect(y).toBeGreaterThanOrEqual(bottomOf(boxes[index])));

  await button(milk, 'Undo').click();
  await expectTotal(page, '£36.50');
  await expect(milk).toHaveCount(0);
  expect(await roll.boundingBox()).toEqual(boxes[1]);
  await button(roll, 'Undo').click();
  await expectTotal(page, '£34.50');
});

test('a notice shows on the screen that its action leads to, and on no other', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await lineAction(page, 'Swap', 'Onions');
  await button(page, /^Value Onions/).click();
  await expect(button(page, 'Choose slot')).toBeVisible();
  await expect(notice(page, 'Swapped to Value Onions')).toBeVisible();

  await button(page, 'Choose slot').click();
  await expect(page.getByRole('heading', { name: 'Delivery slots' })).toBeVisible();
  await expect(page.getByTestId('notice')).toHaveCount(0, { timeout: 1000 });
});

test('"That slot was just taken" stays off Check out', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'Choose slot').click();
  const free = page.getByTestId(/^slot-/).and(page.getByRole('button', { disabled: false }));
  const taken = { code: 'slot_taken', message: 'That slot was just taken' };
  await page.route('**/reserve', (route) => route.fulfill({ status: 409, json: taken }), {
    times: 1,
  });
  await free.first().click();
  await expect(notice(page, taken.message)).toBeVisible();

  await free.nth(1).click();
  await expect(button(page, 'Send basket')).toBeVisible();
  await expect(notice(page, taken.message)).toHaveCount(0, { timeout: 1000 });
});

test('a failure that comes after its screen was left is still seen', async ({ page, shop }) => {
  await shop.plan('Soup', { onion: 500 });
  await shop.open('Week');
  await page.route('**/plan-entries/*', (route) =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'Try again soon.' } }),
  );
  const release = await holdBack(page, 'PATCH', '**/plan-entries/*');
  await button(page, 'Increase servings of Soup').click();
  await openTab(page, 'Settings');
  await expect(button(page, /^Sign out/)).toBeVisible();

  release();
  await expect(text(page, "Your plan wasn't changed. Try again soon.")).toBeInViewport();
});
