import { linkRetailer, withSlot } from '../server/testing/shopper.js';
import { buildWeek } from '../server/testing/week.js';
import { button, field, openTab, text } from './support/actions.js';
import { cutOff, loseReplies } from './support/faults.js';
import { WEEK } from './support/shop.js';
import { expect, test } from './support/test.js';

async function openSetup(page) {
  await openTab(page, 'Settings');
  await button(page, /^Supermarket, /).click();
}

async function find(page, postcode) {
  await field(page, 'Postcode').fill(postcode);
  await button(page, 'Find supermarkets').click();
}

async function answerPartner(page, trigger, decision) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, trigger).click()]);
  await button(popup, decision).click();
}

test('lists the partners for a postcode, and links one through its own sign-in', async ({
  page,
  cook,
  openApp,
}) => {
  await openApp(cook);
  await openSetup(page);
  await find(page, 'SW1A');
  await expect(text(page, /^Enter a full UK postcode/)).toBeVisible();
  await find(page, 'iv1 1aa');
  await expect(button(page, /^Link /)).toHaveCount(1);
  await find(page, ' sw1a1aa');
  await expect(button(page, /^Link /)).toHaveCount(3);
  await expect(text(page, /deliver nothing/)).toBeVisible();

  await answerPartner(page, 'Link Dabbermill Foods', 'Deny');
  await expect(text(page, /wasn't finished/)).toBeVisible();
  await answerPartner(page, 'Link Dabbermill Foods', 'Allow');
  await expect(button(page, /^Supermarket, Dabbermill Foods/)).toBeVisible();
  await expect(button(page, 'Postcode, SW1A 1AA')).toBeVisible();
  expect((await cook.get('/retailer-links')).body.items).toMatchObject([
    { retailerId: 'dabbermill', status: 'linked' },
  ]);
});

test('the pop-up opens before the server answers; a failure closes it and offers Retry', async ({
  page,
  cook,
  openApp,
}) => {
  await openApp(cook);
  await openSetup(page);
  await find(page, 'M1 1AE');
  const opened = page.waitForEvent('popup');
  await page.route('**/retailer-links/start', (route) => opened.then(() => route.abort()));
  await button(page, 'Link Tumblewick Stores').click();
  await expect(text(page, "This supermarket can't be linked right now")).toBeVisible();
  await expect.poll(async () => (await opened).isClosed()).toBe(true);

  await page.unrouteAll();
  await answerPartner(page, 'Retry', 'Allow');
  await expect(text(page, 'Tumblewick Stores is linked')).toBeVisible();
});

test('an expired link is explained and can be renewed', async ({ page, server, cook, openApp }) => {
  await cook.patch('/me', { postcode: 'M1 1AE' });
  await linkRetailer(cook, 'tumblewick');
  await server.db.updateTable('retailerLinks').set({ status: 'expired' }).execute();
  await openApp(cook);
  await openSetup(page);
  await expect(text(page, /has expired.*basket is kept/)).toBeVisible();

  await answerPartner(page, 'Relink Tumblewick Stores', 'Allow');
  await expect(button(page, 'Supermarket, Tumblewick Stores · stand-in')).toBeVisible();
});

test("a postcode that the partner doesn't serve leads to Supermarket Setup", async ({
  page,
  cook,
  openApp,
}) => {
  await cook.patch('/me', { postcode: 'SW1A 1AA' });
  await linkRetailer(cook, 'fernwhistle');
  await openApp(cook);
  await openTab(page, 'Settings');
  await button(page, /^Postcode, /).click();
  await field(page, 'Postcode').fill('IV1 1AA');
  await button(page, 'Save').click();

  await expect(text(page, /^Fernwhistle Larder doesn't deliver to your postcode/)).toBeVisible();
  await expect(button(page, 'Link Tumblewick Stores')).toBeVisible();
});

test('another postcode is saved, and the slot released, only by a link that is allowed', async ({
  page,
  cook,
  openApp,
}) => {
  await cook.patch('/me', { postcode: 'M1 1AE' });
  await linkRetailer(cook, 'tumblewick');
  const { id, slotId } = await withSlot(cook, await buildWeek(cook, WEEK));
  const stored = async () => ({
    postcode: (await cook.get('/me')).body.postcode,
    slotId: (await cook.get(`/baskets/${id}`)).body.slotId,
  });
  await openApp(cook);
  await openSetup(page);
  await find(page, 'SW1A 1AA');

  await answerPartner(page, 'Relink Tumblewick Stores', 'Deny');
  await expect(text(page, /wasn't finished/)).toBeVisible();
  expect(await stored()).toEqual({ postcode: 'M1 1AE', slotId });

  await loseReplies(page, 'POST', '**/retailer-links', 1);
  await answerPartner(page, 'Relink Tumblewick Stores', 'Allow');
  await expect(text(page, 'Tumblewick Stores is linked')).toBeVisible();
  expect(await stored()).toEqual({ postcode: 'SW1A 1AA', slotId: null });
});

test('a failure on the last card is in view on a small phone', async ({ page, cook, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(cook);
  await openSetup(page);
  await find(page, 'SW1A 1AA');
  await cutOff(page, '**/retailer-links/start');
  await button(page, /^Link /)
    .last()
    .click();

  await expect(text(page, /can't be linked right now/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Retry')).toBeInViewport({ ratio: 1 });
});
