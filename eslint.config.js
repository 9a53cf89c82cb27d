import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

// Node and Chromium have these, so no test would catch them. Hermes or React Native does not.
const APIS_MISSING_ON_PHONES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'AbortSignal' },
  { object: 'crypto' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

/** Forbids files under `target` to import from the directories `sources`. */
function createZone(target, sources) {
  return { target: `./${target}`, from: sources.map((source) => `./${source}`) };
}

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Only Node code reads process.env; the app reads expo-constants.
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      // These rules parse every imported package, and the resolver does not read `exports` maps.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { settings: { 'import/ignore': ['node_modules'] } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['App.js', 'index.js', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone('.', ['dev', 'test', 'e2e', 'bench']),
            createZone('src', ['functions/src']),
            createZone('functions', ['src']),
            createZone('functions/common', ['functions/src']),
            createZone('src/screens', ['src/stores', 'src/services', 'src/adapters']),
            createZone('src/components', [
              'src/screens',
              'src/stores',
              'src/services',
              'src/adapters',
            ]),
            createZone('src/hooks', ['src/screens', 'src/components']),
            createZone('src/stores', ['src/screens', 'src/components', 'src/hooks']),
            createZone('src/services', [
              'src/screens',
              'src/components',
              'src/hooks',
              'src/stores',
            ]),
            createZone('src/adapters', ['src/screens', 'src/hooks', 'src/stores', 'src/services']),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**', 'functions/common/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_ON_PHONES.map((api) => ({ ...api, message: 'It is missing on a phone.' })),
      ],
    },
  },
]);
