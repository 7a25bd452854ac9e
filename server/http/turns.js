import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;

let turnEnds = 0;
const beginTurn = () => (turnEnds = performance.now() + TURN_MS);
const isTurnOver = () => performance.now() > turnEnds;

/**
 * Lets other requests in once this one has had its turn. Long work awaits this between its
 * steps, though in a transaction they still wait for SQLite's one connection.
 */
export async function giveWay() {
  if (!isTurnOver()) return;
  await nextTurn();
  beginTurn();
}

/** `list.map(work)` for a long list, giving way as it goes. */
export async function mapInTurns(list, work) {
  const results = [];
  for (const entry of list) {
    if (isTurnOver()) await giveWay();
    results.push(work(entry));
  }
  return results;
}

/**
 * Starts one request per turn of the event loop, oldest first. Node accepts one new connection per
 * turn, so if a turn served every open connection, a busy server would leave newcomers waiting.
 */
export function takeTurns(app) {
  const waiting = [];
  let isTurnTaken = false;

  function startNext() {
    isTurnTaken = waiting.length > 0;
    if (!isTurnTaken) return;
    setImmediate(startNext);
    beginTurn();
    waiting.shift()();
  }

  app.addHook('onRequest', (request, reply, start) => {
    waiting.push(start);
    if (!isTurnTaken) startNext();
  });
  // Writing out a large reply is a step of its own.
  app.addHook('preSerialization', giveWay);
}
