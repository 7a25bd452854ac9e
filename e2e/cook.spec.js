import { button, recipeCard, text } from './support/actions.js';
import { publishDinner } from './support/recipes.js';
import { expect, test } from './support/test.js';

const START = new Date();
const minutesLater = (minutes) => new Date(START.getTime() + minutes * 60000);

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
  await expect(text(page, "Time's up")).toBeVisible();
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
