/**
 * Starts one request per turn of the event loop, oldest first. Node accepts one new connection per
 * turn, so if a turn served every open connection, a busy server would leave newcomers waiting.
 */
export function takeTurns(app) {
  const waiting = [];

  function startNext() {
    const start = waiting.shift();
    if (waiting.length > 0) setImmediate(startNext);
    start();
  }

  app.addHook('onRequest', (request, reply, start) => {
    if (waiting.push(start) === 1) setImmediate(startNext);
  });
}
