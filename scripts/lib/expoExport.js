import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, runTool } from './run.js';

/** Bundles the app into a scratch folder, which lasts as long as `use(folder)` runs. */
export async function expoExport(args, use = async () => {}) {
  await mkdir(path.join(ROOT, 'dist'), { recursive: true });
  const folder = await mkdtemp(path.join(ROOT, 'dist', 'export-'));
  try {
    await runTool('expo', ['export', ...args, '--output-dir', folder], {
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' },
      stdio: ['ignore', process.stderr, process.stderr],
    });
    await use(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
