const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** From the top down. A folder imports only from the rows below it, and from its own row. */
const layers = [
  ['app', 'tasks'],
  ['components'],
  ['contexts', 'hooks'],
  ['services'],
  ['integrations'],
  ['presenters'],
  ['constants', 'locales'],
  ['domain'],
];
const firstPureLayer = layers.findIndex((row) => row.includes('presenters'));
const appFolders = layers.flat();
const phoneFolders = layers.slice(0, firstPureLayer).flat();

/** The same, inside server/src. */
const relayLayers = [
  ['relay.ts'],
  ['areas'],
  ['http', 'jobs'],
  ['context.ts'],
  ['quotes', 'stocks', 'indices', 'news'],
  ['runtime.ts'],
  ['cache'],
  ['providers', 'store'],
  ['clock.ts', 'errors.ts', 'health.ts', 'heap.ts', 'settings.ts', 'timers.ts'],
];

function layerZones(root, rows) {
  const paths = (names) => names.map((name) => `${root}/${name}`);
  return rows.slice(1).map((row, index) => ({
    target: paths(row),
    from: paths(rows.slice(0, index + 1).flat()),
    message: 'A folder imports only from those below it (docs/architecture.md).',
  }));
}

const throughIndex = { regex: '^@/domain/[^/]+/', message: 'Import a domain area through its index.' };
const noReactNative = {
  regex: '^(react|react-dom|react-native.*|expo.*|@expo/.*|@react-native.*|@tanstack/.*)$',
  message: 'The relay imports this folder too, so it stays free of React Native.',
};
const sources = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  { ignores: ['**/dist', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // tsc checks these, and the plugin's own parser is slow on large packages.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones('.', layers),
            ...layerZones('./server/src', relayLayers),
            { target: appFolders.map((folder) => `./${folder}`), from: './server' },
            { target: './server', from: phoneFolders.map((folder) => `./${folder}`) },
            {
              target: './server/src',
              from: ['./server/sample', './server/stand-in'],
              message: 'What the operator runs never reaches made-up data.',
            },
          ],
        },
      ],
      'no-restricted-imports': ['error', { patterns: [throughIndex] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-unused-vars': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: sources([...layers.slice(firstPureLayer).flat(), 'server']),
    rules: { 'no-restricted-imports': ['error', { patterns: [throughIndex, noReactNative] }] },
  },
  {
    files: sources(['domain', 'presenters']),
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'Intl'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take the time as a value.' }],
    },
  },
]);
