const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest.setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/fixtures/freshPhone.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js` },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`,
  ],
  maxWorkers: '100%',
  // The first test of a file loads the whole app.
  testTimeout: 60_000,
};
