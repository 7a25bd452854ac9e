import { runScript } from './lib/runScript.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runScript(buildWebIfStale);
