import { readFileSync } from 'node:fs';
import { Linter } from 'eslint';
import { filesUnder, isTestFile } from './files.js';
import { readJson } from './run.js';

export const ICON_LIBRARY =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
export const ALL_CODES = readJson(ICON_LIBRARY, 'glyphmaps/MaterialCommunityIcons.json');

// The check that Paper's Chip draws when it is selected.
const DRAWN_BY_LIBRARIES = ['check'];

// `icon="x"`, `icon: 'x'`, a default of `icon = 'x'`, and `<Icon name="x">`.
const PLACES = [
  'JSXAttribute[name.name=/icon$/i] > .value',
  'Property[key.name=/icon$/i] > .value',
  'VariableDeclarator[id.name=/icon$/i] > .init',
  'JSXOpeningElement[name.name="Icon"] > JSXAttribute[name.name="name"] > .value',
];

/** The texts that an expression may come to, as far as they are written in it. */
function textsOf(node) {
  if (typeof node.value === 'string') return [node.value];
  const branches = {
    JSXExpressionContainer: [node.expression],
    AssignmentPattern: [node.right],
    ConditionalExpression: [node.consequent, node.alternate],
    LogicalExpression: [node.left, node.right],
  };
  return branches[node.type]?.flatMap(textsOf) ?? [];
}

/**
 * Any text that is a Material name counts, since it may reach an icon through a table. So does any
 * text given as an icon, so that a misspelling is caught.
 */
export function iconsNamedIn(source) {
  const names = new Set();
  const create = () => ({
    'Literal[value=type(string)]': ({ value }) =>
      Object.hasOwn(ALL_CODES, value) && names.add(value),
    [PLACES.join()]: (node) => textsOf(node).forEach((text) => names.add(text)),
  });
  new Linter().verify(source, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { icons: { rules: { collect: { create } } } },
    rules: { 'icons/collect': 'error' },
  });
  return [...names];
}

/** The names of the icons that the app may draw, in order. */
export function iconsInUse() {
  const named = filesUnder('components', 'routes', 'screens')
    .filter((file) => file.endsWith('.js') && !isTestFile(file))
    .flatMap((file) => iconsNamedIn(readFileSync(file, 'utf8')));
  return [...new Set([...DRAWN_BY_LIBRARIES, ...named])].sort();
}
