import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;

/** `list.map(work)` for a long list, with pauses in which other requests are served. */
export async function mapInTurns(list, work) {
  const results = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const entry of list) {
    if (performance.now() > turnEnds) {
      await nextTurn();
      turnEnds = performance.now() + TURN_MS;
    }
    results.push(work(entry));
  }
  return results;
}
