import { expect } from '../test.js';

const KINDS = ['meals', 'extras', 'orders'];

const inOrder = (value) => (Array.isArray(value) ? value.toSorted() : value);

/** The `meals`, `extras` and `orders` that the cook means to have, held against `readWeek()`. */
export async function createLedger(readWeek, connection) {
  let failuresBefore = 0;

  function adopt(week) {
    for (const kind of KINDS) ledger[kind] = week[kind];
    failuresBefore = connection.failures;
    return week;
  }

  const ledger = {
    /**
     * Waits for the calls to end, and expects the server to have made exactly these `changes`. Only
     * if a call failed may it be as before, or at `halfWay` of a move with two steps.
     */
    async intend(changes, halfWay = {}) {
      await connection.quiet();
      const week = await readWeek();
      const outcomes = connection.failures > failuresBefore ? [changes, halfWay, {}] : [changes];
      for (const kind of KINDS) {
        const allowed = outcomes.map((outcome) => inOrder(outcome[kind] ?? ledger[kind]));
        expect(allowed, `the server's ${kind}`).toContainEqual(week[kind]);
      }
      return adopt(week);
    },
    settle: () => ledger.intend({}),
  };
  adopt(await readWeek());
  return ledger;
}
