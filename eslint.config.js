const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const ban = (message, ...group) => ({ group, message });
const devCode = ban(
  'Product code never uses dev/ or test/.',
  '@danchu/dev',
  '**/dev/**',
  '**/test/**',
);
const appCode = ban('Only dev/ and test/ use the app.', '@danchu/app', '**/app/src/**');
const serverCode = ban(
  'Only dev/ and test/ use the server.',
  '@danchu/functions',
  '**/functions/src/**',
  'firebase-admin',
  'firebase-functions',
);
const firebase = { regex: '^@?firebase(/|$)', message: 'Only app/src/api knows Firebase.' };
const navigator = ban('Only app/src/shell knows the navigator.', '@react-navigation/*');
const react = ban('The domain is pure TypeScript.', 'react', 'react-native', 'expo*');
const wholePackage = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles the whole package otherwise.',
};

const importsOf = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [devCode, wholePackage, ...patterns] }] },
});

/** TypeScript accepts these, but React Native 0.86's Hermes does not implement them. */
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const browserOnlyGlobals = [
  'crypto',
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'It is missing or incomplete on a phone. Use a .web.ts file.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/.cache', '**/test-results']),
  expo,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'app/test-support/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  importsOf(['domain/src/**'], appCode, serverCode, firebase, react),
  importsOf(['functions/src/**'], appCode, firebase),
  importsOf(['app/index.tsx', 'app/src/**'], serverCode, firebase, navigator),
  importsOf(['app/src/api/**'], serverCode, navigator),
  importsOf(['app/src/shell/**'], serverCode, firebase),
  {
    files: ['app/index.tsx', 'app/src/**', 'domain/src/**'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', ...browserOnlyGlobals],
    },
  },
  {
    files: ['domain/src/**', 'functions/src/{services,routers,workers}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take their time from the Clock.',
        },
      ],
    },
  },
]);
