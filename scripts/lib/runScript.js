import { runCommand } from '../../server/commands/runCommand.js';
import { installMissing } from './install.js';

/** npm passes SIGTERM only to the shell around a script, which would leave a server running. */
function stopWithNpm() {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

/** Runs one of package.json's scripts, once the dependencies are installed. */
export function runScript(script, installOptions) {
  if (process.env.npm_lifecycle_event) stopWithNpm();
  return runCommand(async () => {
    await installMissing(installOptions);
    await script();
  });
}
