import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { errors } from '../errors.ts';
import { PROJECT_ROOT } from '../startup/config.ts';

const OFFICE_BUILD = path.join(PROJECT_ROOT, 'app/dist');
const NOT_BUILT = 'Serving the API alone. For the back office, run `npm run build` and restart.';

/** Serves the built back office. Its pages are all one HTML file, routed in the browser. */
export async function officePages(server: FastifyInstance): Promise<void> {
  if (!existsSync(path.join(OFFICE_BUILD, 'index.html'))) {
    server.log.warn(NOT_BUILT);
    server.setNotFoundHandler((_request, reply) => reply.status(503).send(NOT_BUILT));
    return;
  }

  // All files but index.html have their content's hash in their name, so they never go stale.
  await server.register(fastifyStatic, {
    root: OFFICE_BUILD,
    wildcard: false,
    globIgnore: ['index.html'],
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  server.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !request.url.startsWith('/_expo/');
    if (!isPage) throw errors.notFound('page');
    return reply.sendFile('index.html', { immutable: false, maxAge: 0 });
  });
}
