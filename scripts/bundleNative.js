// Bundles for both phones and keeps nothing: this catches imports that only the web accepts.
import { runCommand } from '../server/commands/runCommand.js';
import { expoExport } from './lib/expoExport.js';
import { installMissing } from './lib/install.js';
import { progress } from './lib/run.js';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.arch.startsWith('arm') ? ['--no-bytecode'] : [];

await runCommand(async () => {
  await installMissing();
  progress('Bundling for iOS and Android…');
  await expoExport(['--platform', 'ios', '--platform', 'android', ...bytecode]);
});
