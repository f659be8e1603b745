import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/__integration__/**', '**/test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '(^|/)dev(/|$)',
  message: 'Only tests and benchmarks import dev/.',
};

const NATIVE_IMPORTS = {
  regex:
    '/platform/native/|^expo-(?!font|status-bar)|^react-native-(maps|ble-manager)|^@sentry/|/netinfo$|/async-storage$',
  message: 'Only the entry point and platform/native/ import native code. Use PlatformAdapters.',
};

const REACT_IMPORTS = { regex: '^react(-native)?$', message: 'Services do not depend on React.' };

function forbidLayers(...layers) {
  return {
    regex: `^\\.\\.?/(.*/)?(${layers.join('|')})/`,
    message: 'Imports run one way: screens, features, hooks, services, client, core.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictMobileLayer(layer, ...patterns) {
  return restrictImports(`apps/mobile/src/${layer}/**`, NATIVE_IMPORTS, ...patterns);
}

const SERVICE_VALUE_IMPORTS = { ...forbidLayers('services'), allowTypeImports: true };
const VIEW_LAYERS = ['app', 'screens', 'features'];
const REACT_LAYERS = [...VIEW_LAYERS, 'navigation', 'components', 'hooks', 'context'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'test-results/']),
  js.configs.recommended,
  {
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('{apps,packages}/**'),
  restrictImports('packages/core/**', {
    regex: '^(node:|@nearhand/)',
    message: 'packages/core does no I/O and depends on no other workspace.',
  }),
  restrictImports('apps/server/src/**/*Routes.ts', {
    regex: 'Repository$|^(kysely|pg)$',
    message: 'Routes call services.',
  }),
  restrictImports('apps/server/src/**/*Service.ts', {
    regex: 'Routes$',
    message: 'Services do not import routes.',
  }),
  restrictImports('apps/server/src/**/*Repository.ts', {
    regex: '(Routes|Service)$',
    message: 'Repositories do not import routes or services.',
  }),
  restrictMobileLayer('{app,navigation,context,theme}'),
  restrictMobileLayer('screens', forbidLayers('app'), SERVICE_VALUE_IMPORTS),
  restrictMobileLayer('features', forbidLayers('app', 'screens'), SERVICE_VALUE_IMPORTS),
  restrictMobileLayer('components', forbidLayers(...VIEW_LAYERS, 'services')),
  restrictMobileLayer('hooks', forbidLayers(...VIEW_LAYERS, 'components')),
  restrictMobileLayer('services', forbidLayers(...REACT_LAYERS), REACT_IMPORTS),
  restrictMobileLayer('lib', forbidLayers(...REACT_LAYERS, 'services'), REACT_IMPORTS),
);
