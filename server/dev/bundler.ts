import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { PROJECT_ROOT } from '../src/startup/config.ts';
import { SetupError } from '../src/startup/setup-error.ts';

const EXPO_CLI = createRequire(path.join(PROJECT_ROOT, 'app/package.json')).resolve('expo/bin/cli');

const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Downloads no debugger, and announces nothing on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Leaves tsconfig.json alone.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** What Expo prints when all is well. Its errors come on both streams, so neither is dropped. */
const ROUTINE_LINES = [
  /^\s*$/,
  /^(Starting|Skipping|Waiting on|Logs for your project|Networking has been disabled)/,
  /^\S+ Bundled \d+ms/,
  /[▓░]/,
  /Download the React DevTools|Running application "main"/,
  /^(Development-level warnings|Performance optimizations)/,
  /The 'NO_COLOR' env is ignored|Use `node --trace-warnings/,
];

interface BundlerOptions {
  name: string;
  folder: string;
  port: number;
  servesLan: boolean;
  environment: Record<string, string>;
}

export interface Bundler {
  /** Resolves once the bundler answers, and rejects if it ends before that. */
  ready: Promise<void>;
  /** Rejects when the bundler ends. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

/** Runs `expo start` in a folder of the project. */
export function startBundler(options: BundlerOptions): Bundler {
  const { name, folder, port, servesLan, environment } = options;
  const args = ['start', '--port', String(port), servesLan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.join(PROJECT_ROOT, folder),
    env: { ...process.env, ...EXPO_SETTINGS, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // Also when this process crashes.
  process.once('exit', () => expo.kill());

  for (const input of [expo.stdout, expo.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (!isRoutine(line)) console.error(`[${name}] ${line}`);
    });
  }

  const exit = once(expo, 'exit');
  const failure = exit.then(() => {
    throw new SetupError(
      `The bundler of the ${name} stopped: fix any error above, then run \`npm run dev\` again.`,
    );
  });

  async function untilItAnswers(): Promise<void> {
    while (!(await answers(port))) await Promise.race([setTimeout(200), failure]);
  }

  return {
    ready: untilItAnswers(),
    failure,
    async stop() {
      expo.kill();
      await exit;
    },
  };
}

function isRoutine(line: string): boolean {
  const text = stripVTControlCharacters(line);
  return ROUTINE_LINES.some((routine) => routine.test(text));
}

async function answers(port: number): Promise<boolean> {
  try {
    const response = await fetch(`http://127.0.0.1:${port}/status`);
    return (await response.text()) === 'packager-status:running';
  } catch {
    return false;
  }
}
