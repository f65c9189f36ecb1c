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
  mayNotImport(['index*.ts', 'platform/**'], ['backend']),
  mayNotImport(['src/**'], ['backend', 'platform']),
  mayNotImport(['src/{store,sync,http}/**'], ['backend', 'platform'], ['react', 'react-native']),
  mayNotImport(['backend/**'], ['src', 'platform']),
  mayNotImport(['domain/**'], ['backend', 'platform', 'src'], ['react', 'react-native']),
]);
