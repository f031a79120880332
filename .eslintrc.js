// Each layer may import its own files and the layers after it, never one before it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['dictation', 'export', 'backup', 'sync'],
  ['journal'],
  ['services'],
  ['api'],
  ['types'],
  ['constants', 'locales', 'utils'],
];
const ENGINES = ['dictation', 'export', 'backup', 'sync', 'journal'];
const NATIVE_ABILITIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  '@sentry/*',
  'ffmpeg-kit-react-native',
  'react-native-audio-recorder-player',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];
const TESTS = ['**/__tests__/**', 'jest.setup.js'];

const inSrc = folders => folders.map(folder => `./src/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: inSrc(LAYERS.slice(0, 7).flat()),
    from: './src/services',
    message: 'Services are handed in by the entry file.',
  },
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./standins', './preview', './server'],
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', '/ios', 'test-results', 'node_modules'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': ['error', { zones }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: TESTS,
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/**', ...TESTS],
      rules: {
        'no-restricted-imports': ['error', { patterns: NATIVE_ABILITIES }],
      },
    },
    {
      files: ENGINES.map(engine => `src/${engine}/**`),
      excludedFiles: TESTS,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [...NATIVE_ABILITIES, 'react', 'react-*'] },
        ],
      },
    },
    { files: TESTS, env: { jest: true, node: true, es2022: true } },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true, browser: true, es2022: true },
      rules: { 'no-undef': 'error', 'no-unused-vars': 'error' },
    },
  ],
};
