const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** The directories that each directory may import from. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'src/ui', 'constants', 'src/domain'],
  components: ['hooks', 'src/ui', 'constants', 'src/domain'],
  hooks: ['src/state', 'src/domain', 'constants'],
  constants: ['src/domain'],
  scripts: ['src/domain', 'constants'],
  'src/ui': [],
  'src/domain': [],
  'src/db': ['src/domain'],
  'src/state': ['src/db', 'src/domain', 'constants'],
  'src/platform': ['src/state/services.ts', 'src/db/database.ts', 'constants'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: '.',
  except: [target, ...allowed, 'assets', 'node_modules'],
  message: `${target} may import only from: ${allowed.join(', ') || 'itself'}.`,
}));

const entryZone = {
  target: ['index.ts', 'src'],
  from: ['dev', '__tests__'],
  message: 'Production code must not import from dev or __tests__.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'generated', '.build', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, entryZone] }],
      // Papa Parse and sql.js are CommonJS, so their members exist only on the default export.
      'import/no-named-as-default-member': 'off',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass the implementation in from an entry point instead.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
