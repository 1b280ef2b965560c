const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const MISSING_IN_HERMES = 'Hermes does not provide this API.';

const MISSING_METHODS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'],
  ...['union', 'intersection', 'difference', 'symmetricDifference'],
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
];
const MISSING_STATIC_MEMBERS = [
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Iterator.from', 'RegExp.escape'],
  ...['Intl.PluralRules', 'Intl.ListFormat', 'Intl.RelativeTimeFormat', 'Intl.Segmenter'],
  ...['AbortSignal.any', 'AbortSignal.timeout'],
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'window', 'localStorage'].map((name) => ({
      name,
      message: MISSING_IN_HERMES,
    })),
    { name: 'btoa', message: 'btoa throws beyond Latin-1: use base64-js.' },
    { name: 'setImmediate', message: 'setImmediate is a microtask: use createYieldPoint.' },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({
      property,
      allowObjects: ['z'],
      message: MISSING_IN_HERMES,
    })),
    ...MISSING_STATIC_MEMBERS.map((member) => {
      const [object, property] = member.split('.');
      return { object, property, message: MISSING_IN_HERMES };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not compile the v flag.' },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
      message: 'Hermes has no iterator helpers: spread the iterator into an array.',
    },
    {
      selector: 'MemberExpression[object.callee.name=/^use(Query|TextQuery|Task)$/]',
      message: 'This drops the load error: pass the query to QueryView or useQueryValue.',
    },
    {
      // Syntax cannot trace a match to its source, so the ban covers each file that calls matchAll.
      selector:
        'Program:has(MemberExpression[property.name="matchAll"]) :matches(MemberExpression[property.name="groups"], ObjectPattern > Property[key.name="groups"])',
      message: 'On Hermes, a match from matchAll has no groups: read captures by index.',
    },
    {
      // Prettier writes a stray space between two elements as {' '}.
      selector:
        'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXExpressionContainer[expression.value=/./], JSXText[value=/\\S|^ +$/])',
      message: 'On a device, a string outside a Text component throws.',
    },
    {
      selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
      message: 'Browser behaviour belongs in an adapter in dev/.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', '**/test-results/']),
  expoConfig,
  {
    rules: {
      // The type checker covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      ...hermesRules,
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: 'Metro bundles all of an index: import date-fns/<function>.',
            },
          ],
          patterns: [
            {
              regex: '^\\.\\./(?!.*\\.json$)',
              message: 'Import from a parent directory with the @/ alias.',
            },
          ],
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-single-element-style-arrays': 'error',
    },
  },
]);
