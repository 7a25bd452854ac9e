// npm runs this before it packs the project or installs it from a git URL, and both need the web
// build inside the package. It also runs after an install in a checkout, which needs no build.
import path from 'node:path';
import { ROOT } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isOwnInstall = path.relative(ROOT, project) === '' && !['pack', 'publish'].includes(command);

// The package takes the build from its default place.
delete process.env.WEB_DIR;
if (!isOwnInstall) await import('./buildWeb.js');
