const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code must not import dev or test code.',
};
const TRANSPORT_IMPORTS = {
  regex: '^(axios|expo-sqlite)$|/services/database/',
  message: 'Only src/services uses axios or SQL.',
};

const BROWSER_BRANCHES = [
  { selector: "Literal[value='web']", message: 'Hand a browser stand-in to createApp from dev/.' },
  { selector: "Identifier[name='__DEV__']", message: 'Hand a fake to createApp from dev/.' },
];
const COLOR_PATTERN = '/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i';
const COLOR_LITERALS = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colours are defined in src/theme only.',
};

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/named': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, TRANSPORT_IMPORTS] }],
      'no-restricted-syntax': ['error', ...BROWSER_BRANCHES, COLOR_LITERALS],
    },
  },
  {
    files: ['src/services/**', 'src/adapters/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...BROWSER_BRANCHES] } },
  {
    files: ['domain/**'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-extraneous-dependencies': 'error',
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**', 'domain/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  // A Playwright fixture must destructure its first parameter, even when it uses no other fixture.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  // The benchmark's packages are installed on demand only.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] } },
]);
