import { runCommand } from '../server/commands/runCommand.js';
import { installMissing } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runCommand(async () => {
  await installMissing();
  await buildWebIfStale();
});
