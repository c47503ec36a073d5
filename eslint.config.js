const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const NO_TO_SORTED = { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' };

/** What each folder may import besides itself. Imports run down this list, never up. */
const MAY_IMPORT = {
  app: ['components', 'hooks', 'context', 'device', 'sync', 'constants', 'core', 'assets'],
  components: ['hooks', 'context', 'device', 'sync', 'constants', 'core', 'assets'],
  hooks: ['context', 'device', 'sync', 'constants', 'core', 'assets'],
  context: ['device', 'sync', 'constants', 'core'],
  worker: ['context', 'device', 'sync'],
  device: ['sync', 'constants', 'core'],
  sync: ['core'],
  constants: ['core', 'assets'],
  server: ['core'],
  core: [],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [folder, ...allowed, 'node_modules', 'package.json'],
  message: `${folder}/ may import only from: ${[folder, ...allowed].join(', ')}.`,
}));

/** Which other folders of app/ each may import, besides navigation/. Imports run down this list too. */
const FEATURES = {
  tryout: ['results', 'athletes', 'scoring', 'deleted'],
  checkIn: ['results', 'athletes', 'scoring'],
  export: ['results'],
  results: ['athletes', 'scoring'],
  athletes: ['scoring', 'import'],
  leagues: ['deleted'],
  notSaved: ['deleted'],
  account: ['auth'],
};

const foldersOfApp = readdirSync(`${__dirname}/app`).filter((name) => !name.includes('.'));
for (const folder of foldersOfApp.filter((name) => name !== 'shell')) {
  const allowed = [...new Set([folder, ...(FEATURES[folder] ?? []), 'navigation'])];
  zones.push({
    target: `app/${folder}`,
    from: 'app',
    except: allowed,
    message: `Within app/, ${folder}/ may import only from: ${allowed.join(', ')}.`,
  });
}

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'data', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // Parsing the libraries would take most of the run, to repeat what tsc already checks.
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['*.js', 'scripts/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['core/**/*.ts', 'sync/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo($|[-/])|@tanstack/react)',
              message: 'core/ and sync/ run anywhere: pass the platform in from device/.',
            },
          ],
        },
      ],
    },
  },
  {
    // Jest runs on Node and would not notice these. `lib` in tsconfig.json keeps out what is newer.
    files: ['index.ts', ...['app', ...MAY_IMPORT.app].map((folder) => `${folder}/**/*.{ts,tsx}`)],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', NO_TO_SORTED],
      'no-restricted-syntax': [
        'error',
        ...['Literal[regex.flags=/v/]', '[callee.name="RegExp"][arguments.1.value=/v/]'].map(
          (selector) => ({ selector, message: 'Hermes lacks the v flag: use u.' }),
        ),
        {
          selector: 'Literal[regex.pattern=/[(][?]<[=!]/]',
          message: 'Before iOS 16.4, a lookbehind keeps its whole script from loading.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        NO_TO_SORTED,
        { property: 'state', message: 'Use useAnswer or, in an event handler, view.read.' },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: [...TESTS, 'components/ui/Overlay.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'Alert'],
          message: 'Use Dialog or Sheet, which work in a browser and close on Android’s Back.',
        },
      ],
    },
  },
  {
    files: ['tests/simulation/oracle/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\./\\w+$)', message: 'The oracle shares no code with what it judges.' },
          ],
        },
      ],
    },
  },
  {
    // Expo inlines process.env into the app; these folders run on Node and read it as they like.
    files: ['server/**', 'scripts/**', 'bench/**', ...TESTS],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
]);
