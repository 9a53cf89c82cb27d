import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    rootDir: `${import.meta.dirname}/../..`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.screen.test.js'],
    testEnvironment: '<rootDir>/test/config/screenEnvironment.cjs',
    resolver: '<rootDir>/test/config/screenResolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/config/screenSetup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
};
