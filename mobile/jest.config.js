const ES_MODULE_PACKAGES = [
  '@expo',
  '@open-draft',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'ky',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'rettime',
  'standard-navigation',
  'until-async',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-reanimated/plugin/',
    ],
    setupFiles: ['<rootDir>/src/testing/native-module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 60_000,
};
