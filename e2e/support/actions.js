import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { atTappingPace, untilReadyToTap } from './pace.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens under the top one stay in the page, so only visible text counts. */
export const text = (page, words) =>
  page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

export const notice = (page, words) => page.getByTestId('notice').filter({ hasText: words });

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

/**
 * Taps twice on the spot where `target` is, whatever is there the second time. Each tap carries its
 * own time, as a finger's does, so a busy machine can't stretch the gap.
 */
export async function doubleTap(page, target, gapMs = 200) {
  await untilReadyToTap(page);
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await tapInTurn(page, Array(2).fill({ x: x + width / 2, y: y + height / 2 }), gapMs);
}

/** Taps each `{x, y}`, `gapMs` apart. */
export async function tapInTurn(page, spots, gapMs) {
  const browser = await page.context().newCDPSession(page);
  await atTappingPace(page, async () => {
    const start = Date.now();
    for (const [index, spot] of spots.entries()) {
      const at = start + index * gapMs;
      await setTimeout(Math.max(0, at - Date.now()));
      const tap = { ...spot, button: 'left', clickCount: 1, timestamp: at / 1000 };
      await browser.send('Input.dispatchMouseEvent', { ...tap, type: 'mousePressed' });
      await browser.send('Input.dispatchMouseEvent', { ...tap, type: 'mouseReleased' });
    }
  });
  await browser.detach();
}
