const fs = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureNames = fs.readdirSync(`${__dirname}/src/features`);

const PHOSPHOR_ROOT = {
  name: 'phosphor-react-native',
  message: "Import 'phosphor-react-native/src/icons/<Name>': the root import adds 5.6 MB of bytecode.",
};
const AXIOS = { name: 'axios', message: 'Call the API through src/core/api.' };

const layerZones = [
  {
    target: './src/ui',
    from: './src',
    except: ['./ui', './core/services', './core/i18n', './core/format', './core/api/error-message.ts'],
  },
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/platform', from: './src', except: ['./platform', './core', './ui'] },
  { target: ['./src/app', './src/features'], from: './src/platform' },
  { target: './src/features', from: './src/app' },
  { target: ['./src', './index.ts'], from: './dev' },
];

// A feature uses another only through its index.ts; no feature uses the composite `dashboard`.
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [
    `./${featureName}`,
    ...featureNames.filter((name) => name !== 'dashboard').map((name) => `./${name}/index.ts`),
  ],
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/build', 'server', 'test-results', '**/.expo', 'src/core/api/schema.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': ['error', { paths: [PHOSPHOR_ROOT] }],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    files: ['src/{app,features,ui}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [PHOSPHOR_ROOT, AXIOS] }] },
  },
]);
