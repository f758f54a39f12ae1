import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules/(?!@keyturn)'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-extraneous-dependencies': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['src/**', 'scripts/**', 'migrations/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(dev|test)/',
              message: 'Production code must not import dev or test code.',
            },
          ],
        },
      ],
    },
  },
];
