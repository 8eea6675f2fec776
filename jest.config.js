const path = require('node:path');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@exodus/bytes',
  '@noble',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
  'standard-navigation',
  'postal-mime',
  'ical.js',
  'htmlparser2',
  'dom',
  'entities',
  'nanoid',
];

function createProject(platform) {
  const transformer = ['<rootDir>/dev/testing/screens/transformer.js', { platform }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps/mobile,packages/ui}/**/*.test.tsx'],
    roots: ['<rootDir>/apps/mobile', '<rootDir>/packages/ui'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^firebase/(app|auth|firestore)$': path.join(__dirname, 'dev/testing/screens/offlineFirebase.ts'),
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/screens/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  // The first test of a file also compiles and loads the screens.
  testTimeout: 90_000,
};
