import { MINUTE, addressOf, createAllowance } from '../http/rateLimits.js';

const emailOf = (request) => request.user?.email ?? request.body.email;

// The tightest limit is per address too, so that one stranger can't lock the owner out.
const WRONG_GUESSES = [
  { max: 10, keyOf: (request) => `${emailOf(request)} ${addressOf(request)}` },
  { max: 50, keyOf: emailOf },
  { max: 500, keyOf: addressOf },
];

/**
 * Returns `attempt(request, check)`, which runs `check` and counts a falsy result as a wrong guess.
 * Guesses are counted before they are checked, so sending many at once gains nothing.
 */
export function limitGuesses(app) {
  const allowances = WRONG_GUESSES.map((limit) =>
    createAllowance(app, { ...limit, timeWindow: 15 * MINUTE, reason: 'Too many wrong attempts' }),
  );

  return async function attempt(request, check) {
    const taken = [];
    let wrong = false;
    try {
      for (const allowance of allowances) {
        await allowance.take(request);
        taken.push(allowance);
      }
      const result = await check();
      wrong = !result;
      return result;
    } finally {
      if (!wrong) await Promise.all(taken.map((allowance) => allowance.giveBack(request)));
    }
  };
}
