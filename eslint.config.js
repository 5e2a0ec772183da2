import fs from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A feature imports only from those before it. */
const FEATURE_ORDER = [
  ...['timeline', 'points', 'notifications', 'documents', 'threads', 'operator'],
  ...['accounts', 'catalogue', 'fleet', 'referrals', 'colleagues', 'rewards', 'consultations'],
  ...['rfqs', 'quotes', 'orders', 'deliveries', 'invoices', 'bids', 'freight', 'charter'],
  ...['reviews', 'tickets', 'banners'],
  ...['companies', 'voyages', 'home', 'assistant', 'erasure', 'staff'],
];

const unplaced = fs
  .readdirSync(new URL('server/features', import.meta.url))
  .filter((feature) => !FEATURE_ORDER.includes(feature));
if (unplaced.length > 0) throw new Error(`Give these features a place in FEATURE_ORDER: ${unplaced.join(', ')}`);

const TESTS = ['**/*.test.js'];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: '^(#test/|(\\.\\./)+(dev|test|bench)/)', message: 'The product stands without its tooling.' },
          ...patterns.map(([regex, message]) => ({ regex, message })),
        ],
      },
    ],
  },
});

const featureDirections = FEATURE_ORDER.map((feature, index) =>
  forbidImports(
    [`server/features/${feature}/**`],
    [`^#features/(${FEATURE_ORDER.slice(index).join('|')})/`, 'A feature imports only from those before it.'],
    [`^(\\.\\./)+(${FEATURE_ORDER.join('|')})/`, 'Import another feature as #features/NAME.'],
  ),
);

const NO_SERVER = ['^(#(features|models|platform)/|(\\.\\./)+server/)', 'Only the server imports the server.'];
const appLayer = (directories, message) => [`^(\\.\\./)+(${directories})(/|$)`, message];

// A browser has these and Hermes does not, so only a lint can tell.
const MISSING_IN_HERMES = [
  ...['DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'toSorted' },
  { property: 'groupBy' },
].map((member) => ({ ...member, message: 'Hermes lacks this.' }));

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', 'app/ios', 'app/android', 'data', 'test-results']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ alias: { '#domain': [`${import.meta.dirname}/domain`] } })],
      'import-x/ignore': ['node_modules', '\\.json$'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': 'error',
    },
  },
  { ignores: ['app/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  {
    // These run, wholly or in part, inside a page.
    files: ['{test/browser,bench}/**', '**/public/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } },
  },
  {
    files: ['app/**', 'dev/app/**'],
    extends: [expo],
    // import-x above does this work for the whole project.
    rules: Object.fromEntries(
      expo
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((rule) => rule.startsWith('import/'))
        .map((rule) => [rule, 'off']),
    ),
  },
  { files: ['**/*.native.test.js', 'app/jest*', 'app/jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['app/src/**', 'domain/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes lacks this.' }],
    },
  },

  forbidImports(['domain/**'], NO_SERVER, ['^(node:|react|(\\.\\./)+app/)', 'The domain is pure rules.']),
  forbidImports(['server/**']),
  forbidImports(['server/platform/**'], ['^#(features|models)/', 'The platform knows no feature.']),
  forbidImports(['server/models/**'], ['^#features/', 'A model knows no feature.']),
  forbidImports(
    ['server/migrations/**'],
    ['^#(features|models|domain)/', 'A migration must never change with the code.'],
  ),
  ...featureDirections,
  forbidImports(['app/src/**'], NO_SERVER),
  forbidImports(['app/src/screens/**'], NO_SERVER, appLayer('services', 'A screen calls a hook.')),
  forbidImports(
    ['app/src/components/**'],
    NO_SERVER,
    appLayer('screens|services', 'The kit knows no screen or service.'),
  ),
  forbidImports(['app/src/hooks/**'], NO_SERVER, appLayer('screens', 'A hook knows no screen.')),
  forbidImports(
    ['app/src/services/**'],
    NO_SERVER,
    appLayer('screens|hooks|components', 'A service only calls the API.'),
  ),
]);
