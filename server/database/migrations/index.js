import { readdir } from 'node:fs/promises';

const names = (await readdir(new URL('.', import.meta.url)))
  .map((file) => /^(\d{3}-[\w-]+)\.js$/.exec(file)?.[1])
  .filter(Boolean)
  .sort();

/** The numbered files beside this one, run in order. A released migration never changes: add another. */
export const migrations = Object.fromEntries(
  await Promise.all(names.map(async (name) => [name, await import(`./${name}.js`)])),
);
