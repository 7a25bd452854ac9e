import { installProbe } from '../bench/browser/probe.js';
import { button, openTab, scrollTo, text } from './support/actions.js';
import {
  addMilk,
  basketLine,
  expect,
  expectTotal,
  holdEdits,
  lineAction,
  test,
} from './support/shop.js';

const lines = (page) => page.getByTestId('basket-line');
const places = (page) =>
  lines(page).evaluateAll((all) => all.map((line) => line.getBoundingClientRect().top));

async function leaveAndReturn(page) {
  await openTab(page, 'Home');
  await openTab(page, 'Basket');
}

test('Have it and Remove cross a line off where it is, and each has its own Undo', async ({
  page,
  shop,
}) => {
  await shop.plan('Stew', { onions: 900, freekeh: 100, 'beef mince': 1000, rice: 100 });
  await shop.build();
  await shop.open('Basket');
  await expectTotal(page, '£36.00');
  const before = await places(page);

  await lineAction(page, 'Remove', 'Onions');
  await lineAction(page, 'Remove', 'Freekeh');
  await lineAction(page, 'Have it', 'Beef mince');
  await expectTotal(page, '£1.50');
  await expect(basketLine(page, 'Onions')).toContainText('Removed');
  await expect(basketLine(page, 'Beef Mince')).toContainText('Already have');
  expect(await places(page)).toEqual(before);

  await button(page, 'Undo: Onions, removed').click();
  await button(page, 'Undo: Beef mince, already have').click();
  await expectTotal(page, '£36.00');
  await expect.poll(async () => (await shop.baskets())[0].totalPence).toBe(3600);
});

test('crossed-off lines outlast a trip to Swap, and fold away on leaving the tab', async ({
  page,
  shop,
}) => {
  await shop.plan('Stew', { onions: 900, 'beef mince': 1000, rice: 100 });
  await shop.build();
  await shop.open('Basket');
  await lineAction(page, 'Have it', 'Beef mince');
  await lineAction(page, 'Remove', 'Rice');
  await lineAction(page, 'Swap', 'Onions');
  await button(page, 'Back').click();
  await expect(button(page, /^Undo: /)).toHaveCount(2);

  await leaveAndReturn(page);
  await expect(lines(page)).toHaveCount(1);
  await button(page, 'Already have (1)').click();
  await button(page, 'Need it: Beef mince').click();
  await button(page, 'Removed (1)').click();
  await button(page, 'Put back: Rice').click();
  await expectTotal(page, '£36.00');
});

test('a removed extra can be brought back, with its quantity', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await addMilk(page);
  await button(page, 'Increase quantity of Milk 1l').click();
  await lineAction(page, 'Remove', 'Milk 1l');
  await expectTotal(page, '£34.50');
  await button(page, 'Undo: Milk 1l, removed').click();
  await expectTotal(page, '£36.80');
});

test('a refused Remove brings the line back and says why', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  const refusal = { code: 'basket_busy', message: 'Try again.' };
  await page.route('**/edits', (route) => route.fulfill({ status: 409, json: refusal }));
  await lineAction(page, 'Remove', 'Onions');
  await expect(text(page, 'That change was undone. Try again.')).toBeVisible();
  await expect(button(page, 'Remove: Onions')).toBeVisible();
  await expectTotal(page, '£34.50');
});

test('a rebuild folds a crossed-off line away, and says that its need has grown', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.plan('Soup', { onions: 500 });
  await shop.open('Basket');
  await lineAction(page, 'Have it', 'Onions');
  await button(page, 'Rebuild').click();
  await expect(button(page, /^Already have \(1\)/)).toContainText('now needs more of 1');
  await expect(button(page, /^Undo: /)).toHaveCount(0);
});

test('a keyboard stays on the line through Remove and Undo', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'More: Onions').press('Enter');
  await button(page, 'Remove: Onions').press('Enter');
  await expect(button(page, 'Undo: Onions, removed')).toBeFocused();
  await page.keyboard.press('Space');
  await expect(button(page, 'Remove: Onions')).toBeFocused();
  await expectTotal(page, '£34.50');
});

test('a tap on a line draws only that line and the spend bar again', async ({ page, shop }) => {
  await page.addInitScript(installProbe);
  await shop.stewBasket();
  await shop.open('Week');
  await expectTotal(page, '£34.50');
  await openTab(page, 'Basket');
  await expect(lines(page)).toHaveCount(2);
  await holdEdits(page);

  async function rendersFrom(name) {
    await button(page, name).evaluate((control) => window.probe.watchRenders(control));
    await button(page, name).click();
    // Long enough for anything that was put off until after the total.
    await page.waitForTimeout(300);
    return page.evaluate(() => window.probe.takeRenders());
  }
  // The screen's own first requests may still be answered during this one.
  await rendersFrom('Increase quantity of Onions');

  const undo = /^Undo: /;
  for (const name of [/^Increase.*Onions/, 'Have it: Onions', undo, 'Remove: Onions', undo]) {
    if (name === 'Have it: Onions') await button(page, 'More: Onions').click();
    const { line, bar, ...others } = await rendersFrom(name);
    expect(Math.min(line, bar), String(name)).toBeGreaterThan(0);
    expect(others, String(name)).toEqual({ otherLines: 0, elsewhere: 0 });
  }
});

test('scrolling without a pause reaches the folded lines at the foot of a long basket', async ({
  page,
  shop,
}) => {
  for (let meal = 0; meal < 8; meal += 1) {
    const oddments = Array.from({ length: 12 }, (_, index) => [`oddment ${meal}x${index}`, 100]);
    await shop.plan(`Feast ${meal}`, Object.fromEntries(oddments));
  }
  await shop.build();
  await shop.open('Basket');
  for (let index = 0; index < 20; index += 1) {
    await button(page, /^More: /)
      .first()
      .click();
    await button(page, /^Have it: /).click();
  }
  await leaveAndReturn(page);

  await scrollTo(page, button(page, 'Already have (20)'), 20000);
});
