import { defineConfig } from 'vitest/config';

// Vitest reports failures with Map.groupBy, which Node 20 lacks.
Map.groupBy ??= (items, keyOf) =>
  [...items].reduce(
    (groups, item) => groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]),
    new Map(),
  );

const project = (name, include) => ({ test: { name, include, testTimeout: 180_000, hookTimeout: 180_000 } });

export default defineConfig({
  test: {
    projects: [
      project('engine', ['packages/engine/**/*.test.ts']),
      project('command', ['apps/cli/**/*.test.ts']),
      project('prebuild', ['tooling/*.test.js']),
      project('hermes', ['tooling/hermes/*.test.js']),
    ],
  },
});
