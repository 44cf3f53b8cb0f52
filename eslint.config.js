const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each entry may import only the entries before it.
const layers = [
  'lib',
  'theme',
  'localization',
  'components',
  'features/device',
  'features/settings',
  'features/places',
  'features/forecast',
  'features/advice',
  'features/alerts',
  'features/widgets',
  'features/ads',
  'store',
  'screens',
  'shell',
  'app',
].map((folder) => `./src/${folder}`);

const oneWay = layers.slice(0, -1).map((target, index) => ({
  target,
  from: layers.slice(index + 1),
  message: 'Imports run one way. See docs/architecture.md.',
}));

const releaseOnly = {
  target: ['./src/**/!(*.test).{ts,tsx}', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'The release holds no stand-ins or tooling.',
};

const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));

// Browsers render a bare string in any element. React Native raises an error outside <Text>.
const nonTextElement = 'JSXElement[openingElement.name.name!=/^(Text|Type)$/]';
const stringsOutsideText = [
  `${nonTextElement} > JSXText[value=/\\S|^ +$/]`,
  `${nonTextElement} > JSXExpressionContainer > Literal[value=type(string)]`,
].map((selector) => ({ selector, message: 'A string child must be inside <Type> or <Text>.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', '.cache', 'android', 'ios']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.ios.ts', '.d.ts', '.js', '.json'] },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...oneWay, releaseOnly] }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': ['error', ...stringsOutsideText],
    },
  },
  {
    files: ['src/features/*/domain/**', 'src/lib/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|@reduxjs|redux)|/(application|data|presentation)/',
              message: 'Domain code is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
]);
