import type { FastifyInstance } from 'fastify';
import type { Config } from './config.ts';
import { SetupError } from './setup-error.ts';

export async function listen(server: FastifyInstance, { host, port }: Config): Promise<void> {
  // First, so that a failure to reach the database is not blamed on HOST.
  await server.ready();

  const notOurs = `Set HOST to an address of this machine, which ${host} is not.`;
  const adviceByCode: Record<string, string> = {
    EADDRINUSE: `Port ${port} is taken: stop what uses it, or set PORT in .env.`,
    EACCES: `Set PORT to 1024 or more, as this user may not listen on port ${port}.`,
    EADDRNOTAVAIL: notOurs,
    ENOTFOUND: notOurs,
    EAI_AGAIN: notOurs,
  };
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const advice = adviceByCode[error.code ?? ''];
    throw advice === undefined ? error : new SetupError(advice);
  });
}
