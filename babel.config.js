// Each of the app's imports is loaded when it is first used, so a screen costs nothing until it is
// opened. A module that must act at start-up is therefore imported bare, in index.js.
const loadOnFirstUse = {
  test: (file) => Boolean(file) && !file.includes('node_modules'),
  presets: [
    ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
  ],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest would compile each file in the middle of a test, while that test's waits ran out.
  overrides: api.env('test') ? [] : [loadOnFirstUse],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
