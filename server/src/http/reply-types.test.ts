import { repliesSchema } from '@tracking/domain/schemas/replies';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { server } from '../../testing/server-of-this-file.ts';
import { createServer } from '../create-server.ts';

const responseSchema = z.object({ 200: z.instanceof(z.ZodType) }).optional();

function jsonSchemaOf(schema: z.ZodType) {
  return z.toJSONSchema(schema, { unrepresentable: 'any' });
}

/** The JSON Schema of each route's reply, under a name such as `GET /assets/:id`. */
async function repliesOfRoutes() {
  const fastify = createServer({ ...server, mailer: null, logLevel: 'error' });
  onTestFinished(() => fastify.close());

  const replies = new Map<string, object>();
  fastify.addHook('onRoute', ({ method, routePath, schema }) => {
    const reply = responseSchema.parse(schema?.response)?.[200] ?? z.unknown();
    replies.set(`${String(method)} ${routePath}`, jsonSchemaOf(reply));
  });
  await fastify.ready();
  return replies;
}

test("each reply in the domain's table is the one that the server's route declares", async () => {
  const declared = await repliesOfRoutes();

  for (const [method, routes] of Object.entries(repliesSchema.shape)) {
    for (const [path, reply] of Object.entries<z.ZodType>(routes.shape)) {
      const route = `${method} ${path}`;
      expect.soft(jsonSchemaOf(reply), route).toEqual(declared.get(route));
    }
  }
});
