const {availableParallelism} = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.(tsx?|mjs)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: ['node_modules/(?!exifr/)'],
};

function createProject(name, options) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts?(x)`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    ...options,
  };
}

module.exports = {
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 90_000,
  reporters: ['default', '<rootDir>/test/support/summary-reporter.js'],
  projects: [
    createProject('unit', nodeProject),
    createProject('sync', nodeProject),
    createProject('server', nodeProject),
    createProject('contract', nodeProject),
    createProject('components', {
      preset: '@react-native/jest-preset',
      transform: {
        '\\.(m?js|tsx?)$': 'babel-jest',
        '\\.svg$': '<rootDir>/test/support/svg-transformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|exifr|lucide-react-native|react-error-boundary))',
      ],
    }),
    createProject('acceptance', {
      ...nodeProject,
      globalSetup: '<rootDir>/test/support/build-browser-app.js',
    }),
  ],
};
