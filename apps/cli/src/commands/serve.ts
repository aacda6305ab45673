import { once } from 'node:events';
import { createServer } from 'node:http';
import { UserError } from '@puzzle-book/engine/core/errors';
import { Command } from 'commander';
import { assetPath } from '../assets';
import { numberFrom } from '../flags';

/** A browser keeps its storage by address, so another port shows another library. */
const PORT = 4747;

export const serveCommand: Command = new Command('serve')
  .description('serve the app to this computer’s browser')
  .option('--port <n>', 'each port has its own saved projects', numberFrom(1, 65535), PORT)
  .allowExcessArguments()
  .action(async ({ port }: { port: number }) => {
    // As the default command, this is where a mistyped command lands.
    const [stray] = serveCommand.args;
    if (stray) throw new UserError(`There is no command “${stray}”. See puzzle-book --help.`);
    const { default: sirv } = await import('sirv');
    // `dev` looks files up on each request, so that a rebuild shows on reload.
    const server = createServer(sirv(assetPath('web'), { dev: true, etag: true }));
    const address = `http://localhost:${port}`;
    await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new UserError(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. If the app is already running, open ${address}. Otherwise choose another with --port.`
          : `Port ${port} cannot be used (${error.code}). Choose another with --port.`,
      );
    });
    console.error(`Puzzle Book Creator is at ${address}. Press Ctrl+C to stop.`);
    if (process.stdout.isTTY) await (await import('open')).default(address);
  });
