import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const ENGINE = 'packages/engine/src';
const TESTS = ['**/*.test.*', '**/testing/**'];

/** Each engine layer, and the layers that it may import. */
const LAYERS = {
  core: [],
  words: ['core'],
  page: ['core'],
  lineart: ['core'],
  crossing: ['core', 'page'],
  export: ['core', 'page'],
  tools: ['core', 'page', 'words', 'lineart', 'crossing'],
  book: ['core', 'page', 'words', 'tools'],
  research: ['core', 'words', 'tools', 'book'],
  library: ['core', 'page', 'words', 'tools', 'book', 'research'],
};

const HOST_IMPORTS = {
  regex: '^(node:|react|expo|@puzzle-book/)',
  message: 'The engine is plain TypeScript, and is handed what it needs of its host.',
};

function importRule(files, layer, ...more) {
  const barred = Object.keys(LAYERS).filter((other) => other !== layer && !LAYERS[layer].includes(other));
  const upward = {
    regex: `^(\\.\\./)+(${barred.join('|')})/`,
    message: `${layer} may not import this layer.`,
  };
  const patterns = [HOST_IMPORTS, upward, ...more];
  return { files: [files], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '.cache/', '**/.expo/', 'test-results/']),
  { files: ['apps/app/**'], extends: [expo] },
  { files: ['**/*.{js,cjs}'], extends: [typescript.configs.recommended] },
  { files: ['**/*.cjs', 'apps/app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { eqeqeq: 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{packages,apps}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: [`${ENGINE}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'Date', message: 'The engine is handed its clock.' }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use a seeded Random.' },
        { property: 'localeCompare', message: 'Its order differs between devices.' },
      ],
    },
  },
  Object.keys(LAYERS).map((layer) => importRule(`${ENGINE}/${layer}/**`, layer)),
  importRule(`${ENGINE}/tools/*/**`, 'tools', {
    regex: '^\\.\\./([^./][^/]*/|registry)',
    message: 'Tools do not import each other. Move what two share down a layer.',
  }),
  {
    files: ['apps/app/src/**'],
    ignores: ['apps/app/src/platform/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(expo-(?!font|status-bar)|@shopify/|idb$|react-native-google)',
              message: 'Go through platform/.',
            },
          ],
        },
      ],
    },
  },
);
