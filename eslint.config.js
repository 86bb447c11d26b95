const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@dev/*', '@tests/*', '**/dev/*', '**/tests/*'],
  message: 'Release code must not import dev/ or tests/.',
};
const ICON_INDEX_IMPORT = {
  name: '@expo/vector-icons',
  message: 'Import @expo/vector-icons/Ionicons; the package index bundles every icon font.',
};
const FRAMEWORK_PACKAGES = ['react', 'react-native*', 'expo', 'expo-*', '@expo/*', '@react-navigation/*'];

/** Restricts `files` from importing dev code or any module that matches `forbiddenModules`. */
function restrictImports(files, forbiddenModules = []) {
  const layerImports = {
    group: forbiddenModules,
    message: 'Imports point inward: presentation → application → domain ← infrastructure.',
  };
  const patterns = forbiddenModules.length > 0 ? [DEV_IMPORTS, layerImports] : [DEV_IMPORTS];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_INDEX_IMPORT], patterns }] },
  };
}

const matchLayers = (...layers) => layers.flatMap((layer) => [`@${layer}/*`, `../**/${layer}/*`]);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'android/', 'ios/']),
  expoConfig,
  {
    // The type checker reports these faults, and the import plugin takes minutes to repeat them.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A port is asynchronous even where one implementation of it has nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  restrictImports(['index.ts', 'src/**', 'modules/**']),
  restrictImports(
    ['src/domain/**'],
    [...matchLayers('application', 'infrastructure', 'presentation', 'bootstrap'), ...FRAMEWORK_PACKAGES],
  ),
  restrictImports(
    ['src/application/**'],
    [...matchLayers('infrastructure', 'presentation', 'bootstrap'), ...FRAMEWORK_PACKAGES],
  ),
  restrictImports(['src/infrastructure/**'], matchLayers('application', 'presentation', 'bootstrap')),
  restrictImports(['src/presentation/**'], matchLayers('infrastructure', 'bootstrap')),
  {
    files: ['src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behavior belongs in the dev entry point.' },
        { name: 'crypto', message: 'Hermes has no global crypto; use the RandomSource port.' },
        { name: 'Buffer', message: 'Hermes has no Buffer.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes has no Intl.${property}.`,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regular expression flag v.' },
        {
          selector: 'Literal[regex.pattern=/\\(\\?-?[ims]+:/]',
          message: 'Hermes has no inline regular expression modifiers.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser behavior belongs in the dev entry point.',
        },
      ],
    },
  },
]);
