import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { isStorageFault } from '../database/outages.js';
import { writeSetting } from '../database/settings.js';

const PROBE_EVERY_MS = 1000;
const SMALL_PROBE_BYTES = 8;
// A full disk may still have room for a few bytes, so recovery takes a write as large as any.
const LARGE_PROBE_BYTES = 500_000;

/** Serves /health, which fails while the database can't be read or can't be written. */
export function reportHealth(app) {
  let outOfRoom = false;
  let probe = { at: -Infinity };

  async function write() {
    const bytes = outOfRoom ? LARGE_PROBE_BYTES : SMALL_PROBE_BYTES;
    await writeSetting(app.db, 'healthProbe', randomBytes(bytes).toString('hex'));
    if (bytes === LARGE_PROBE_BYTES) outOfRoom = false;
  }

  app.addHook('onError', async (request, reply, error) => {
    if (outOfRoom || !isStorageFault(error.cause ?? error)) return;
    outOfRoom = true;
    probe = { at: -Infinity };
  });

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server can read and write its database' },
    },
    async () => {
      await sql`select 1`.execute(app.db);
      const now = performance.now();
      if (now - probe.at >= PROBE_EVERY_MS) probe = { at: now, written: write() };
      await probe.written;
      return { status: 'ok' };
    },
  );
}
