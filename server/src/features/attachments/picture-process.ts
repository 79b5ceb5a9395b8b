import { fork, type ChildProcess } from 'node:child_process';
import type { Drawing, DrawingJob } from './draw-picture.ts';

const IDLE_MS = 2000;

let running: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

/**
 * One job at a time. Not a worker thread: the hundreds of megabytes that sharp frees go back to the
 * system only when its process ends, and a file that crashes it must not end the server.
 */
export async function drawInOwnProcess(job: DrawingJob): Promise<Drawing> {
  clearTimeout(idleTimer);
  const child = running?.connected ? running : startProcess();
  running = child;

  const { promise, resolve, reject } = Promise.withResolvers<Drawing>();
  const fail = (): void => reject(new Error('The process that draws pictures has ended.'));
  child.on('message', resolve).on('error', reject).on('exit', fail).send(job);
  try {
    return await promise;
  } finally {
    child.off('message', resolve).off('error', reject).off('exit', fail);
    idleTimer = setTimeout(stopProcess, IDLE_MS);
  }
}

function stopProcess(): void {
  running?.kill();
  running = undefined;
}

function startProcess(): ChildProcess {
  return fork(new URL('./draw-picture.ts', import.meta.url), {
    serialization: 'advanced',
    execArgv: [],
    // Without these, glibc keeps freed memory for each thread, and the process keeps growing.
    env: { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' },
  });
}
