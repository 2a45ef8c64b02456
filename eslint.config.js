const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const shipped = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];
const offline = 'Nothing leaves the phone.';
const network = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const refuseImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        { name: '@expo/vector-icons', message: 'Import Ionicons alone, or every font ships.' },
        { name: 'expo/fetch', message: offline },
      ],
      patterns: [
        {
          group: ['**/dev/**', '**/bench/**', '**/flows/**', '**/__tests__/**'],
          message: 'Shipped code never reaches a stand-in.',
        },
        ...patterns,
      ],
    },
  ],
});
const layers = (...names) => names.flatMap((name) => [`**/${name}`, `**/${name}/**`]);
const views = ['react', 'react-native', ...layers('screens', 'components', 'context', 'hooks')];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: shipped,
    rules: {
      ...refuseImports(),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', ...network.map((name) => ({ name, message: offline }))],
      'no-restricted-properties': [
        'error',
        ...[...network, 'sendBeacon', 'getExpoPushTokenAsync', 'getDevicePushTokenAsync'].map(
          (property) => ({ property, message: offline }),
        ),
      ],
    },
  },
  {
    files: shipped,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/{state,storage,forms}/**'],
    rules: refuseImports({ group: views, message: 'This layer knows no views.' }),
  },
  {
    files: ['src/{domain,utils}/**'],
    rules: refuseImports({
      group: [...views, 'expo*', ...layers('state', 'storage', 'services', 'i18n')],
      message: 'Rules are pure and load in plain Node.',
    }),
  },
  {
    files: ['src/components/ui/**'],
    rules: refuseImports({
      group: layers('domain', 'state', 'storage'),
      message: 'These parts know no auctions.',
    }),
  },
]);
