const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];
const SHARED_LAYERS = ['types', 'config', 'utils'];
const UI_SUPPORT_LAYERS = ['schema', 'locales', 'providers'];

/** Each layer, with the layers that it may import in addition to `SHARED_LAYERS`. */
const LAYER_IMPORTS = {
  app: ['components', 'hooks', ...UI_SUPPORT_LAYERS],
  components: ['hooks', ...UI_SUPPORT_LAYERS],
  hooks: ['store', 'services', ...UI_SUPPORT_LAYERS],
  providers: ['store', 'services', ...UI_SUPPORT_LAYERS],
  store: ['services'],
  services: ['database', 'schema'],
  database: [],
  device: ['modules'],
  modules: [],
  schema: [],
  locales: [],
  types: [],
  config: [],
  utils: [],
};
const DIRECTORIES = [...Object.keys(LAYER_IMPORTS), 'dev', 'test', 'e2e', 'benchmarks', 'scripts'];

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, imports]) => {
  const allowedLayers = [layer, ...imports, ...SHARED_LAYERS];
  return { target: layer, from: DIRECTORIES.filter((name) => !allowedLayers.includes(name)) };
});

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', '**/.expo/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'index.ts', from: ['dev', 'test'] },
            { target: 'dev', from: 'modules' },
          ],
        },
      ],
    },
  },
  {
    files: ['{services,database,schema}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react-)' }], paths: ['zustand'] },
      ],
    },
  },
  {
    // An SMS body can reach a log through an error object, so only the logger adapter may log.
    files: [`{${Object.keys(LAYER_IMPORTS).join(',')}}/**`, 'index.ts'],
    ignores: ['device/logger.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
