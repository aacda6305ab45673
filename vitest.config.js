import { defineConfig } from 'vitest/config';

const project = (name, include) => ({ test: { name, include, testTimeout: 180_000, hookTimeout: 180_000 } });

export default defineConfig({
  test: {
    projects: [
      project('engine', ['packages/engine/**/*.test.ts']),
      project('command', ['apps/cli/**/*.test.ts']),
      project('hermes', ['tooling/hermes/*.test.js']),
    ],
  },
});
