import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { StartupError } from '../../server/errors.js';
import { expoExport } from './expoExport.js';
import { filesUnder, isTestFile } from './files.js';
import { ROOT, progress } from './run.js';

const APP_SOURCES = [
  ...['index.js', 'App.js', 'app.json', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
  ...['api', 'assets', 'components', 'core', 'public', 'routes', 'screens', 'store', 'styles'],
];
const STAMP_FILE = '.sources';

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of filesUnder(...APP_SOURCES).filter((source) => !isTestFile(source))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Building replaces the folder, so it must not be one that holds anything else. */
function assertReplaceable(webDir) {
  const names = existsSync(webDir) ? readdirSync(webDir) : [];
  if (names.length > 0 && !names.includes('_expo')) {
    throw new StartupError(`WEB_DIR (${webDir}) holds other files. Choose an empty folder.`);
  }
}

/** The server sends these as they are, instead of compressing on each request. */
const compressAhead = (folder) =>
  Promise.all(
    filesUnder(folder)
      .filter((file) => /\.(js|css|html|ttf)$/.test(file))
      .map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
  );

/** Builds the web app into WEB_DIR, unless what is there was built from the same sources. */
export async function buildWebIfStale() {
  const { readConfig } = await import('../../server/config.js');
  const { webDir } = readConfig();
  const stampFile = path.join(webDir, STAMP_FILE);
  const stamp = hashOfSources();
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) {
    return progress('The web build is up to date.');
  }

  assertReplaceable(webDir);
  progress('Building the web app, which takes about a minute…');
  await expoExport(['--platform', 'web'], async (built) => {
    await compressAhead(built);
    await rm(webDir, { recursive: true, force: true });
    await cp(built, webDir, { recursive: true });
    // Written last, so that an interrupted build counts as stale.
    await writeFile(stampFile, stamp);
  });
}
