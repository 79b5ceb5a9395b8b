import swagger from '@fastify/swagger';
import { z } from 'zod';
import type { Api } from './api.ts';
import { describeRoute, markOptionalBodies } from './openapi-operations.ts';
import { addComponents, toJsonSchemas } from './openapi-schemas.ts';

/** Describes the routes that are added after it. The document is made when first asked for. */
export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Equipment Asset Tracking',
        version: '1',
        description:
          'Money is whole cents. A field that the caller may not see is absent, and one whose value is unknown is null.',
      },
      servers: [{ url: api.prefix }],
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer', description: 'From `POST /auth/login`.' },
        },
      },
    },
    transform: (operation) =>
      toJsonSchemas({ ...operation, schema: describeRoute(operation.route) }),
    transformObject: (document) => markOptionalBodies(addComponents(document)),
  });

  api.get('/openapi.json', {
    config: { access: 'public' },
    schema: { summary: 'Read this document', response: { 200: z.unknown() } },
    handler: () => api.swagger(),
  });
}
