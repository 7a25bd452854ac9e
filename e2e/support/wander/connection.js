import { setTimeout } from 'node:timers/promises';

// Longer than the app waits before it sends a change again.
const QUIET_AFTER_FAULT_MS = 1300;
const QUIET_MS = 150;

// What befalls a call, try by try. The app sends a change three times at most.
const NEVER_ARRIVES = ['dropped', 'dropped', 'dropped'];
const CHANGE_FATES = [
  ...Array(3).fill(['fine']),
  ...Array(3).fill(['slow']),
  ['dropped', 'fine'],
  ['lost', 'fine'],
  ['lost', 'slow'],
  ['lost', 'dropped', 'fine'],
  ['lost', 'lost', 'lost'],
  NEVER_ARRIVES,
];
const READ_FATES = [...Array(16).fill(['fine']), ...Array(3).fill(['slow']), ['dropped']];

/**
 * Makes the app's calls slow, drops them, or loses their replies, as `below(n)` draws. `failures`
 * counts the changes that the server refused or never got, which are all that may be left undone.
 */
export async function badConnection(page, below) {
  const triesLeft = new Map();
  let underWay = 0;
  let quietAt = 0;

  const connection = {
    faulty: true,
    failures: 0,
    async quiet() {
      quietAt = Math.max(quietAt, Date.now() + QUIET_MS);
      while (underWay > 0 || Date.now() < quietAt) await setTimeout(50);
    },
  };

  function nextFault(request, isChange) {
    if (!connection.faulty) return 'fine';
    const call = [request.method(), request.url(), request.postData()].join(' ');
    let faults = triesLeft.get(call);
    if (!faults) {
      const fates = isChange ? CHANGE_FATES : READ_FATES;
      faults = fates[below(fates.length)];
      if (faults === NEVER_ARRIVES) connection.failures += 1;
    }
    const [fault, ...rest] = faults;
    if (rest.length > 0) triesLeft.set(call, rest);
    else triesLeft.delete(call);
    return fault;
  }

  async function carry(route) {
    const request = route.request();
    const isChange = request.method() !== 'GET' && !request.url().endsWith('/prices');
    const fault = nextFault(request, isChange);
    const response = fault !== 'dropped' && (await route.fetch());
    if (isChange && response && !response.ok()) connection.failures += 1;
    if (fault === 'slow') await setTimeout(300 + below(900));
    const answered = response && fault !== 'lost';
    await (answered ? route.fulfill({ response }) : route.abort());
    quietAt = Math.max(quietAt, Date.now() + (answered ? QUIET_MS : QUIET_AFTER_FAULT_MS));
  }

  await page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    underWay += 1;
    await carry(route);
    underWay -= 1;
  });
  return connection;
}
