import { afterAll, afterEach } from 'vitest';
import { server, startServerOfThisFile } from './server-of-this-file.ts';

await startServerOfThisFile();

afterEach(() => {
  server.clock.daysAhead = 0;
});
afterAll(() => server.stop());
