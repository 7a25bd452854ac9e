import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;
// In a row, so that a flood of connections can't stop the queue.
const MOST_TURNS_LENT = 20;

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
 * While there is a queue, each new connection also gets a turn to itself, so that those behind it
 * don't wait once to connect and again to be served.
 */
export function takeTurns(app) {
  const waiting = [];
  let isTurnTaken = false;
  let accepted = 0;
  let turnsLent = 0;
  app.server.on('connection', () => (accepted += 1));

  function startNext() {
    isTurnTaken = waiting.length > 0;
    if (!isTurnTaken) return;
    setImmediate(startNext);
    turnsLent += 1;
    if (waiting.length > 1 && turnsLent <= Math.min(accepted, MOST_TURNS_LENT)) return;
    [accepted, turnsLent] = [0, 0];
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
