// `node scripts/test.js` runs every stage; `node scripts/test.js STAGE [arguments]` runs one.
import { StartupError } from '../server/errors.js';
import { filesUnder, isTestFile } from './lib/files.js';
import { runScript } from './lib/runScript.js';
import { progress, run, runTool } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

const ON_SQLITE = { env: { TEST_DATABASE_URL: '' } };

function nodeTests(folders, paths, options) {
  const files = filesUnder(...(paths.length > 0 ? paths : folders)).filter(isTestFile);
  if (files.length === 0) throw new StartupError(`There are no tests in ${paths.join(', ')}.`);
  const args = ['--test', '--test-reporter=spec', ...files];
  return run('node:test', process.execPath, args, options);
}

const STAGES = {
  lint: ['ESLint', (args) => runTool('eslint', ['--max-warnings=0', ...args])],
  format: ['Prettier', () => runTool('prettier', ['--check', '.'])],
  core: ['Rules', (paths) => nodeTests(['core'], paths)],
  server: ['Server on SQLite', (paths) => nodeTests(['server'], paths, ON_SQLITE)],
  postgres: [
    'Server on PostgreSQL',
    (paths) =>
      process.env.TEST_DATABASE_URL
        ? nodeTests(['server'], paths)
        : console.log('Skipped, because TEST_DATABASE_URL is not set.'),
  ],
  scripts: ['Scripts, icons and native settings', (paths) => nodeTests(['scripts'], paths)],
  app: ['App under the iOS and Android presets', (args) => runTool('jest', args)],
  e2e: [
    'App in a browser',
    async (args) => {
      await buildWebIfStale();
      await runTool('@playwright/test', ['test', ...args], ON_SQLITE);
    },
  ],
};

await runScript(async () => {
  const [only, ...args] = process.argv.slice(2);
  if (only && !Object.hasOwn(STAGES, only)) {
    throw new StartupError(
      `There is no stage "${only}". Choose from: ${Object.keys(STAGES).join(', ')}.`,
    );
  }
  for (const [title, runStage] of only ? [STAGES[only]] : Object.values(STAGES)) {
    progress(title);
    await runStage(args);
  }
  if (!only) progress('No stage failed.');
});
