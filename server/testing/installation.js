import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../database/open.js';
import { createTestDatabase } from './database.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A new database, and `run(args, settings)` to start the real command on it. */
export async function installation(t) {
  const dir = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-command-'));
  const database = await createTestDatabase();
  const commands = [];
  t.after(async () => {
    await Promise.all(commands.map((command) => command.stop('SIGKILL')));
    await database.drop();
    await rm(dir, { recursive: true });
  });

  function run(
    args,
    settings,
    [program, ...command] = [process.execPath, 'bin/recipe-grocery.js'],
  ) {
    const env = { PORT: '0', DATA_DIR: dir, DATABASE_URL: database.url, ...settings };
    const child = spawn(program, [...command, ...args], { env, cwd: ROOT });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

    async function printed(pattern) {
      while (!pattern.test(output)) {
        const next = await Promise.race([once(child.stdout, 'data'), ended]);
        if (next.output !== undefined) assert.match(output, pattern);
      }
      return pattern.exec(output)[1];
    }
    function stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    }
    commands.push({ stop });
    return { ended, printed, stop, ready: () => printed(/running at (\S+)\n/) };
  }
  return { dir, run, open: () => openDatabase({ dataDir: dir, databaseUrl: database.url }) };
}
