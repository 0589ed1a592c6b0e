import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'

// A layer of src/ imports only itself and the layers listed after it.
const LAYERS = [
  'app',
  'providers',
  'components',
  'hooks',
  'context',
  'services',
  'stores',
  'db',
  'api',
  'platform',
  'domain',
  'lib',
  'config',
]
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

const DEV_IMPORTS = {
  regex: '^(@dev|@test|(\\.{1,2}/)+(dev|test|bench))/',
  message: 'Production code must not import from dev/, test/ or bench/.',
}
const SERVER_IMPORTS = { regex: '^(\\.\\./)+server/', message: 'src/ and server/ share only contracts/.' }
const APP_IMPORTS = { regex: '^(@|(\\.\\./)+src)/', message: 'src/ and server/ share only contracts/.' }
const ADAPTER_IMPORTS = { regex: '/adapters/', message: 'Only an entry point imports an adapter.' }
const BARREL_IMPORTS = {
  regex: '^(date-fns(/locale)?|es-toolkit(/\\w+)?|country-flag-icons(/.*)?|@expo/vector-icons)$',
  allowTypeImports: true,
  message: 'Metro bundles every module of an index file. Import one module, as in date-fns/addDays or es-toolkit/array/chunk.',
}
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' }
const WRITE_PATH_IMPORTS = {
  regex: '^@/(services|db)/',
  allowTypeImports: true,
  message: 'Screens and components reach services/ and db/ only through a named hook.',
}
const BASE_HOOK_IMPORTS = { regex: '^@/hooks/queries/base$', message: 'Use a named hook from the file of its resource.' }
const I18N_IMPORTS = { regex: '^@/lib/i18n$', message: 'domain/ returns codes or takes `t` as a parameter.' }
const PATTERNS_BY_LAYER = { app: [WRITE_PATH_IMPORTS], components: [WRITE_PATH_IMPORTS], domain: [I18N_IMPORTS] }

// Node and Chromium implement these APIs, so no test detects that Hermes does not.
const ITERATOR_HELPER = '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]'
const ITERATOR_CALLS = '[callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name=matchAll]'
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: 'Hermes lacks it. Use sortBy from es-toolkit.' },
    { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use groupBy from es-toolkit.' },
    { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use groupBy from es-toolkit.' },
    { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
    { object: 'Iterator', message: 'Hermes lacks iterator helpers.' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: 'Hermes lacks the others.' },
  ],
  'no-restricted-syntax': ['error', {
    selector: `MemberExpression${ITERATOR_HELPER} > CallExpression.object:matches(${ITERATOR_CALLS})`,
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  }],
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

function restrictLayerImports(layer, layerIndex) {
  const higherLayerImports = LAYERS.slice(0, layerIndex).map(higherLayer => ({
    regex: `^@/${higherLayer}/`,
    message: `src/${layer} must not import the higher layer src/${higherLayer}.`,
  }))
  const commonPatterns = [DEV_IMPORTS, SERVER_IMPORTS, ADAPTER_IMPORTS, PARENT_IMPORTS, BASE_HOOK_IMPORTS, BARREL_IMPORTS]
  return restrictImports(
    [`src/${layer}/**`],
    [...higherLayerImports, ...commonPatterns, ...PATTERNS_BY_LAYER[layer] ?? []],
  )
}

export default antfu(
  {
    typescript: true,
    isInEditor: false,
    markdown: false,
    // Its automatic fixes can change behaviour and use array methods that Hermes lacks.
    e18e: false,
    stylistic: { indent: 2, semi: false, quotes: 'single' },
    ignores: ['src/assets/**', 'test/fixtures/**'],
  },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    plugins: { 'check-file': checkFile, 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'check-file/filename-naming-convention': [
        'error',
        { '**/*.{ts,tsx}': '+([a-z0-9])*(-+([a-z0-9]))' },
        { ignoreMiddleExtensions: true },
      ],
      'check-file/folder-naming-convention': ['error', { 'src/**/': 'KEBAB_CASE' }],
      'complexity': ['error', 10],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'node/prefer-global/process': 'off',
      'style/max-len': ['error', { code: 130, ignoreUrls: true, ignoreRegExpLiterals: true, ignorePattern: '^import ' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'ts/no-explicit-any': 'error',
      // `require` defers the evaluation of a large bundled data file until it is needed.
      'ts/no-require-imports': ['error', { allow: ['\\.json$', '^country-flag-icons/'] }],
    },
  },
  // Conditional rendering and default props count towards cyclomatic complexity.
  { files: ['**/*.tsx'], rules: { complexity: ['error', 15] } },
  { files: TEST_FILES, rules: { 'max-lines-per-function': 'off' } },
  { files: ['bench/**', 'dev/**', 'scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['index.ts', 'src/**', 'contracts/**', 'dev/**'], ignores: TEST_FILES, rules: HERMES_RULES },
  ...LAYERS.map(restrictLayerImports),
  restrictImports(['index.ts'], [DEV_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['contracts/**'], [DEV_IMPORTS, APP_IMPORTS, BARREL_IMPORTS]),
  restrictImports(['dev/**'], [BARREL_IMPORTS]),
)
