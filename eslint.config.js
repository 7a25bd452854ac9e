const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { builtinModules } = require('node:module');

// Imports point one way: routes → screens → components → store → api → core, and server → core.
const APP_LAYERS = ['routes', 'screens', 'components', 'store', 'api'];
const NODE_FILES = ['{server,scripts,bin,bench,e2e}/**', 'core/**/*.test.js', '*.config.js'];

const folders = (names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message:
    'Imports point one way: routes, screens, components, store, api, core; and server, core.',
});
const moment = { regex: '^moment($|/)', message: 'Use core/calendar.js.' };
const react = { regex: '^(@?react|@?expo|@reduxjs)', message: 'Only the app uses React.' };
const node = {
  regex: `^(node:|(${builtinModules.join('|')}|kysely|pg|better-sqlite3|fastify)$)`,
  message: 'This code runs on phones, without Node or the database.',
};

const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const outsideCore = folders([...APP_LAYERS, 'styles', 'server']);

module.exports = defineConfig([
  globalIgnores(['dist', '.data', '.expo', 'android', 'ios', 'coverage', 'playwright-report']),
  expo,
  { rules: { eqeqeq: ['error', 'smart'], 'no-var': 'error', 'prefer-const': 'error' } },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    // These rules are about code that Metro bundles or React renders.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['**/*.test.js', '**/{__mocks__,testing}/**', 'jest*.js', 'jest/**'],
    ignores: ['core/**', 'server/**'],
    languageOptions: { globals: globals.jest },
  },

  // fast-check is documented as `fc.integer()`, on its default export.
  {
    files: ['**/*.test.js', '**/testing/**'],
    rules: { 'import/no-named-as-default-member': 'off' },
  },

  forbid(['**/*.js'], [moment]),
  ...APP_LAYERS.map((layer, index) => ({
    ...forbid([`${layer}/**`], [moment, node, folders([...APP_LAYERS.slice(0, index), 'server'])]),
    ignores: ['**/*.test.js'],
  })),
  forbid(['styles/**'], [moment, node, folders([...APP_LAYERS, 'server'])]),
  forbid(['server/**'], [moment, react, folders([...APP_LAYERS, 'styles'])]),
  forbid(['core/**'], [moment, react, node, outsideCore]),
  forbid(['core/calendar.js'], [react, node, outsideCore]),
  forbid(['core/**/*.test.js'], [moment, react, outsideCore]),
]);
