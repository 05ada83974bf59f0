import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'apps/mobile/testing/**'];
const ON_PHONES = ['apps/mobile/{app,src}/**', 'packages/domain/src/**'];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: [...TESTS, '**/*.js'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const otherModule = (regex) => ({ regex, message: 'Reach another module through #modules/<name>.' });
const upward = (...group) => ({
  group,
  allowTypeImports: true,
  message: 'Imports point one way: route, component, hook, API module.',
});
const notInHermes = (object, property) => ({ object, property, message: 'Hermes lacks this.' });

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', '**/.cache', 'data', 'test-results']),
  { files: ['apps/mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['apps/mobile/**'],
    // tsc checks imports; these rules would parse every dependency again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|zip|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ON_PHONES,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'toWellFormed', 'throwIfAborted'].map((property) =>
          notInHermes(undefined, property),
        ),
        notInHermes('Object', 'groupBy'),
        notInHermes('Map', 'groupBy'),
        notInHermes('Array', 'fromAsync'),
        notInHermes('Promise', 'withResolvers'),
        ...['timeout', 'any'].map((name) => notInHermes('AbortSignal', name)),
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter'].map((name) =>
          notInHermes('Intl', name),
        ),
      ],
    },
  },
  {
    files: ON_PHONES,
    // The map's canvas runs in a web view, and server.ts asks for the platform first.
    ignores: [...TESTS, '**/*.web.*', '**/map/canvas/**', '**/config/server.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Use expo-crypto.' },
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'].map((name) => ({
          name,
          message: 'Only browsers have this. Put it in a .web twin in src/platform.',
        })),
      ],
    },
  },
  forbidImports(['packages/domain/src/**'], {
    group: ['@community/*', 'node:*', 'react', 'react-native', 'expo*'],
    message: 'The domain package runs in both apps and imports neither.',
  }),
  forbidImports(['apps/server/src/modules/*/*.ts'], otherModule('^\\.\\./')),
  forbidImports(['apps/server/src/modules/*/*/*.ts'], otherModule('^\\.\\./\\.\\./')),
  forbidImports(['apps/server/src/platform/**'], {
    regex: '^#modules/',
    message: 'The platform knows no feature.',
  }),
  forbidImports(['apps/mobile/src/api/**'], upward('@/hooks/*', '@/components/*')),
  forbidImports(['apps/mobile/src/hooks/**'], upward('@/components/*')),
  forbidImports(['apps/mobile/app/**', 'apps/mobile/src/components/**'], upward('@/api/*', 'axios')),
);
