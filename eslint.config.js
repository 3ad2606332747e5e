const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** From the top down. A layer imports only the layers below it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/db', 'src/domain'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'src/api', from: LAYERS.slice(0, -1) },
  { target: ['src/db', 'src/domain'], from: 'src/api' },
  { target: ['app', 'src/components'], from: ['src/services', 'src/db', 'src/api'] },
  { target: 'src/hooks', from: ['src/db', 'src/api'] },
  { target: [...LAYERS, 'src/api', 'src/theme', 'src/i18n', 'src/widgets'], from: 'src/device' },
  { target: ['app', 'src', 'index.js'], from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'ios', 'android', 'server', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.config.js',
      '**/*.config.js',
      'benchmarks/**',
      'dev/**',
      'e2e/**',
      'plugins/**',
      'scripts/**',
      'tests/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.browser, stillbrookDev: 'readonly' } },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
