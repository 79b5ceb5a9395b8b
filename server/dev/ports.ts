import { once } from 'node:events';
import net from 'node:net';
import { SetupError } from '../src/startup/setup-error.ts';
import type { Address } from './settings.ts';

export async function requireFreePorts(addresses: Address[]): Promise<void> {
  for (const { port, setting } of addresses) {
    if (await isListening(port)) {
      throw new SetupError(`Port ${port} is taken: stop what uses it, or set ${setting} in .env.`);
    }
  }
}

/** Connects as a browser would. Binding 127.0.0.1 can succeed while another program holds ::1. */
export async function isListening(port: number): Promise<boolean> {
  const socket = net.connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
