import { NO_DELIVERY_TERMS } from '../../core/spend/bill.js';
import { ApiError } from '../errors.js';

const CALL_TIMEOUT_MS = 3000;

/** The asynchronous half of the partner interface, described in docs/partners.md. */
export const REQUIRED_CALLS = [
  'startSignIn',
  'finishSignIn',
  'revoke',
  'candidates',
  'products',
  'search',
  'slots',
  'holdSlot',
  'checkHold',
  'releaseHold',
  'placeOrder',
  'findOrder',
];

/** The calls that an adapter may leave out, each with what then stands in for it. */
const OPTIONAL_CALLS = { productsNamed: async () => [], cancelOrder: async () => null };

const REFUSALS = {
  link_failed: [400, "This supermarket can't be linked right now"],
  link_expired: [401, 'Your supermarket link has expired. Link it again to carry on.'],
  slot_taken: [409, 'That slot was just taken'],
};

/** A partner's definite "no", named by a key of REFUSALS. Any other error counts as an outage. */
export class PartnerRefusal extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

export function refusalError(code) {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message);
}

export const isOutage = (error) => error.code === 'retailer_unavailable';

/**
 * Wraps an adapter as the partner that the rest of the server calls: every call has a time-out
 * and fails only with an ApiError.
 */
export function guard(adapter, timeoutMs = CALL_TIMEOUT_MS, deadline = Infinity) {
  const partner = {
    id: adapter.id,
    name: adapter.name,
    description: adapter.description,
    standIn: adapter.standIn,
    deliveryTerms: adapter.deliveryTerms ?? NO_DELIVERY_TERMS,
    adapter,
    serves: (postcode) => !postcode || adapter.serves(postcode),
    /** The same partner, with all further calls together limited to this many time-outs. */
    within: (timeouts) =>
      guard(adapter, timeoutMs, Math.min(deadline, Date.now() + timeouts * timeoutMs)),
  };
  for (const name of [...REQUIRED_CALLS, ...Object.keys(OPTIONAL_CALLS)]) {
    partner[name] = async (argument) => {
      const allowedMs = Math.min(timeoutMs, deadline - Date.now());
      try {
        const call = adapter[name]?.bind(adapter) ?? OPTIONAL_CALLS[name];
        return await withTimeout(allowedMs, (signal) => call(argument, { signal }));
      } catch (error) {
        throw error instanceof PartnerRefusal ? refusalError(error.code) : outage(adapter, error);
      }
    };
  }
  return partner;
}

async function withTimeout(ms, call) {
  if (ms <= 0) throw new Error('The request has no time left for the partner');
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The partner gave no answer in ${ms} ms`));
      controller.abort();
    }, ms);
  });
  try {
    return await Promise.race([call(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function outage(adapter, cause) {
  const message = `${adapter.name} isn't answering right now. Try again in a moment.`;
  return Object.assign(new ApiError(502, 'retailer_unavailable', message), { cause });
}

/** For `.catch()` on work that can go without the partner: an outage gives undefined. */
export function ignoreOutage(error) {
  if (!isOutage(error)) throw error;
}
