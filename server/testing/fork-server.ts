import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts one server for a whole run of phone or browser tests. Gives the function that ends it. */
export async function forkServer(): Promise<() => Promise<void>> {
  const child = fork(new URL('server-process.ts', import.meta.url), { execArgv: [] });
  process.env.TEST_SERVER_URL = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start.')));
  });

  return async () => {
    child.disconnect();
    await once(child, 'exit');
  };
}
