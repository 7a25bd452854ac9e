import { expect } from '@playwright/test';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens under the top one stay in the page, so only visible text counts. */
export const text = (page, words) =>
  page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A recipe's card, whose name is its title followed by its chef, time and tags. */
export const recipeCard = (page, title) => page.getByRole('button', { name: `${title}, ` });

/** Turns the wheel without a pause until `target`, which a long list has yet to draw, is in view. */
export async function scrollTo(page, target, timeout) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout });
}
