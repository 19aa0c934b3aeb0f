const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

/** What each folder may import besides itself, `types`, `utils` and `assets`. */
const LAYERS = {
  server: ['domain', 'data', 'locales'],
  app: ['components', 'hooks', 'domain', 'data', 'constants'],
  components: ['hooks', 'domain', 'data', 'constants'],
  hooks: ['store', 'services', 'db', 'domain', 'data', 'constants'],
  store: ['constants'],
  services: ['db', 'domain', 'data', 'locales', 'constants'],
  native: ['constants'],
  db: ['domain'],
  domain: [],
  data: [],
  constants: [],
  locales: [],
  utils: [],
  types: [],
};
const FOLDERS = [...Object.keys(LAYERS), 'dev', 'test', 'scripts'].filter(
  (folder) => folder !== 'types' && folder !== 'utils',
);
const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)).map(
    (other) => `./${other}`,
  ),
}));

const within = (...folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
const PHONE_FOLDERS = Object.keys(LAYERS).filter((folder) => folder !== 'server');
const SERVER_ONLY = ['pg', 'kysely', 'fastify', 'node:*'];
const REACT = ['react', 'react-*', 'expo', 'expo-*'];
const DATABASE = ['@nozbe/*'];
const banImports = (folders, group) => ({
  files: within(...folders),
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

const PHONE_BAN_MESSAGE = 'It is missing or unreliable on phones.';
const banProperties = (object, properties) =>
  properties.map((property) => ({ object, property, message: PHONE_BAN_MESSAGE }));
const NOT_IN_HERMES = [
  ...banProperties(undefined, ['toSorted', 'groupBy', 'toBase64', 'fromBase64', 'throwIfAborted']),
  ...banProperties(undefined, ['formatToParts', 'formatRange', 'formatRangeToParts']),
  ...banProperties('Intl', ['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames']),
  ...banProperties('Intl', ['Segmenter', 'DurationFormat', 'supportedValuesOf']),
  ...banProperties('AbortSignal', ['timeout', 'any']),
  ...banProperties('Array', ['fromAsync']),
  ...banProperties('Promise', ['try']),
  ...banProperties('RegExp', ['escape']),
];
const BROWSER_AND_NODE_GLOBALS = [
  ...['document', 'navigator', 'localStorage', 'sessionStorage', 'indexedDB', 'DOMParser'],
  ...['crypto', 'Buffer', 'Blob', 'Worker', 'WebAssembly', 'MessageChannel'],
  ...['CompressionStream', 'DecompressionStream', 'OffscreenCanvas', 'createImageBitmap'],
].map((name) => ({ name, message: PHONE_BAN_MESSAGE }));
const SYNTAX_NOT_ON_PHONES = [
  // Expo's TextDecoder supports only UTF-8.
  "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
  "MetaProperty[meta.name='import']",
  // Metro bundles only an import whose path is a literal.
  "ImportExpression[source.type!='Literal']",
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: PHONE_BAN_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'out', 'ios', 'android', 'test-results', 'dev/public']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The compiler checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: within(...PHONE_FOLDERS),
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS],
      'no-restricted-syntax': ['error', ...SYNTAX_NOT_ON_PHONES],
    },
  },
  banImports(PHONE_FOLDERS, SERVER_ONLY),
  banImports(['app', 'components', 'hooks', 'store'], [...SERVER_ONLY, ...DATABASE]),
  banImports(['services', 'domain', 'data', 'utils'], [...SERVER_ONLY, ...DATABASE, ...REACT]),
  {
    files: within('domain'),
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_NOT_ON_PHONES,
        ...[
          "CallExpression[callee.object.name='Date'][callee.property.name='now']",
          "CallExpression[callee.object.name='Math'][callee.property.name='random']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
        ].map((selector) => ({ selector, message: 'Rules take time and chance as arguments.' })),
      ],
    },
  },
  {
    files: within('app', 'components'),
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
]);
