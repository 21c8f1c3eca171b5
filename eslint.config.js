const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

/** A feature may import only the features that precede it. */
const FEATURE_ORDER = [
  'preferences',
  'lines',
  'map',
  'stamps',
  'photos',
  'walk',
  'history',
  'backup',
  'settings',
];

const layerZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
  { target: './src/core', from: ['./src/features', './src/bootstrap'] },
  { target: './src/features', from: ['./src/bootstrap', './src/app'] },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map(
      (laterFeature) => `./src/features/${laterFeature}`
    ),
  })),
];

const MISSING_IN_HERMES = 'Hermes does not implement this built-in.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

const wholePackageImports = [
  'date-fns',
  'lucide-react-native',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import a subpath. Metro bundles the whole package otherwise.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // TypeScript checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts', 'modules/**/*.ts'],
    rules: {
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: 'Development code belongs in dev/.' },
      ],
      'no-restricted-imports': ['error', { paths: wholePackageImports }],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: wholePackageImports,
          patterns: [
            {
              group: [
                'react*',
                'expo*',
                '@/core/database/*',
                '**/presentation/**',
              ],
              message: 'The domain layer imports no React, Expo or SQL.',
            },
          ],
        },
      ],
    },
  },
]);
