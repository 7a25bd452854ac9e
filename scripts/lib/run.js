// Nothing in scripts/ may import a package until installMissing has run.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../../server/errors.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const readJson = (...parts) => JSON.parse(readFileSync(path.join(ROOT, ...parts), 'utf8'));

/** Progress goes to stderr, because `npm pack` prints the package's name on stdout. */
export const progress = (message) => console.error(`\n▸ ${message}`);

/** Runs a program in the project's root, and passes on a request to stop. */
export async function run(label, program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const stop = () => child.kill();
  process.on('SIGTERM', stop);
  const [exitCode] = await once(child, 'exit').finally(() => process.off('SIGTERM', stop));
  if (exitCode !== 0) throw new StartupError(`${label} did not succeed. Its output is above.`);
}

/** Runs an installed package's command. */
export function runTool(packageName, args, options) {
  const { bin } = readJson('node_modules', packageName, 'package.json');
  const script =
    typeof bin === 'string' ? bin : (bin[packageName.split('/').pop()] ?? Object.values(bin)[0]);
  const file = path.join(ROOT, 'node_modules', packageName, script);
  return run(packageName, process.execPath, [file, ...args], options);
}
