import { spawnSync } from 'node:child_process';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { EXPO_CLI } from './expo-cli.ts';
import { joinStylesheets } from './join-stylesheets.ts';

const APP = path.join(import.meta.dirname, '../app');

const { status } = spawnSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
  cwd: APP,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // The built pages always call the server that serves them.
    EXPO_PUBLIC_OFFICE_API_URL: '',
  },
});
if (status !== 0) process.exit(status ?? 1);

joinStylesheets(path.join(APP, 'dist'));

// The server sends these as they are, so it compresses nothing for each request.
for (const name of globSync('dist/**/*.{js,css}', { cwd: APP })) {
  const file = path.join(APP, name);
  const content = readFileSync(file);
  writeFileSync(`${file}.br`, brotliCompressSync(content));
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
}
