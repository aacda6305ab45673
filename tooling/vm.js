// Calls one exported function of a module in a fresh Node or Hermes process, and returns its result.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import babel from '@babel/core';
import { build, transform } from 'esbuild';
import { root } from '../scripts/lib.js';
import { NODE_BUNDLE } from '../scripts/nodeBundle.js';

const cache = join(root, '.cache/vm');
const RESULT = 'result:';
const HERMES_BUILDS = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

// Metro follows this package's "react-native" file map; esbuild knows only "browser".
const nativeFiles = {
  name: 'native-files',
  setup: (bundler) =>
    bundler.onLoad({ filter: /@exodus.bytes.*\.browser\.js$/ }, ({ path }) => ({
      contents: `export * from './${basename(path).replace('.browser.', '.native.')}';`,
    })),
};

const VMS = {
  node: {
    program: process.execPath,
    flags: [],
    prelude: '',
    bundle: NODE_BUNDLE,
    lower: async (code) => code,
  },
  hermes: {
    program: join(root, 'node_modules/hermes-engine-cli', HERMES_BUILDS[process.platform]),
    flags: ['-w', '-O'],
    prelude: `import ${JSON.stringify(join(root, 'tooling/hermes/globals.js'))};`,
    bundle: {
      platform: 'browser',
      format: 'iife',
      target: 'es2022',
      plugins: [nativeFiles],
      define: { 'import.meta.url': '""' },
    },
    // Without React Native's own Babel preset, this Hermes scopes `let` wrongly, in silence.
    async lower(code) {
      const lowered = await babel.transformAsync(code, {
        filename: 'bundle.js',
        configFile: false,
        babelrc: false,
        compact: true,
        presets: [
          [
            '@react-native/babel-preset',
            {
              unstable_transformProfile: 'default',
              enableBabelRuntime: false,
              disableImportExportTransform: true,
            },
          ],
        ],
        plugins: ['@babel/plugin-transform-class-static-block'],
      });
      return (await transform(lowered.code, { target: 'es2019', supported: { bigint: true } })).code;
    },
  },
};

async function compile(vm, file, name) {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: root,
      contents: `${VMS[vm].prelude}
        import { ${name} as entry } from ${JSON.stringify(file)};
        Promise.resolve().then(() => entry(...globalThis.entryArguments)).then(
          (value) => console.log('${RESULT}' + JSON.stringify(value)),
          (error) => console.log(error.stack),
        );`,
    },
    bundle: true,
    write: false,
    loader: { '.ttf': 'binary' },
    logLevel: 'error',
    ...VMS[vm].bundle,
  });
  const code = outputFiles[0].text;
  const compiled = join(cache, `${vm}-${createHash('sha1').update(code).digest('hex')}.js`);
  if (!existsSync(compiled)) {
    mkdirSync(cache, { recursive: true });
    writeFileSync(`${compiled}.${process.pid}`, await VMS[vm].lower(code));
    renameSync(`${compiled}.${process.pid}`, compiled);
  }
  return compiled;
}

let runs = 0;

/** `vm` is 'node' or 'hermes'. The arguments and the result travel as JSON. */
export async function runOn(vm, moduleUrl, name, ...args) {
  const code = await readFile(await compile(vm, fileURLToPath(moduleUrl), name), 'utf8');
  const script = join(cache, `run-${process.pid}-${runs++}.mjs`);
  writeFileSync(script, `globalThis.entryArguments = ${JSON.stringify(args)};\n${code}`);
  try {
    const { program, flags } = VMS[vm];
    const { stdout } = await promisify(execFile)(program, [...flags, script], { maxBuffer: 1 << 28 });
    const line = stdout.split('\n').find((text) => text.startsWith(RESULT));
    if (!line) throw new Error(`${name} failed on ${vm}:\n${stdout}`);
    return JSON.parse(line.slice(RESULT.length));
  } finally {
    rmSync(script);
  }
}
