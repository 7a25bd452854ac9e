import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '../../server/errors.js';
import { ROOT, progress, readJson, run } from './run.js';

function assertNodeIsRecent() {
  const needed = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0) {
    throw new StartupError(`This needs Node.js ${needed} or later, not ${process.versions.node}.`);
  }
}

function isInstalled(includeDev) {
  // npm writes this file last, so an interrupted install doesn't have it.
  if (!existsSync(path.join(ROOT, 'node_modules', '.package-lock.json'))) return false;
  const installed = readJson('node_modules', '.package-lock.json').packages;
  const locked = readJson('package-lock.json').packages;
  const { dependencies, devDependencies } = readJson('package.json');

  return Object.keys({ ...dependencies, ...(includeDev && devDependencies) })
    .map((name) => `node_modules/${name}`)
    .every(
      (key) => existsSync(path.join(ROOT, key)) && installed[key]?.version === locked[key]?.version,
    );
}

/** Installs the locked dependencies unless they are there. The server alone needs no `dev` ones. */
export async function installMissing({ dev = true } = {}) {
  assertNodeIsRecent();
  if (isInstalled(dev)) return;

  progress('Installing dependencies. The first time, this takes a few minutes…');
  const command = existsSync(path.join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  // Under `npm install -g` from a git URL, this npm would inherit that one's destination.
  const here = ['--global=false', '--prefix=.'];
  await run('npm', 'npm', [...command, ...here, '--include=dev', '--no-audit', '--no-fund'], {
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
  });
}
