import { runCommand } from '../server/commands/runCommand.js';
import { installMissing } from './lib/install.js';
import { progress } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runCommand(async () => {
  await installMissing();
  await buildWebIfStale();
  progress('Starting the server…');
  const { serve } = await import('../server/commands/serve.js');
  await serve({ forTrying: true });
});
