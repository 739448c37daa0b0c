const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish ES modules or untranspiled source, beyond jest-expo's own list. */
const TRANSFORMED_PACKAGES = ['@shopify/react-native-skia', 'redux-remember'];

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup.ts',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Every test file instantiates CanvasKit, whose memory a worker does not get back.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only components and device adapters depend on the platform.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/services/**/*.test.ts']),
  ],
};
