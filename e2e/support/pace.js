// The app takes two quick taps on one spot for a double tap, and Playwright is quicker than anyone.
import { setTimeout } from 'node:timers/promises';

const LONGER_THAN_A_DOUBLE_TAP_MS = 410;

const lastTaps = new WeakMap();
let paced = false;

/** Waits until the last tap on the page is too old to make a double tap with the next. */
export function untilReadyToTap(page) {
  const readyAt = (lastTaps.get(page) ?? 0) + LONGER_THAN_A_DOUBLE_TAP_MS;
  return setTimeout(Math.max(0, readyAt - Date.now()));
}

export async function atTappingPace(page, tap) {
  await untilReadyToTap(page);
  await tap();
  lastTaps.set(page, Date.now());
}

/** Makes every locator's `click` and `dblclick` keep that pace. */
export function paceClicks(page) {
  if (paced) return;
  paced = true;
  const locators = Object.getPrototypeOf(page.locator('body'));
  for (const name of ['click', 'dblclick']) {
    const original = locators[name];
    locators[name] = function (options) {
      const tap = () => original.call(this, options);
      return options?.trial ? tap() : atTappingPace(this.page(), tap);
    };
  }
}
