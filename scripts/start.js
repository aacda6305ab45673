import { buildAll } from './builds.js';
import { install, main } from './lib.js';

main(async () => {
  await install();
  await buildAll();
  // The command reads this process's arguments, so `npm start -- --port 5000` works.
  await import('../dist/puzzle-book.js');
});
