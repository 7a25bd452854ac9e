import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay to PostgreSQL that can fail in its place, since the real one is shared with other tests. */
export async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  const keep = (socket) => sockets.add(socket.on('error', () => {}));
  let state = 'up';
  const relay = createServer({ allowHalfOpen: true }, (client) => {
    keep(client);
    if (state === 'down') client.destroy();
    if (state !== 'up') return;
    const upstream = connect(target);
    keep(upstream);
    client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  function stop() {
    state = 'down';
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: url.href,
    stop,
    /** Nothing is passed on or closed any more. Connections that fall silent stay so. */
    silence() {
      state = 'silent';
      sockets.forEach((socket) => socket.unpipe());
    },
    start: () => (state = 'up'),
    close() {
      stop();
      relay.close();
    },
  };
}
