import { button, field, notice, openTab, recipeCard, text } from './support/actions.js';
import { cutOffApi } from './support/device.js';
import { holdBack, loseReplies } from './support/faults.js';
import { expect, expectTotal, test } from './support/shop.js';

async function saveLimit(page, pounds) {
  await button(page, /^Spend limit, /).click();
  await field(page, 'Limit in pounds').fill(pounds);
  await button(page, 'Save').click();
}

test('an edit whose reply is lost is made once, with no error', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await loseReplies(page, 'POST', '**/edits', 1);
  const answered = page.waitForResponse('**/edits');
  await button(page, 'Increase quantity of Onions').click();
  await answered;

  await expectTotal(page, '£35.70');
  await expect(page.getByTestId('notice')).toHaveCount(0);
  expect((await shop.baskets())[0].totalPence).toBe(3570);
});

test('a change that is never confirmed says so, and the screen catches up by itself', async ({
  page,
  shop,
}) => {
  await shop.plan('Soup', { onion: 900 });
  await shop.open('Week');
  await expectTotal(page, '£1.20');
  const reconnect = await cutOffApi(page);
  await loseReplies(page, 'PATCH', '**/plan-entries/*');
  await button(page, 'Increase servings of Soup').click();
  await expect(notice(page, 'Your plan may not have been changed')).toBeVisible();
  await expectTotal(page, '£1.20');

  await reconnect();
  await expectTotal(page, '£2.40');
});

test('a limit whose reply is lost is shown as saved', async ({ page, shop }) => {
  await shop.open('Settings');
  await loseReplies(page, 'PATCH', '**/me', 2);
  await saveLimit(page, '45');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Spend limit, £45.00')).toBeVisible();
});

test('Delete account with a lost reply says that the account has gone', async ({ page, shop }) => {
  await shop.open('Settings');
  await loseReplies(page, 'DELETE', '**/account', 1);
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(text(page, /account has been deleted/)).toBeVisible();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test("a dialog can't be closed while its save is under way", async ({ page, shop }) => {
  await shop.open('Settings');
  const release = await holdBack(page, 'PATCH', '**/me');
  await saveLimit(page, '45');
  await expect(button(page, 'Cancel')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeVisible();

  release();
  await expect(button(page, 'Spend limit, £45.00')).toBeVisible();
});

test('a save that gets no answer offers Retry after 15 seconds', async ({ page, shop }) => {
  await shop.open('Settings');
  const release = await holdBack(page, 'PATCH', '**/me');
  await saveLimit(page, '45');
  await expect(text(page, /may not have been saved\. That took too long/)).toBeVisible({
    timeout: 20000,
  });

  release();
  await button(page, 'Retry').click();
  await expect(button(page, 'Spend limit, £45.00')).toBeVisible();
});

test("a page of HTML in the API's place is an error with Retry", async ({
  page,
  shop,
  cook,
  openApp,
}) => {
  await shop.plan('Soup', { onion: 500 });
  let portal = true;
  await page.route('**/*', (route) =>
    portal && route.request().resourceType() === 'xhr'
      ? route.fulfill({ contentType: 'text/html', body: '<html>Welcome to the café</html>' })
      : route.fallback(),
  );
  await openApp(cook);
  for (const tab of ['Week', 'Basket', 'Favourites', 'Settings', 'Home']) {
    await openTab(page, tab);
    await expect(button(page, 'Retry')).toBeVisible();
  }

  portal = false;
  await button(page, 'Retry').click();
  await expect(recipeCard(page, 'Soup')).toBeVisible();
});
