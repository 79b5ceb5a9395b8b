import type { FastifyInstance } from 'fastify';
import type { Config } from './config.ts';
import { SetupError } from './setup-error.ts';

export async function listen(server: FastifyInstance, { host, port }: Config): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new SetupError(`Port ${port} is taken: stop what uses it, or set PORT in .env.`);
    }
    throw error;
  }
}
