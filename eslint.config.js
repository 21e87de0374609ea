const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

const SOURCE_FILES = ['index.ts', '{app,src,dev}/**/*.{ts,tsx}']
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}']

/** A directory may import only from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/root'],
  ['src/features'],
  ['src/session'],
  ['src/api', 'src/components'],
  ['src/device', 'src/i18n', 'src/lib', 'src/storage', 'src/theme'],
]

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point one way; see LAYERS in eslint.config.js.',
  })),
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'tests'],
    message: 'Shipped code imports nothing from dev/ or tests/.',
  },
  {
    target: LAYERS.flat().filter((directory) => directory !== 'src/device'),
    from: 'src/device/native',
    message: 'Get native adapters from useServices().',
  },
]

const viewImportRestrictions = {
  patterns: [
    {
      group: [
        '@tanstack/*',
        'expo-router',
        'zustand',
        '@/api/*',
        '@/device/services',
        '@/session/*',
        '@/storage/*',
        '*-store',
        '!@/components/ui/*-store',
      ],
      allowTypeImports: true,
      message: 'A View takes only props: move queries, stores and navigation to its Container.',
    },
  ],
}

const awaitedElementRestriction = {
  selector:
    'CallExpression > AwaitExpression > CallExpression[callee.property.name=/^find(All)?By/]',
  message: 'An awaited element may have remounted: use tests/acceptance/support/screen.ts.',
}

module.exports = defineConfig(
  globalIgnores(['**/.expo', '**/dist', '.cache', 'server', 'src/api/generated', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The compiler checks these, and the rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['tests/{acceptance,android}/**'],
    rules: { 'no-restricted-syntax': ['error', awaitedElementRestriction] },
  },
  // The gallery's helper names the tab bar's type.
  { files: ['src/lib/fixtures.ts'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['src/**/*View.tsx'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', viewImportRestrictions] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
)
