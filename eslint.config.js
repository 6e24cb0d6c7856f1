const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const WHOLE_PACKAGE_IMPORTS = [
  ['lucide-react-native', 'lucide-react-native/icons/<name>'],
  ['heroui-native', 'heroui-native/<component>'],
  ['date-fns', 'date-fns/<function>'],
  ['zod', 'zod/v3'],
  ['@hookform/resolvers/zod', '@hookform/resolvers/standard-schema'],
  ['@expo-google-fonts/inter', '@expo-google-fonts/inter/<weight>'],
].map(([name, subpath]) => ({
  name,
  allowTypeImports: true,
  message: `Import ${subpath}; this entry point enlarges the bundle.`,
}));

const UI_LAYERS = ['screens', 'navigation', 'layouts', 'components'];
const UI_PACKAGES = 'react|react-native.*|expo.*|heroui-native.*|uniwind';

const matchDirectories = (names) => `^(@/|\\./|(\\.\\./)+)(src/)?(${names.join('|')})/`;

const DEVELOPMENT_CODE = {
  regex: matchDirectories(['dev', 'test', 'e2e', 'bench']),
  message: 'Production code must not import development code.',
};
const PHONE_ADAPTERS = {
  regex: 'platform/phone/|(^|/)modules/',
  message: 'Only index.ts and dev/ import phone adapters; use PlatformAdapters.',
};

function forbidLayers(names, options) {
  return {
    regex: `^(@/|(\\.\\./)+)(${names.join('|')})/`,
    message: 'Imports run one way: screens, store, services, db and platform, lib, domain.',
    ...options,
  };
}

function forbidPackages(pattern, options) {
  return { regex: `^(${pattern})$`, message: 'This layer must not use this package.', ...options };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['fromBase64', 'fromHex'].map((property) => ({ object: 'Uint8Array', property })),
  ...['toBase64', 'toHex'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist-web', 'ios', 'android', '**/.expo', 'src/uniwind-types.d.ts'] },
  expoConfig,
  {
    // The type checker covers these, and resolving every import is most of the lint time.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved']
        .concat(['no-named-as-default', 'no-named-as-default-member'])
        .map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: [
      'bench/runBenchmarks.ts',
      'e2e/support/scene.ts',
      'src/navigation/*',
      'src/screens/*/routes.ts',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { object: 'Number', property: 'parseFloat', message: 'Use parseDecimal.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator', 'FinalizationRegistry', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: 'parseFloat', message: 'Use parseDecimal.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['index.ts', 'modules/**'], []),
  restrictImports(
    ['src/**'],
    [PHONE_ADAPTERS, forbidLayers(['db', 'services'], { allowTypeImports: true })],
  ),
  restrictImports(
    ['src/layouts/**', 'src/components/**'],
    [
      PHONE_ADAPTERS,
      forbidLayers(['screens']),
      forbidLayers(['db', 'services'], { allowTypeImports: true }),
    ],
  ),
  restrictImports(
    ['src/store/**'],
    [PHONE_ADAPTERS, forbidLayers(UI_LAYERS), forbidLayers(['db'], { allowTypeImports: true })],
  ),
  restrictImports(
    ['src/services/**'],
    [PHONE_ADAPTERS, forbidLayers([...UI_LAYERS, 'store']), forbidPackages(UI_PACKAGES)],
  ),
  restrictImports(
    ['src/db/**'],
    [
      PHONE_ADAPTERS,
      forbidLayers([...UI_LAYERS, 'store', 'services']),
      forbidPackages(UI_PACKAGES),
    ],
  ),
  restrictImports(['src/platform/**'], [forbidLayers([...UI_LAYERS, 'store', 'services', 'db'])]),
  restrictImports(
    ['src/lib/**'],
    [
      forbidLayers([...UI_LAYERS, 'store', 'services', 'db', 'platform']),
      forbidPackages(UI_PACKAGES),
    ],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      forbidLayers([...UI_LAYERS, 'store', 'services', 'db', 'platform', 'lib']),
      forbidPackages(`${UI_PACKAGES}|drizzle-orm.*|@reduxjs/.*`),
    ],
  ),
]);
