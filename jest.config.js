const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/bench/node_modules/'],
};

/** `.test.tsx` runs under both phone presets, and `.test.ts` in plain Node. */
function phone(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/phoneSetup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
