import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { layersRule } from './scripts/lint/layers.js';

const PHONE = ['mobile/**/*.{js,ts,tsx}', 'dev/app/**/*.{js,ts,tsx}'];
const LAYERED = ['src', 'mobile/src'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const TOOLING = {
  regex: '(^|/)(dev|test|scripts)/',
  message: 'The product imports no tooling. Take an interface, and let the dev entry hand it in.',
};
const TEST_CODE = {
  regex: '(^|/)test/',
  message: 'Only tests import test/. What scripts share with them belongs in dev/.',
};
const SERVER = {
  regex: '^@server/|/server/|^(node:|pg$|drizzle-orm|fastify|pdf-lib)',
  message: 'This only runs on the server. What both sides need belongs in src/shared.',
};
const APP = {
  regex: '(^|/)mobile/|^(react|expo)($|-)',
  message: 'This only runs on the phone. What both sides need belongs in src/shared.',
};
const DEVICE = {
  regex:
    '^(react-native-(maps|webview)|@react-native-(community/datetimepicker|documents)|expo-(secure-store|file-system|intent-launcher|screen-capture|local-authentication|sharing|notifications))',
  message: 'Write an adapter in mobile/src/services, and reach it with useServices().',
};

function layer(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'dev/.data/', 'test-results/']),
  { files: ['**/*.{js,ts}'], ignores: PHONE, extends: [js.configs.recommended] },
  {
    files: PHONE,
    extends: [expo],
    // TypeScript already checks what these do, and they would parse every dependency.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-duplicate-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Jest's module factories are hoisted above the imports.
    files: ['mobile/**/*.test.{ts,tsx}', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'page',
          property: 'clock',
          message: 'It breaks TZDate. Use the `clock` fixture.',
        },
      ],
    },
  },
  {
    files: LAYERED.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    plugins: { jalon: { rules: { layers: layersRule(import.meta.dirname, LAYERED) } } },
    rules: { 'jalon/layers': 'error' },
  },
  layer(['{dev,scripts}/**/*.{ts,tsx}'], [TEST_CODE]),
  layer(['src/shared/**'], [TOOLING, SERVER, APP]),
  layer(['src/server/**'], [TOOLING, APP]),
  layer(['mobile/**/*.{ts,tsx}'], [TOOLING, SERVER, DEVICE], ['mobile/app.config.ts']),
  layer(['mobile/src/services/**'], [TOOLING, SERVER]),
  {
    files: ['src/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        'process',
        'window',
        'document',
        'fetch',
        'Buffer',
        'crypto',
      ],
    },
  },
);
