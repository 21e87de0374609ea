const ES_MODULE_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'fast-png',
  'iobuffer',
  'react-native',
  'standard-navigation',
]

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['app', 'dev', 'src', 'tests'],
    testEnvironment: './tests/jest/environment.js',
    setupFilesAfterEnv: ['./tests/jest/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  }
}

const acceptanceTests = '<rootDir>/tests/acceptance/**/*.test.ts?(x)'

module.exports = {
  globalSetup: './tests/jest/global-setup.ts',
  // The default leaves one core free, but an acceptance test often waits for its server or a timer.
  maxWorkers: '100%',
  testTimeout: 120_000,
  // A worker keeps about 200 MB of each acceptance file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['<rootDir>/{src,dev}/**/*.test.ts?(x)', acceptanceTests]),
    createProject('android', ['<rootDir>/tests/android/*.test.ts', acceptanceTests]),
  ],
}
