// The `recipe-grocery` command, from a checkout that may not have its dependencies yet.
import { runScript } from './lib/runScript.js';

await runScript(() => import('../bin/recipe-grocery.js'), { dev: false });
