const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/mockNativeModules.ts',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
