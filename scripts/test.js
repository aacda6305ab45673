import { buildCommand, buildWeb } from './builds.js';
import { app, EXPO_OFFLINE, install, main, run } from './lib.js';
import { installSystemTools } from './systemTools.js';

const quick = process.argv.includes('--quick');

async function check(name, command, options) {
  const start = Date.now();
  const output = await run(command, { quiet: true, ...options });
  const counts =
    output
      .match(/^.*\d+ passed.*$/gm)
      ?.at(-1)
      .trim() ?? '';
  console.log(`ok  ${name} (${Math.round((Date.now() - start) / 1000)} s)  ${counts}`);
}

main(async () => {
  await install();
  await installSystemTools({ browser: !quick });
  await Promise.all([
    check('format', 'prettier --check --log-level warn .'),
    check('lint', 'eslint --max-warnings 0 .'),
    check('types', 'tsc -p packages/engine && tsc -p apps/cli && tsc -p apps/app'),
  ]);
  if (quick) return check('engine', 'vitest run --project engine');
  await buildCommand();
  await check('engine, command and Hermes', 'vitest run');
  await check('screens on iOS and Android', 'jest', { cwd: app });
  // Without bytecode, whose compiler has no build for Arm Linux.
  await check('phone bundles', 'expo export -p android -p ios --no-bytecode --output-dir .expo/bundles', {
    cwd: app,
    env: EXPO_OFFLINE,
  });
  await buildWeb();
  await check('browser', 'playwright test');
});
