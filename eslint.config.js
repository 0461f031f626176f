const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** The folders of app/, from the top. A folder imports from its own layer and those below it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['platform'],
  ['domain'],
  ['constants', 'locales'],
];

const NO_FRAMEWORK = {
  regex: '^(react|expo|zustand|@react-|@expo)',
  message: 'The rules in domain/ are plain TypeScript.',
};

function layerRules(folder, above) {
  const upwards = {
    regex: `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
    message: `${folder}/ may not import from a layer above it. See docs/architecture.md.`,
  };
  return {
    files: [`app/${folder}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: folder === 'domain' ? [upwards, NO_FRAMEWORK] : [upwards] },
      ],
    },
  };
}

// Node has all of these, so no test would notice.
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
];

const readonly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));
const NODE_GLOBALS = readonly(['__dirname', '__filename', 'Buffer', 'process']);
const JEST_GLOBALS = readonly([
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'it',
  'jest',
  'test',
]);

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expo,
  LAYERS.flatMap((folders, depth) =>
    depth === 0 ? [] : folders.map((folder) => layerRules(folder, LAYERS.slice(0, depth).flat())),
  ),
  // A package that only another one brings along can vanish with any update.
  { rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: ['!**/app/**'] }] } },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S|^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message: 'Text comes from locales/, and phones refuse even a space outside a Text element.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes does not have it.' })),
      ],
    },
  },
  {
    files: ['*.js', '{bench,e2e,plugins,scripts,tests}/**'],
    languageOptions: { globals: NODE_GLOBALS },
    // fast-check and axe document their default exports.
    rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: JEST_GLOBALS },
    // The factory of jest.mock can only reach a module through require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
