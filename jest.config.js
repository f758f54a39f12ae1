const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The entry that Metro uses. The worklets of the CommonJS build capture all of react-native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'domain', testEnvironment: 'node', roots: ['<rootDir>/domain'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
