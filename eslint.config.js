import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactNativePreset from '@react-native/eslint-config/flat';
import globals from 'globals';

const APP = ['app/**/*.{js,jsx}'];
const TESTS = [
  '**/*.{test,testkit}.{js,jsx}',
  '**/{testkit,__mocks__}/**',
  'app/jest*.js',
  'app/{jest,test}/**',
];

// The preset's Flow rules crash ESLint 9, and plain JavaScript needs neither its
// Babel nor its TypeScript parser.
const appPreset = reactNativePreset
  .filter(
    part =>
      !part.languageOptions?.parser && !part.languageOptions?.globals?.jest,
  )
  .map(part => ({...part, files: APP}));

const folders = (...names) => `^\\.\\.?/(.*/)?(${names.join('|')})(/|$)`;
const refuseImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const NO_SERVER = {
  regex: '^(\\.\\./)+server/',
  message: 'Code that both sides need belongs in rules/.',
};
const NO_APP = {
  regex: '^(\\.\\./)+app/',
  message: 'Code that both sides need belongs in rules/.',
};
const NO_NODE = {regex: '^node:', message: 'This code runs on phones.'};
const NO_TESTKIT = {
  regex: '(^|/)testkit/|\\.testkit(\\.js)?$',
  message: 'Test helpers are left out of the package.',
};
const NO_DEMO = {
  regex: folders('demo'),
  message: 'Only cli.js, tests and benchmarks may import demo/.',
};
const NO_ROUTES = {
  regex: '/routes\\.js$',
  message: 'Routes import decisions, never the other way round.',
};
const noUpperLayer = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Imports run one way: screens, hooks and store, services, rules.',
});
const PHONE_IMPORTS = [NO_SERVER, NO_NODE, NO_TESTKIT];

// In each chain a server folder may import those after it, and never those before.
const SERVER_CHAINS = [
  ['payments', 'applications'],
  ['account', 'reports', 'notifications', 'staff', 'auth'],
];
const oneWayFolders = SERVER_CHAINS.flatMap(chain =>
  chain.slice(1).flatMap((folder, at) => {
    const refused = [
      NO_APP,
      NO_TESTKIT,
      NO_DEMO,
      {
        regex: `^(\\.\\./)+(${chain.slice(0, at + 1).join('|')})/`,
        message: `Imports run one way: ${chain.join(', ')}.`,
      },
    ];
    return [
      {
        files: [`server/${folder}/**`],
        ignores: TESTS,
        rules: refuseImports(...refused, NO_ROUTES),
      },
      {files: [`server/${folder}/routes.js`], rules: refuseImports(...refused)},
    ];
  }),
);

const SCREENS = readdirSync(new URL('app/src/screens', import.meta.url));
const separateScreens = SCREENS.map(screen => ({
  files: [`app/src/screens/${screen}/**`],
  ignores: TESTS,
  rules: refuseImports(...PHONE_IMPORTS, {
    regex: `^(\\.\\./)+(screens/)?(${SCREENS.filter(other => other !== screen).join('|')})(/|$)`,
    caseSensitive: true,
    message: 'What several screens share belongs in components/.',
  }),
}));

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
const HERMES_GLOBALS = ['crypto', 'Iterator'].map(name => ({
  name,
  message: NOT_IN_HERMES,
}));
const HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'globalThis', property: 'crypto'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
  ].map(property => ({object: 'Intl', property})),
].map(ban => ({...ban, message: NOT_IN_HERMES}));
const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
};

const COLOUR =
  '/(^|[^\\w&])#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'Property[key.name=/[cC]olor$/] > Literal.value[value=/^(white|black|gr[ae]y|red|green|blue|orange|yellow)$/]',
].map(selector => ({selector, message: 'Colours come from theme.js.'}));

export default [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.data/',
      'test-results/',
      'app/android/',
      'app/ios/',
    ],
  },
  {...js.configs.recommended, files: ['**/*.{js,jsx,cjs,mjs}']},
  ...appPreset,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'max-lines': ['error', {max: 300, skipBlankLines: true}],
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },

  {
    ignores: [...APP, 'rules/**'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {
    files: ['e2e/**', 'bench/**', 'app/**/*.web.{js,jsx}'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['app/serviceWorker.js'],
    languageOptions: {globals: globals.serviceworker},
  },
  {
    files: [...TESTS, 'app/*.config.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: TESTS.map(pattern => ['app/**', pattern]),
    languageOptions: {globals: globals.jest},
    rules: {'react-native/no-inline-styles': 'off'},
  },

  {
    files: ['server/**'],
    ignores: TESTS,
    rules: refuseImports(NO_APP, NO_TESTKIT, NO_DEMO, NO_ROUTES),
  },
  {
    files: ['server/{app,features}.js', 'server/**/routes.js'],
    rules: refuseImports(NO_APP, NO_TESTKIT, NO_DEMO),
  },
  {
    files: ['server/cli.js', 'server/demo/**'],
    ignores: TESTS,
    rules: refuseImports(NO_APP, NO_TESTKIT),
  },
  ...oneWayFolders,

  {
    files: [...APP, 'rules/**'],
    ignores: [...TESTS, 'app/*.config.js'],
    rules: {
      ...refuseImports(...PHONE_IMPORTS, NO_APP),
      'no-console': 'error',
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS, ...COLOUR_LITERALS],
    },
  },
  {
    files: ['app/src/theme.js'],
    rules: {'no-restricted-syntax': ['error', ITERATOR_HELPERS]},
  },
  ...separateScreens,
  {
    files: ['app/src/{components,hooks}/**'],
    ignores: TESTS,
    rules: refuseImports(...PHONE_IMPORTS, noUpperLayer('screens')),
  },
  {
    files: ['app/src/store/**'],
    ignores: TESTS,
    rules: refuseImports(
      ...PHONE_IMPORTS,
      noUpperLayer('screens', 'components', 'hooks'),
    ),
  },
  {
    files: ['app/src/{services,utils,config}/**'],
    ignores: TESTS,
    rules: refuseImports(
      ...PHONE_IMPORTS,
      noUpperLayer('screens', 'components', 'hooks', 'store'),
    ),
  },
];
