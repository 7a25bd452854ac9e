import {
  appendFileSync,
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
} from 'node:fs';
import path from 'node:path';

const IGNORE_FILE = '.gitignore';

function restrict(target, mode) {
  try {
    chmodSync(target, mode);
  } catch (error) {
    // A mounted volume may belong to another account, and SQLite's log comes and goes.
    if (!['EPERM', 'ENOENT'].includes(error.code)) throw error;
  }
}

function hideFromGit(folder, pattern) {
  const file = path.join(folder, IGNORE_FILE);
  if (!existsSync(file)) appendFileSync(file, `/${IGNORE_FILE}\n/${pattern}\n`, { mode: 0o600 });
  else if (!readFileSync(file, 'utf8').includes(pattern)) appendFileSync(file, `\n/${pattern}\n`);
}

/**
 * Makes sure that the file `name` exists in `folder`, and that it and those that extend its name are
 * for their owner alone and ignored by Git. A folder that holds other things too keeps its mode.
 */
export function privateFile(folder, name) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = path.join(folder, name);
  // Never opened once it exists: closing it would drop the locks that SQLite holds in this process.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });

  const entries = readdirSync(folder).filter((entry) => entry !== IGNORE_FILE);
  const ours = entries.filter((entry) => entry.startsWith(name));
  for (const entry of ours) restrict(path.join(folder, entry), 0o600);
  if (ours.length === entries.length) restrict(folder, 0o700);
  hideFromGit(folder, `${name}*`);
  return file;
}
