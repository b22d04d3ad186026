const soundTransform = { '\\.flac$': '<rootDir>/tests/support/assetPathTransform.js' };

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupCommon.js',
      '<rootDir>/tests/support/setupApp.js',
    ],
    transform: soundTransform,
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first run transforms React Native, which takes about a minute.
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/node/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupCommon.js'],
      transform: { '\\.js$': 'babel-jest', ...soundTransform },
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
