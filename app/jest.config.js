// These tests run the code that only a phone runs. Vitest runs the rest, in Node.
const ES_MODULE_PACKAGES = '@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.native.test.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^#domain/(.*)$': '<rootDir>/../domain/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`, '/node_modules/@react-native/babel-preset/'],
  clearMocks: true,
});

// Two workers let the iOS and Android runs of everyScreen overlap. On two cores, Jest would default to one.
module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
