// Bundles for both phones and keeps nothing: this catches imports that only the web accepts.
import { expoExport } from './lib/expoExport.js';
import { runScript } from './lib/runScript.js';
import { progress } from './lib/run.js';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.arch.startsWith('arm') ? ['--no-bytecode'] : [];

await runScript(async () => {
  progress('Bundling for iOS and Android…');
  await expoExport(['--platform', 'ios', '--platform', 'android', ...bytecode]);
});
