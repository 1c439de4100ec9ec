const phoneLibraries = [
  '@kingstinct/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-background-fetch',
  'react-native-device-info',
  'react-native-health-connect',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-vision-camera*',
];
const phoneLibraryPattern = {
  group: phoneLibraries,
  message: 'Only src/native/adapters imports a library that needs a phone.',
};
const largeEntryPoints = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/NAME.' },
  { name: 'zod', message: 'Import zod/v3: the root adds every locale to the bundle.' },
  { name: '@hookform/resolvers/zod', message: 'Use @hookform/resolvers/standard-schema.' },
];
const reactPackages = ['react', 'react-native'].map(name => ({
  name,
  message: 'This layer has no React.',
}));

// A layer imports only from the layers below it.
const layers = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['lib'],
  ['stores', 'api'],
  ['models'],
];
const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map(name => `src/${name}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(name => `src/${name}`),
  // Type-only files that every layer may name.
  except: ['./routes.ts', './types.ts', './generated'],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'src/api/generated/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/order': ['error', { groups: [['builtin', 'external']], 'newlines-between': 'ignore' }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: 'src', from: ['dev', 'e2e'] },
              { target: ['src/!(native)/**', 'src/*.tsx'], from: 'src/native/adapters' },
            ],
          },
        ],
        'no-restricted-globals': ['error', 'document', 'window', 'localStorage', '__DEV__'],
        'no-restricted-imports': [
          'error',
          { paths: largeEntryPoints, patterns: [phoneLibraryPattern] },
        ],
      },
    },
    {
      files: ['src/{api,lib,models,stores}/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: [...largeEntryPoints, ...reactPackages], patterns: [phoneLibraryPattern] },
        ],
      },
    },
    { files: ['src/native/adapters/**'], rules: { 'no-restricted-imports': 'off' } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['server/**/*.js'], env: { browser: true } },
  ],
};
