// Packages that are published as ES modules, TypeScript or Flow source.
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  'jest-expo',
  '@?react-native',
  'standard-navigation',
  'moti',
  'toastify-react-native',
  '@shopify/flash-list',
  '@noble',
  'nanoid',
  'make-plural',
  'i18n-js',
];

/** Returns one Jest project for each of jest-expo's iOS and Android presets. */
exports.createPlatformProjects = (projectConfig) =>
  ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    transform: { '\\.mjs$': 'babel-jest' },
    ...projectConfig,
  }));
