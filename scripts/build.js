import { buildAll } from './builds.js';
import { install, main } from './lib.js';

main(async () => {
  await install();
  await buildAll();
});
