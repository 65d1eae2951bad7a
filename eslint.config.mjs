import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}'];

const neverShipped = {
  regex: '(^@wayfellow/dev|/(dev|test|bench)/)',
  message: 'The product never imports dev/, test/ or bench/. An entry point hands stand-ins in.',
};
const serverCode = {
  group: ['@wayfellow/server/*'],
  allowTypeImports: true,
  message: 'The app takes only types from the server.',
};
const deviceLibraries = {
  regex:
    '^(expo-(audio|clipboard|constants|crypto|linking|localization|location|network|secure-store|sensors|speech|sqlite|task-manager)|react-native-(health-connect|maps|mmkv)|@react-native-community/datetimepicker)$',
  message: 'Reach the phone through an interface in src/device.',
};
const userInterface = {
  regex: '^(react|react-native|@/(screens|components|layouts|navigation)/.*)$',
  message: 'Services and the database are plain TypeScript: they also run with no screen.',
};
const appServices = {
  group: ['@/services/*', '@/stores/*'],
  message: 'The database lies below the services.',
};
const serverRoutes = { group: ['**/routes/*'], message: 'Routes call services, not the reverse.' };
const eitherSide = {
  regex: '^(@wayfellow/|@/|node:|react)',
  message: 'core/ holds pure rules that run on the phone and on the server.',
};

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [neverShipped, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'app/{android,ios}', '**/uniwind-env.d.ts']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.strict] },
  {
    rules: {
      'no-nested-ternary': 'error',
      // The type checker and the test runners already resolve every import.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  forbidImports(['core/**'], eitherSide),
  forbidImports(['server/**']),
  forbidImports(['server/src/services/**'], serverRoutes),
  forbidImports(['app/**'], serverCode, deviceLibraries),
  forbidImports(['app/src/device/**'], serverCode),
  forbidImports(['app/src/services/**'], serverCode, deviceLibraries, userInterface),
  forbidImports(['app/src/database/**'], serverCode, deviceLibraries, userInterface, appServices),
);
