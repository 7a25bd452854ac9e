import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

/** Every file at or under the given paths, which may be absolute or start at the project's root. */
export function filesUnder(...paths) {
  return paths
    .map((given) => path.resolve(ROOT, given))
    .filter((entry) => existsSync(entry))
    .flatMap((entry) =>
      statSync(entry).isDirectory()
        ? filesUnder(
            ...readdirSync(entry)
              .sort()
              .map((name) => path.join(entry, name)),
          )
        : [entry],
    );
}

export const isTestFile = (file) => file.endsWith('.test.js');
