import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const unshipped = ['dev', 'test', 'bench'];

/** Imports run one way: entry points → platform → src → domain ← backend. */
const mayNotImport = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: packages, patterns: [{ regex: `^(\\.\\.?/)+(${[...folders, ...unshipped].join('|')})/` }] },
    ],
  },
});

const notOnPhones = 'Hermes, the phones’ engine, cannot be relied on for this.';
const missingStatics = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};
const missingMethods =
  'toSorted formatToParts formatRange union intersection difference isSubsetOf toBase64 throwIfAborted';
const missingGlobals = 'Buffer crypto document window localStorage Iterator Temporal WebAssembly Worker';

/** Browsers and Jest have all of these, so no test would notice one. */
const hermes = {
  files: ['index.ts', '{src,domain}/**', 'platform/{phone,shared}/**/*.ts?(x)'],
  rules: {
    'no-restricted-globals': ['error', ...missingGlobals.split(' ').map((name) => ({ name, message: notOnPhones }))],
    'no-restricted-properties': [
      'error',
      ...missingMethods.split(' ').map((property) => ({ property, message: notOnPhones })),
      ...Object.entries(missingStatics).flatMap(([object, names]) =>
        names.map((property) => ({ object, property, message: notOnPhones })),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name="matchAll"])',
        message: 'Hermes has no iterator helpers. Spread it into an array first.',
      },
      { selector: 'Property[key.name=/^(notation|signDisplay|unitDisplay|roundingMode)$/]', message: notOnPhones },
    ],
  },
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'dev/public/', 'test-results/', 'bench/node_modules/']),
  expo,
  {
    rules: {
      // The type checker and the bundler already resolve every import, many times faster.
      ...Object.fromEntries(
        [
          'no-unresolved',
          'named',
          'namespace',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      // A TypeBox schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    // These run in Node, where no bundler inlines the environment.
    files: ['{backend,bench,scripts,test}/**', 'dev/{backend,database,start}.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  hermes,
  mayNotImport(['index*.ts', 'platform/**'], ['backend']),
  mayNotImport(['src/**'], ['backend', 'platform']),
  mayNotImport(['src/{store,sync,http}/**'], ['backend', 'platform'], ['react', 'react-native']),
  mayNotImport(['backend/**'], ['src', 'platform']),
  mayNotImport(['domain/**'], ['backend', 'platform', 'src'], ['react', 'react-native']),
]);
