import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PURE_RULES = 'src/utils/!(api|platform)/**';
const BEYOND_THE_APP = ['node:*', '**/server/**', '**/content/**', '**/web/**', '**/bench/**'];
const REACT = ['react', 'react-*', '@react-*/**'];
const DEVICE = ['**/platform/**', '**/api/**'];
const STORE = ['**/store', '**/store/**'];
const SCREENS = ['**/screens/**'];
const INTERFACE = [...SCREENS, '**/components/**', '**/navigation/**'];

/** Imports point one way: screens → components → store → api and platform → pure rules. */
const forbid = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
  { ignores: ['dist', 'data', 'android', 'ios'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', '{src,server,content,web,bench,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Node and browsers have it, so no test would notice.
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  forbid(['src/**'], BEYOND_THE_APP),
  forbid(['src/components/**'], [...BEYOND_THE_APP, ...SCREENS]),
  forbid(['src/store/**'], [...BEYOND_THE_APP, ...INTERFACE]),
  forbid(['src/utils/**'], [...BEYOND_THE_APP, ...INTERFACE, ...STORE]),
  forbid([PURE_RULES], [...BEYOND_THE_APP, ...INTERFACE, ...STORE, ...DEVICE, ...REACT]),
  forbid(['server/**', 'content/**'], [...INTERFACE, ...STORE, ...DEVICE, ...REACT]),
  {
    files: ['*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['__tests__/**'],
    extends: [jest.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
);
