const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const ban = (folders, allowTypeImports = false) => ({
  regex: `^[./]+/(${folders.join('|')})/`,
  allowTypeImports,
  message: 'Imports run one way: screens, components, stores, service interfaces, core.',
});

/** Only App.tsx may choose a service; the rest of the app sees their types. */
const SERVICE_CODE = ban(['services'], true);
const OUTSIDE_CORE = { regex: '^(?!\\./)', message: 'core/ imports nothing but itself.' };

const layer = (folder, ...patterns) => ({
  files: [`src/${folder}/**`],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'coverage', 'test-results', '.cache', '.expo']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  layer('core', OUTSIDE_CORE),
  layer('i18n', ban(['services', 'stores', 'ui', 'components', 'screens'])),
  layer('services', ban(['stores', 'ui', 'components', 'screens'])),
  layer('stores', SERVICE_CODE, ban(['ui', 'components', 'screens'])),
  layer('ui', ban(['core', 'services', 'stores', 'components', 'screens'])),
  layer('components', SERVICE_CODE, ban(['screens'])),
  layer('screens', SERVICE_CODE),
  {
    files: ['src/**'],
    ignores: ['src/services/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time from the clock service.',
        },
        {
          selector: 'MemberExpression[property.name=/^get(Hours|Day|Date|TimezoneOffset)$/]',
          message: 'Hermes keeps a stale offset after a zone change: use core/zones.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
