// Packages published as ES modules or JSX, which Jest must compile.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{api,components,routes,screens,store}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
  setupFilesAfterEnv: ['uplink', 'setup', 'notifications'].map(
    (name) => `<rootDir>/testing/${name}.js`,
  ),
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60000 };
