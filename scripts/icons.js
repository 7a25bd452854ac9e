// Cuts the icons that the app names out of Pictogrammers' Material Design Icons (Apache 2.0).
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../server/errors.js';
import { runScript } from './lib/runScript.js';
import { ROOT, progress } from './lib/run.js';

const TARGET = path.join(ROOT, 'assets', 'material-icons');

await runScript(async () => {
  const { default: subsetFont } = await import('subset-font');
  const { ALL_CODES, ICON_LIBRARY, iconsInUse } = await import('./lib/icons.js');
  const names = iconsInUse();
  const unknown = names.filter((name) => !Object.hasOwn(ALL_CODES, name));
  if (unknown.length > 0)
    throw new StartupError(`No Material icon is called ${unknown.join(', ')}.`);

  const codes = Object.fromEntries(names.map((name) => [name, ALL_CODES[name]]));
  const wholeFont = await readFile(
    path.join(ROOT, ICON_LIBRARY, 'Fonts/MaterialCommunityIcons.ttf'),
  );
  const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(codes)));
  await writeFile(`${TARGET}.ttf`, font);
  await writeFile(`${TARGET}.json`, `${JSON.stringify(codes, null, 2)}\n`);
  progress(`Wrote ${names.length} icons, ${Math.round(font.length / 1000)} kB.`);
});
