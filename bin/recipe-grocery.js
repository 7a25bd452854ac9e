#!/usr/bin/env node
import { grantEditorCommand } from '../server/commands/grantEditor.js';
import { runCommand } from '../server/commands/runCommand.js';
import { serve } from '../server/commands/serve.js';
import { StartupError } from '../server/errors.js';

const USAGE = `Usage:
  recipe-grocery                      Serve the app, with sample recipes in a new database
  recipe-grocery serve                Serve the app, without sample recipes
  recipe-grocery grant-editor EMAIL   Give an existing account the editor role

Settings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL.
They are all listed in docs/server.md.`;

const [name = 'start', argument] = process.argv.slice(2);

await runCommand(() => {
  switch (name) {
    case 'start':
      return serve({ forTrying: true });
    case 'serve':
      return serve();
    case 'grant-editor':
      return grantEditorCommand(argument);
    case '--help':
    case '-h':
      return console.log(USAGE);
    default:
      throw new StartupError(`There is no command "${name}".\n\n${USAGE}`);
  }
});
