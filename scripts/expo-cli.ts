import { createRequire } from 'node:module';

const requireFromApp = createRequire(new URL('../app/package.json', import.meta.url));

/** Run it with Node, since on Windows `npx` cannot be started without a shell. */
export const EXPO_CLI: string = requireFromApp.resolve('expo/bin/cli');
