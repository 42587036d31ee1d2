import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const parts = (...names) => ({
  group: names.flatMap((name) => [`@boiler/${name}/*`, `**/${name}/src/**`]),
  message: 'The app, the server and the controller share code only through @boiler/shared.',
});
const testHelpers = { group: ['**/testing/*'], message: 'Test helpers are for tests.' };
const services = {
  group: ['**/services/*'],
  allowTypeImports: true,
  message: 'Screens read stores, and stores call services.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [testHelpers, ...patterns] }],
  },
});

export default defineConfig([
  { ignores: ['**/dist', 'mobile/{ios,android,.expo}', 'test-results'] },
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler checks imports already, and these rules are slow at it.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'named', 'default', 'export']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,mjs}'],
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Tests need no annotations, but a promise that they forget to await would hide a failure.
    files: TESTS,
    ignores: ['**/*.{js,mjs}'],
    rules: Object.fromEntries(
      ['argument', 'assignment', 'call', 'member-access', 'return']
        .map((use) => `no-unsafe-${use}`)
        .concat('no-non-null-assertion', 'no-require-imports', 'require-await', 'unbound-method')
        .map((rule) => [`@typescript-eslint/${rule}`, 'off']),
    ),
  },
  forbidImports(['shared/**/*.ts'], parts('mobile', 'server', 'controller', 'cli')),
  forbidImports(['server/**/*.ts'], parts('mobile', 'controller', 'cli')),
  forbidImports(['controller/**/*.ts'], parts('mobile', 'server', 'cli')),
  forbidImports(['cli/**/*.ts'], parts('mobile')),
  forbidImports(['mobile/**/*.{ts,tsx}'], parts('server', 'controller', 'cli')),
  forbidImports(
    ['mobile/src/{screens,components}/**'],
    parts('server', 'controller', 'cli'),
    services,
  ),
]);
