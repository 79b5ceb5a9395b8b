import { afterAll, afterEach, vi } from 'vitest';
import { server, startServerOfThisFile } from './server-of-this-file.ts';

await startServerOfThisFile();

afterEach(() => {
  server.clock.daysAhead = 0;
  vi.unstubAllEnvs();
});
afterAll(() => server.stop());
