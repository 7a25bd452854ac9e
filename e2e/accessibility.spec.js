import { AxeBuilder } from '@axe-core/playwright';
import { button, openTab, recipeCard, text } from './support/actions.js';
import { checkoutFrom, expect, lineAction, openSpend, searchFor, test } from './support/shop.js';

async function seriousProblems(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const [width, height] of [
  [320, 568],
  [390, 844],
]) {
  test(`a cook's screens have no serious axe findings at ${width}×${height}`, async ({
    page,
    shop,
  }) => {
    test.slow();
    async function scan(landmark) {
      await expect(landmark.first()).toBeVisible();
      expect.soft(await seriousProblems(page), String(landmark)).toEqual([]);
    }
    const back = () => button(page, 'Back').click();

    await page.setViewportSize({ width, height });
    await page.goto('/');
    await scan(button(page, 'Create an account'));
    await shop.plan('Bowl', { freekeh: 100 });
    await shop.stewBasket();
    await shop.setLimit(3000);

    await shop.open('Home');
    await scan(recipeCard(page, 'Stew'));
    await recipeCard(page, 'Stew').click();
    await scan(button(page, 'Add to week'));
    await button(page, 'Cook').click();
    await scan(text(page, /^Step 1/));
    await back();
    await button(page, 'Add to week').click();
    await scan(text(page, /^Adds £/));
    await back();
    await back();
    await openTab(page, 'Favourites');
    await scan(text(page, 'No favourites yet'));
    await openTab(page, 'Settings');
    await scan(button(page, /^Spend limit/));

    await openTab(page, 'Week');
    await scan(button(page, /^Total £/));
    await button(page, /^Limit £/).click();
    await scan(button(page, 'Remove the limit'));
    await button(page, 'Cancel').click();
    await openSpend(page);
    await scan(button(page, /^Apply/));

    await openTab(page, 'Basket');
    await scan(button(page, 'More: Onions'));
    await lineAction(page, 'Swap', 'Onions');
    await scan(button(page, /^Value Onions/));
    await back();
    await button(page, 'Add groceries').click();
    await searchFor(page, 'milk');
    await button(page, /^Milk 1l/).click();
    await scan(button(page, 'Undo'));
    await back();
    await button(page, 'Choose slot').click();
    const slot = page.getByTestId(/^slot-/).first();
    await scan(slot);
    await slot.click();
    await scan(button(page, 'Send basket'));
    const checkout = await checkoutFrom(page, 'Send basket');
    await scan(button(page, 'Resume checkout'));
    expect(await seriousProblems(checkout)).toEqual([]);
  });
}

test('the Tab key never reaches a tab that is out of view', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Week');
  await expect(button(page, 'Move: Stew')).toBeVisible();
  await openTab(page, 'Basket');
  await expect(button(page, 'More: Onions')).toBeVisible();

  const reached = [];
  for (let presses = 0; presses < 40; presses += 1) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('More: Onions');
  expect(reached).not.toContain('Move: Stew');
});
