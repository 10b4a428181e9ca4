const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const STAND_INS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'src/ must work without dev/, test/ and scripts/.',
};
const NODE_MODULES = { regex: '^node:', message: 'Hermes has no Node modules.' };
const NATIVE_ONLY_MODULES = {
  regex:
    '^(expo-(ai-kit|asset|camera|crypto|document-picker|file-system|image-manipulator|image-picker|localization|notifications|print|secure-store|sharing|sqlite)|react-native-(blob-util|pdf|quick-crypto)|@react-native-(ai|async-storage|community)/.*|rn-mlkit-ocr|fast-mlkit-translate-text)($|/)',
  message: 'Only src/adapters imports this module; use its adapter from the service context.',
};
const ADAPTERS = { regex: '/adapters/', message: 'Adapters arrive through the service context.' };
const DATABASE = { regex: '/database/', message: 'Screens call services, which call the database.' };
const USER_INTERFACE = {
  regex: '^(react|expo|@expo|@react)|/(components|context|hooks|navigation|screens|stores)/|/i18n\\.js$',
  message: 'Services and the database run in plain Node, and import no user interface.',
};

const MISSING_IN_HERMES = 'Hermes does not implement this.';

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, NODE_MODULES, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'dev/public/vendor/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Both bundlers and Node report a missing module, and these rules misread package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['scripts/**', 'test/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'WebAssembly', 'Iterator'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'throwIfAborted', message: MISSING_IN_HERMES },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: MISSING_IN_HERMES })),
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'src/ is the phone app.',
        },
      ],
    },
  },
  restrictImports(['src/**'], NATIVE_ONLY_MODULES, ADAPTERS, DATABASE),
  restrictImports(['src/adapters/**', 'index.js'], DATABASE),
  restrictImports(['src/services/**', 'src/database/**'], ADAPTERS, USER_INTERFACE),
  { files: ['test/**'], ignores: ['test/e2e/**'], ...jestPlugin.configs['flat/recommended'] },
  {
    files: ['test/**/*.test.js'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }] },
  },
]);
