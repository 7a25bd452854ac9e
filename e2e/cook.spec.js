import { button, doubleTap, recipeCard, text } from './support/actions.js';
import { storedOn } from './support/device.js';
import { publishDinner } from './support/recipes.js';
import { expect, test } from './support/test.js';

const START = new Date();
const minutesLater = (minutes) => new Date(START.getTime() + minutes * 60000);

async function startCooking(page, title = 'Pilau') {
  await recipeCard(page, title).click();
  await button(page, 'Cook').click();
}

test.beforeEach(async ({ page, server, cook, openApp }) => {
  await publishDinner(server, 'Pilau');
  await page.clock.setFixedTime(START);
  await openApp(cook);
  await recipeCard(page, 'Pilau').click();
  await button(page, 'Increase servings').click();
  await button(page, 'Cook').click();
});

test('steps turn by swipe or button, each with its own scaled ingredients', async ({ page }) => {
  const ingredients = page.getByRole('listitem');
  await expect(ingredients).toHaveText(['Rice300 g']);

  await text(page, 'Step 1 of 3').hover();
  await page.mouse.wheel(390, 0);
  await expect(ingredients).toHaveText(['Stock375 ml']);

  await button(page, 'Next').click();
  await expect(text(page, 'Serve the Pilau.')).toBeInViewport();
  await button(page, 'Finish').click();
  await expect(button(page, 'Add to week')).toBeVisible();
});

test('countdowns run side by side and follow the clock', async ({ page }) => {
  await button(page, 'Start the timer for step 1').click();
  await button(page, 'Next').click();
  await button(page, 'Start the timer for step 2').click();
  await button(page, 'Next').click();

  await page.clock.setFixedTime(minutesLater(1));
  await expect(page.getByRole('timer')).toHaveText(['9:00', '0:30']);
  await page.clock.setFixedTime(minutesLater(4));
  await expect(page.getByRole('timer')).toHaveText(['6:00']);
  await expect(text(page, "Time's up for step 2")).toBeVisible();
});

test('leaving with a timer running asks first', async ({ page }) => {
  await button(page, 'Start the timer for step 1').click();
  await button(page, 'Back').click();
  await button(page, 'Keep cooking').click();
  await expect(button(page, 'Reset the timer for step 1')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'Add to week')).toBeVisible();
});

test('a double tap neither stops a new timer nor skips the last step', async ({ page }) => {
  await doubleTap(page, button(page, 'Start the timer for step 1'));
  await button(page, 'Reset the timer for step 1').click();
  await button(page, 'Next').click();
  await doubleTap(page, button(page, 'Next'));
  await button(page, 'Previous').click();
  await expect(text(page, 'Simmer it in the stock.')).toBeInViewport();
});

test('a restart keeps the step and its timers, until the cook finishes', async ({ page }) => {
  await button(page, 'Start the timer for step 1').click();
  await button(page, 'Next').click();
  await expect.poll(async () => (await storedOn(page)).text).toContain('"index":1');
  await page.clock.setFixedTime(minutesLater(3));
  await page.reload();
  await expect(text(page, 'Simmer it in the stock.')).toBeInViewport();
  await expect(page.getByRole('timer')).toHaveText(['1:30', '7:00']);

  await button(page, 'Reset the timer for step 1').click();
  await button(page, 'Next').click();
  await button(page, 'Finish').click();
  await expect.poll(async () => (await storedOn(page)).text).toContain('"progress":null');
});

test("yesterday's cooking starts afresh", async ({ page }) => {
  await button(page, 'Next').click();
  await expect.poll(async () => (await storedOn(page)).text).toContain('"index":1');
  await page.clock.setFixedTime(minutesLater(24 * 60));
  await page.reload();
  await startCooking(page);
  await expect(text(page, 'Soak the rice.')).toBeInViewport();
});

test.describe('a recipe of six short steps', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  const ORDERS = [1, 2, 3, 4, 5, 6];

  test.beforeEach(async ({ page, server }) => {
    await server.publishRecipe({
      title: 'Flatbreads',
      baseServings: 2,
      ingredients: [
        { name: 'Flour', quantity: 200, unit: 'g', stepRefs: [1] },
        { name: 'Salt', quantity: 2, unit: 'tsp', stepRefs: [1, 2] },
      ],
      steps: ORDERS.map((order) => ({ text: `Fry flatbread ${order}.`, timerSec: 2 })),
    });
    await button(page, 'Back').click();
    await expect.poll(async () => (await storedOn(page)).text).toContain('"progress":null');
    await page.reload();
    await startCooking(page, 'Flatbreads');
  });

  test("an amount that several steps share is called the recipe's total", async ({ page }) => {
    const under = (caption) => text(page, caption).first().locator('+ *').getByRole('listitem');
    await expect(under('For 2 servings')).toHaveText(['Flour200 g']);
    await expect(under('Recipe total, shared with other steps')).toHaveText(['Salt2 tsp']);
  });

  test('timers leave the step in view on a small screen, and ring', async ({ page }) => {
    await page.evaluate(() => {
      OscillatorNode.prototype.stop = () => (window.rang = true);
    });
    for (const order of ORDERS) {
      if (order > 1) await button(page, 'Next').click();
      await button(page, `Start the timer for step ${order}`).click();
    }
    await expect(text(page, 'Fry flatbread 6.')).toBeInViewport({ ratio: 1 });

    await page.clock.setFixedTime(minutesLater(1));
    await expect(text(page, "Time's up for steps 1, 2, 3, 4, 5, 6")).toBeInViewport({ ratio: 1 });
    await expect(text(page, 'Fry flatbread 6.')).toBeInViewport({ ratio: 1 });
    await page.waitForFunction(() => window.rang);
    await button(page, 'Clear finished timers').click();
    await expect(page.getByRole('timer')).toHaveText(['0:02']);
  });
});
