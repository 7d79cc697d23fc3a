const js = require('@eslint/js');
const {createTypeScriptImportResolver} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer may import only the layers after it.
const LAYERS = ['src/app', 'src/screens', 'src/widgets', 'src/features', 'src/shared', 'domain'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({target: layer, from: LAYERS.slice(0, index + 1)})),
  {target: 'functions', from: 'src'},
  {target: ['src', 'domain'], from: 'functions'},
  {target: ['src', 'domain', 'functions', 'App.tsx', 'index.js'], from: ['dev', 'test', 'bench']},
  {
    target: [...LAYERS.slice(0, 4), 'src/shared/ui', 'src/shared/ports', 'src/shared/hooks'],
    from: 'src/shared/native',
    message: 'Only an entry point imports phone adapters. Use the port from useServices().',
  },
];

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: Metro does not tree-shake the barrel.',
};

const flashListImport = {
  name: '@shopify/flash-list',
  importNames: ['FlashList'],
  message: 'Use RecyclingList: FlashList throws on a layout event that follows a removed row.',
};

const firebaseImports = {
  group: ['firebase', 'firebase/*'],
  allowTypeImports: true,
  message: 'Only src/features/api calls Firebase.',
};

module.exports = typescript.config(
  {ignores: ['build', 'functions/lib', 'android', 'ios', 'vendor']},
  js.configs.recommended,
  ...typescript.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**', 'dev/**', 'App.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {paths: [iconBarrelImport, flashListImport], patterns: [firebaseImports]},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
          message: 'Use the Start or End property so that the layout mirrors in Arabic.',
        },
      ],
    },
  },
  {
    files: ['src/features/api/**', 'src/shared/native/authPersistence.ts'],
    rules: {'no-restricted-imports': ['error', {paths: [iconBarrelImport]}]},
  },
  {
    files: ['src/shared/ui/RecyclingList.tsx'],
    rules: {
      'no-restricted-imports': ['error', {paths: [iconBarrelImport], patterns: [firebaseImports]}],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: ['react*', 'firebase*', 'node:*']}],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain code takes the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    ignores: ['functions/src/store/reads.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        {property: 'where', message: 'Declare the query in domain/<topic>/queries.ts.'},
      ],
    },
  },
  {
    // Tests are not type-checked, so the linter finds their undefined names.
    files: TEST_FILES,
    languageOptions: {globals: {...globals.node, ...globals.jest, ...globals.browser}},
    rules: {'no-undef': 'error'},
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
