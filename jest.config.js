/** Runs the screen and adapter tests against one platform's React Native. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/support/setup-reanimated.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        '(?!(',
        '(?!(@gorhom|lucide-react-native|fast-xml-builder|xml-naming|'
      )
    ),
  };
}

/** Runs everything below the screens without React Native. */
const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(expo/virtual|fast-xml-builder|xml-naming))',
  ],
};

module.exports = {
  // The first screen test of a run also transforms every route.
  testTimeout: 120000,
  // Each screen suite loads React Native again, and one process that runs
  // them all exceeds 3 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [unitProject, ...['ios', 'android'].map(createPlatformProject)],
};
