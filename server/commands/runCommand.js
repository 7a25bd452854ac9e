import { StartupError } from '../errors.js';

/** Runs a command, and ends the process with its message if it stops for a reason it can name. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
