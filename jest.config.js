const { readdirSync } = require('node:fs');

const preset = require('jest-expo/jest-preset');

const SOURCES = '\\.[jt]sx?$';
const [transformer, babelOptions] = preset.transform[SOURCES];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/app'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: readdirSync('tests/app/mocks').map((file) => `<rootDir>/tests/app/mocks/${file}`),
  transform: { [SOURCES]: [transformer, { ...babelOptions, plugins: ['dynamic-import-node'] }] },
  // The file that Metro takes, in which Babel can find the worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testTimeout: 400_000,
};
