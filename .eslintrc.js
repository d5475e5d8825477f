const fs = require('node:fs');
const path = require('node:path');

const LAYERS = ['app', 'features', 'shared', 'data', 'domain'];
const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
    message: 'A feature navigates to another with ids; common code belongs in src/shared.',
  })),
  { target: './src/domain', from: './src/platform' },
  { target: './src/platform', from: LAYERS.map((layer) => `./src/${layer}`) },
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), './dev'],
    from: './src/platform/native',
    message: 'Only index.ts imports the native adapters.',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-keep-awake',
  'expo-localization',
  'expo-print',
  'react-native-compressor',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-nitro-sound',
  'react-native-nitro-sqlite',
  'react-native-quick-base64',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-video',
  'react-native-vision-camera',
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'getRandomValues' },
  { object: 'Uint8Array', property: 'fromBase64' },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'bench/build/', 'android/', 'ios/', 'playwright-report/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'no-void': ['error', { allowAsStatement: true }],
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['index.ts', 'src/**', 'dev/**/*.ts?(x)', 'bench/**/*.ts?(x)', 'test/fakes/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'Buffer', 'fetch', 'XMLHttpRequest', 'WebSocket'],
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**'],
      rules: { 'no-restricted-imports': ['error', { paths: DEVICE_LIBRARIES }] },
    },
    {
      files: ['src/domain/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*'] }] },
    },
    { files: ['*.js', 'test/**', 'e2e/**', 'bench/**'], env: { node: true, es2022: true } },
    { files: ['test/**'], env: { jest: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
  ],
};
