import { app, install, main, run } from './lib.js';

main(async () => {
  await install();
  await run('expo start --go', { cwd: app, env: { EXPO_NO_TELEMETRY: '1' } });
});
