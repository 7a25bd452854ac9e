import { runScript } from './lib/runScript.js';
import { progress } from './lib/run.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runScript(async () => {
  await buildWebIfStale();
  progress('Starting the server…');
  const { serve } = await import('../server/commands/serve.js');
  await serve({ forTrying: true });
});
