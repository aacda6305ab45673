// npm runs this before it packs the project or installs it from git, and also after a plain install in a
// checkout, which should not build.
import { relative } from 'node:path';
import { buildAll } from './builds.js';
import { install, main, root } from './lib.js';

const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && !relative(root, startedIn).startsWith('..');

if (!isOwnInstall) {
  // A global install would otherwise pass its settings on to the one that the build needs.
  for (const name of Object.keys(process.env))
    if (/^npm_config_(global|prefix|location|local_prefix|install_links|dry_run)$/i.test(name))
      delete process.env[name];
  main(async () => {
    await install();
    await buildAll();
  });
}
