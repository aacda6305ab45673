import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { app, EXPO_OFFLINE, root, run, whenStale } from './lib.js';
import { NODE_BUNDLE } from './nodeBundle.js';
import { makePortable } from './offline.js';

const dist = join(root, 'dist');
const SHARED_INPUTS = [
  'package.json',
  'package-lock.json',
  'scripts/builds.js',
  'scripts/nodeBundle.js',
  'packages/engine',
];
const resolve = createRequire(import.meta.url).resolve;

async function fontFiles(esbuild) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [join(root, 'packages/engine/src/page/families.ts')],
    write: false,
  });
  const { FAMILY_IDS, faceModule } = await import(
    `data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`
  );
  return FAMILY_IDS.flatMap((family) =>
    ['regular', 'bold'].map((weight) => resolve(faceModule(family, weight))),
  );
}

function copyCanvasKit() {
  cpSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), join(dist, 'web/canvaskit.wasm'));
}

export const buildCommand = () =>
  whenStale('dist/.command', [...SHARED_INPUTS, 'apps/cli'], async () => {
    console.error('Building the command…');
    const esbuild = await import('esbuild');
    mkdirSync(dist, { recursive: true });
    for (const name of readdirSync(dist)) if (name.endsWith('.js')) rmSync(join(dist, name));
    await esbuild.build({
      entryPoints: { 'puzzle-book': join(root, 'apps/cli/src/main.ts') },
      outdir: dist,
      ...NODE_BUNDLE,
      splitting: true,
      minifySyntax: true,
      minifyWhitespace: true,
      logLevel: 'error',
    });
    mkdirSync(join(dist, 'fonts'), { recursive: true });
    for (const file of await fontFiles(esbuild)) cpSync(file, join(dist, 'fonts', basename(file)));
    copyCanvasKit();
    const licenses = JSON.parse(readFileSync(join(app, 'src/screens/settings/licenses.json'), 'utf8'));
    writeFileSync(
      join(dist, 'LICENSES.txt'),
      licenses.map(({ name, license, text }) => `# ${name} (${license})\n\n${text}\n\n`).join(''),
    );
  });

export const buildWeb = () =>
  whenStale(
    'dist/web/.built',
    [
      ...SHARED_INPUTS,
      'apps/app/src',
      'apps/app/public',
      'apps/app/index.ts',
      'apps/app/app.config.js',
      'scripts/offline.js',
      'apps/app/babel.config.js',
      'apps/app/metro.config.js',
    ],
    async () => {
      console.error('Building the web app…');
      const staging = join(app, 'dist');
      await run('expo export --platform web --output-dir dist', { cwd: app, env: EXPO_OFFLINE, quiet: true });
      rmSync(join(dist, 'web'), { recursive: true, force: true });
      cpSync(staging, join(dist, 'web'), { recursive: true });
      rmSync(staging, { recursive: true });
      copyCanvasKit();
      makePortable(join(dist, 'web'));
    },
  );

export async function buildAll() {
  await buildCommand();
  await buildWeb();
}
