const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PROJECT_IMPORTS =
  '^(adapters|components|constants|database|dev|domain|hooks|i18n|navigation|server|services|src|stores|styles|test|utils)/';

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'screenshots/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { '@typescript-eslint': typescriptEslint.plugin, 'import-sort': importSort },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import-sort/imports': [
        'error',
        { groups: [['^node:'], ['^\\u0000?@?\\w'], [`${PROJECT_IMPORTS}.*`], ['^\\u0000?\\.']] },
      ],
      'no-empty': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
];
