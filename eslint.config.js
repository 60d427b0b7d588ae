const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** For each directory of src/, the other directories that it may import. */
const LAYER_DEPENDENCIES = {
  app: ['features', 'ui'],
  features: ['commands', 'storage', 'domain', 'services', 'ui', 'i18n'],
  commands: ['storage', 'domain'],
  storage: ['domain'],
  domain: [],
  services: ['domain'],
  adapters: ['services', 'domain', 'i18n'],
  ui: ['domain', 'i18n'],
  i18n: ['domain'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const featureNames = readdirSync('src/features');
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const productionZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './tests', './bench', './e2e', './scripts'],
  message: 'Production code must not import development code.',
};

const deviceModules = {
  group: [
    '/expo-*',
    '!expo-router',
    '!expo-font',
    '!expo-status-bar',
    'react-native-mmkv',
    'react-native-google-mobile-ads',
    '@react-native-community/*',
    '@wuba/*',
  ],
  message: 'Only src/adapters imports device and vendor modules. Use a service.',
};
const reactModules = {
  group: ['react', 'react-native', 'react-native-*', '/expo-*', '@tanstack/*'],
  message: 'This layer runs without React.',
};
const packageRoots = ['lucide-react-native', 'date-fns', 'echarts', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'The package root adds every module to the bundle. Import single modules.',
  }),
);

const missingHermesProperties = [
  { property: 'toSorted' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

function restrictImports(patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths: packageRoots, patterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'src/storage/migrations/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'ignore' }],
      // TypeScript checks these, and the rules parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      ...restrictImports([deviceModules]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...missingHermesProperties],
    },
  },
  { files: ['src/adapters/**/*.{ts,tsx}'], rules: restrictImports([]) },
  {
    files: ['src/{domain,storage,commands}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([deviceModules, reactModules]),
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
        ].map((selector) => ({ selector, message: 'Take the time or the random value as a parameter.' })),
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
