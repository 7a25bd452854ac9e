// Each move is one thing that a cook might do. It gives up when a failure has taken away its next
// button. One that adds or removes something tells the ledger.
import { decide } from '../../../server/testing/shopper.js';
import { button, doubleTap, notice } from '../actions.js';
import { expect, searchFor } from '../shop.js';

const PATIENCE_MS = 4000;

class GivenUp extends Error {}
const giveUp = (error) => {
  throw new GivenUp(error.message);
};

/** Makes a move, and answers whether it got to its end. */
export const attempt = (move) =>
  move().then(
    () => true,
    (error) => (error instanceof GivenUp ? false : Promise.reject(error)),
  );

const without = (names, name) => names.filter((other) => other !== name);

export function movesFor({ page, cook, dinners, groceries, connection, ledger, below }) {
  const { intend } = ledger;
  const pick = (list) => list[below(list.length || 1)];
  const question = button(page.getByRole('dialog'), 'Not now');

  const reach = (target) =>
    expect(async () => {
      if (await question.isVisible()) await question.click();
      await target.click({ trial: true, timeout: 1000 });
    })
      .toPass({ timeout: PATIENCE_MS, intervals: [0] })
      .catch(giveUp);

  /** Half of all taps are double, and so is each that adds or removes something. */
  async function tap(target, { twice = below(2) === 0 } = {}) {
    await reach(target);
    await (twice ? doubleTap(page, target, 120 + below(181)) : target.click());
  }
  const press = (name) => tap(button(page, name));

  // A late reply can move the button between the aim and the tap, which the ledger couldn't follow.
  async function pressTwice(name) {
    await connection.quiet();
    await tap(button(page, name), { twice: true });
  }

  async function pressAny(buttons) {
    await reach(buttons.first());
    await connection.quiet();
    const label = await buttons.nth(below(await buttons.count())).getAttribute('aria-label');
    await pressTwice(label);
    return label;
  }

  /** A tab's first screen.  */
  async function open(name) {
    const tab = page.getByRole('tab', { name });
    const back = button(page, 'Back');
    if (await question.isVisible()) await question.click();
    while (await back.isVisible()) await back.click();
    if ((await tab.getAttribute('aria-selected')) !== 'true') await tap(tab);
    while (await back.isVisible()) await back.click();
  }

  async function toSavings() {
    await open('Basket');
    await press(/^Total £/);
  }

  const moves = {
    async 'add a meal'() {
      const title = pick(dinners.filter((dinner) => !ledger.meals.includes(dinner)));
      await open('Home');
      await press(new RegExp(`^${title}, `));
      await press('Add to week');
      await pressAny(button(page, /^Add to \w+ \d/));
      await intend({ meals: [...ledger.meals, title] });
      await open('Week');
    },

    async 'remove a meal'() {
      await open('Week');
      const title = pick(ledger.meals);
      await pressTwice(`Remove: ${title}`);
      await intend({ meals: without(ledger.meals, title) });
    },

    async 'remove a meal and undo it at once'() {
      await open('Week');
      const title = pick(ledger.meals);
      await pressTwice(`Remove: ${title}`);
      const undone = await attempt(() => tap(button(notice(page, `${title} removed`), 'Undo')));
      const removed = { meals: without(ledger.meals, title) };
      await (undone ? intend({}, removed) : intend(removed));
    },

    async 'change servings'() {
      await open('Week');
      await pressAny(button(page, /^Increase servings of /));
    },

    async build() {
      await open('Week');
      await press('Build basket');
      await ledger.settle();
    },

    async 'add an extra'() {
      const name = pick(groceries.filter((grocery) => !ledger.extras.includes(grocery)));
      await open('Basket');
      await press('Add groceries');
      await reach(page.getByRole('searchbox', { name: 'Search products' }));
      await searchFor(page, name);
      await pressTwice(new RegExp(`^${name}, `));
      await intend({ extras: [...ledger.extras, name] });
      await press('Back');
    },

    async 'remove an extra'() {
      await open('Basket');
      const more = await pressAny(button(page, new RegExp(`^More: (${groceries.join('|')})`)));
      const name = more.replace('More: ', '');
      await pressTwice(`Remove: ${name}`);
      await intend({ extras: without(ledger.extras, name) });
    },

    async 'change a quantity'() {
      await open('Basket');
      await pressAny(button(page, new RegExp(`^Increase quantity of (?!${groceries.join('|')})`)));
    },

    async 'take a cheaper product'() {
      await toSavings();
      await pressAny(page.getByTestId('offers-rightProduct').getByRole('button', { name: /£/ }));
      await press('Back');
    },

    async 'drop a meal or an extra'() {
      // Meals are offered only from a basket that is up to date with the plan.
      await moves.build();
      await toSavings();
      const before = { meals: ledger.meals, extras: ledger.extras };
      const [, name] = /^Drop ([^,]+)/.exec(await pressAny(button(page, /^Drop .*£/)));
      await intend({ meals: without(before.meals, name), extras: without(before.extras, name) });
      if (below(2) === 0) {
        await tap(button(page, `Undo: Dropped ${name}`).first());
        await intend(before);
      }
      await press('Back');
    },

    async 'check out'() {
      await open('Basket');
      const needsSlot = await button(page, 'Choose slot').isVisible();
      await press(/^(Choose slot|Check out)$/);
      const free = page.getByTestId(/^slot-/).and(page.getByRole('button', { disabled: false }));
      if (needsSlot) await tap(free.nth(below(4)));
      await pressTwice(/^(Send basket|Keep this basket and send)$/);
      const { baskets } = await intend({ orders: ledger.orders + 1 });

      const sent = baskets.find(({ status }) => status === 'submitted');
      if (sent && below(2) === 0) {
        await press('Take it back');
        await intend({ orders: ledger.orders - 1 });
      } else if (sent) {
        await decide((await cook.get(`/orders/${sent.orderId}`)).body.checkoutUrl, 'confirm');
      }
      await open('Basket');
    },
  };
  return { moves, open };
}
