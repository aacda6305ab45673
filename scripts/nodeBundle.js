import { join } from 'node:path';
import { root } from './lib.js';

/** The esbuild options for anything that carries the engine into Node. */
export const NODE_BUNDLE = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The Node builds of fontkit and its helpers read tables from files that a bundle leaves behind.
  conditions: ['browser'],
  alias: { fontkit: join(root, 'node_modules/fontkit/dist/browser/index.js') },
  // The CommonJS packages in the bundle expect `require` and `__dirname`.
  define: { __dirname: 'import.meta.dirname' },
  banner: {
    js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
  },
};
