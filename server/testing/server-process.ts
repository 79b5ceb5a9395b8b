import { runCommand } from '../src/startup/setup-error.ts';
import { startServer } from './start-server.ts';

await runCommand(async () => {
  const server = await startServer();
  // On Ctrl-C the parent ends first, and its disconnect lets the scratch database be dropped.
  process.on('SIGINT', () => {});
  process.once('disconnect', () => void server.stop());
  process.send?.(server.url);
});
