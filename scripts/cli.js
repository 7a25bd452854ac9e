// The `recipe-grocery` command, from a checkout that may not have its dependencies yet.
import { runCommand } from '../server/commands/runCommand.js';
import { installMissing } from './lib/install.js';

await runCommand(async () => {
  await installMissing({ dev: false });
  await import('../bin/recipe-grocery.js');
});
