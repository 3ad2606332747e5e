function createPlatformProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    // Rules, repositories and services have no platform code, so one preset runs them.
    {
      ...createPlatformProject('ios'),
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/logic/**/*.test.js'],
    },
    {
      displayName: 'tools',
      testMatch: ['<rootDir>/tests/tools/**/*.test.js'],
      roots: ['<rootDir>/scripts', '<rootDir>/tests'],
      transform: {},
    },
  ],
};
