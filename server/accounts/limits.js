import { MINUTE, addressOf, createAllowance } from '../http/rateLimits.js';

const emailOf = (request) => request.user?.email ?? request.body.email;

// The tightest limit is per network address too, so that one stranger can't lock the owner out.
const perAccount = (fromOneAddress, inAll) => [
  { max: fromOneAddress, keyOf: (request) => `${emailOf(request)} ${addressOf(request)}` },
  { max: inAll, keyOf: emailOf },
];

/**
 * Returns `limited(request, act)`, which runs `act` and counts it if `counts(result)`. One that
 * throws never counts. Uses are taken before they are run, so sending many at once gains nothing.
 */
function createLimit(app, limits, { reason, counts }) {
  const allowances = limits.map((limit) =>
    createAllowance(app, { ...limit, timeWindow: 15 * MINUTE, reason }),
  );

  return async function limited(request, act) {
    const taken = [];
    let counted = false;
    try {
      for (const allowance of allowances) {
        await allowance.take(request);
        taken.push(allowance);
      }
      const result = await act();
      counted = counts(result);
      return result;
    } finally {
      if (!counted) await Promise.all(taken.map((allowance) => allowance.giveBack(request)));
    }
  };
}

/** A falsy result is a wrong guess. */
const limitGuesses = (app, inAll) =>
  createLimit(app, [...perAccount(10, inAll), { max: 500, keyOf: addressOf }], {
    reason: 'Too many wrong attempts',
    counts: (right) => !right,
  });

export const limitPasswordGuesses = (app) => limitGuesses(app, 50);
export const limitCodeGuesses = (app) => limitGuesses(app, 25);

export const limitCodesSent = (app) =>
  createLimit(app, perAccount(5, 15), {
    reason: 'Too many codes were asked for',
    counts: () => true,
  });
