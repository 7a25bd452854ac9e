import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iconsInUse, iconsNamedIn } from './icons.js';
import { readJson } from './run.js';

test('the font has every icon that the app names', () => {
  const inFont = readJson('assets', 'material-icons.json');
  const missing = iconsInUse().filter((name) => !Object.hasOwn(inFont, name));
  assert.deepEqual(missing, [], `Run \`npm run icons\` to add ${missing.join(', ')}.`);
});

test('a name is found however it is passed, and other text is left alone', () => {
  const source = `
    const MARKS = { on: 'leaf' };
    const TAB = { title: 'Home', icon: 'a', focusedIcon: 'b' };
    const Row = ({ icon = 'c', tone }) => (
      <Field name="limit" icon="d">
        <Icon name={icon ?? (tone === 'error' ? 'e' : 'f')} color="red" />
        <Button icon={tone && 'g'} />
      </Field>
    );`;
  assert.deepEqual(iconsNamedIn(source), ['leaf', ...'abcdefg']);
});
