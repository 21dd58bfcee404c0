const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      transform: expoPreset.transform,
      transformIgnorePatterns: expoPreset.transformIgnorePatterns,
    },
    {
      displayName: 'phone screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/**/*.test.jsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/nativeMocks.js',
      ],
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
