import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const SCRIPT_PATTERN = '\\.[jt]sx?$';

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
  const { transform: presetTransform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = presetTransform[SCRIPT_PATTERN];
  const transform = [transformer, { ...babelOptions, presets: ['expo/internal/babel-preset'] }];
  return {
    rootDir: `${import.meta.dirname}/../..`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.screen.test.js'],
    testEnvironment: '<rootDir>/test/config/screenEnvironment.cjs',
    resolver: '<rootDir>/test/config/screenResolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/config/screenSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/indexes/appQueryGuard.js'],
    transform: { [SCRIPT_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
};
