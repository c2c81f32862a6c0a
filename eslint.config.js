const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

// Directories of src/, highest first. A layer imports only itself and the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'services', 'api'],
  ['theme', 'i18n', 'lib'],
];

const TOOLING_IMPORT = {
  regex: '^(@/|\\./)?(\\.\\./)*(dev|e2e|testing)(/|$)',
  message: 'Production code must not import dev/, e2e/ or src/testing/.',
};

const LAUNCH_REDUCED_MOTION_IMPORT = {
  name: 'react-native-reanimated',
  importNames: ['useReducedMotion'],
  message: 'It keeps the value from launch. Import useReducedMotion from @/theme.',
};

function createLayerConfig(directories, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((directory) => ({
      regex: `^(@/|(\\.\\./)+)${directory}(/|$)`,
      message: `src/${directory} is a higher layer than this file.`,
      // Route names and parameters are types that screens and features share.
      allowTypeImports: directory === 'navigation',
    }));

  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: directories.includes('theme') ? [] : [LAUNCH_REDUCED_MOTION_IMPORT],
          patterns: [TOOLING_IMPORT, ...higherLayerImports],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'benchmarks/load/',
    'ios/',
    'server/',
    'e2e/.results/',
    'src/api/schema.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks the same things, and these rules parse every imported package.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORT] }] },
  },
  LAYERS.map(createLayerConfig),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [/(label|title|placeholder|hint|message|description|caption|text)$/i],
          },
          // Arguments are route names, format patterns and keys, not displayed text.
          callees: { exclude: ['.*'] },
          message: 'Translate this text with t()',
        },
      ],
    },
  },
  {
    // Playwright fixtures take an object pattern and call a `use` callback that is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
