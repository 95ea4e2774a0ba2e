const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro resolves this to the source. In the CommonJS build, its gestures do not become worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/mockNativeModules.ts',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 180_000,
};
