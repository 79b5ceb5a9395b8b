import { STATUS_CODES } from 'node:http';
import { GRANTS } from '@tracking/domain/member-words';
import { can, NO_GRANTS } from '@tracking/domain/permissions';
import { errorSchema } from '@tracking/domain/schemas/error';
import type { FastifySchema, RouteOptions } from 'fastify';
import type { OpenAPIV3_1 } from 'openapi-types';
import { z, type ZodType } from 'zod';
import { accessOf, type Access } from './access.ts';
import { noContent } from './openapi-schemas.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For the OpenAPI document: input that the route's `schema` leaves to the handler. */
    checkedByHandler?: { querystring?: ZodType; body?: ZodType };
  }
}

interface Reply {
  description?: string;
  content: Record<string, { schema: ZodType }>;
}

const JSON_TYPE = 'application/json';

/** The route's own schema, with what all routes share: access, the error shape and a group. */
export function describeRoute({ url, schema = {}, config = {} }: RouteOptions): FastifySchema {
  const access = accessOf(config);
  const [, , group = ''] = url.split('/');
  return {
    ...schema,
    ...config.checkedByHandler,
    tags: [group],
    description: `Who may call it: ${whoMayCall(access)}. ${schema.description ?? ''}`.trim(),
    security: access === 'public' ? [] : [{ token: [] }],
    response: { ...repliesOf(schema), default: jsonReply('A refusal or a failure', errorSchema) },
  };
}

function whoMayCall(access: Access): string {
  if (access === 'public') return 'anyone, with no token';
  if (access === 'member') return 'every member';

  const grants = GRANTS.filter(({ grant }) => can({ ...NO_GRANTS, [grant]: true }, access));
  if (grants.length === 0) return 'administrators';
  const names = grants.map(({ grant }) => `\`${grant}\``);
  return `administrators, and members with ${names.join(' or ')}`;
}

/** `response` has a route's JSON and `produces` its files. With neither, it answers 204. */
function repliesOf({ response, produces }: FastifySchema): Record<string, Reply | ZodType> {
  if (!response && !produces) return { 204: noContent };

  const replies: Record<string, Reply> = {};
  for (const [status, schema] of Object.entries((response ?? {}) as Record<string, ZodType>)) {
    replies[status] = jsonReply(STATUS_CODES[status], schema);
  }
  for (const fileType of produces ?? []) {
    replies[200] ??= { description: 'The file', content: {} };
    replies[200].content[fileType] = { schema: z.file() };
  }
  return replies;
}

function jsonReply(description: string | undefined, schema: ZodType): Reply {
  return { description, content: { [JSON_TYPE]: { schema } } };
}

/** @fastify/swagger calls every body required, but one that may be null may also be left out. */
export function markOptionalBodies(document: OpenAPIV3_1.Document): OpenAPIV3_1.Document {
  const paths = Object.values(document.paths ?? {});
  for (const operation of paths.flatMap((path) => [path?.post, path?.put, path?.delete])) {
    const body = operation?.requestBody as OpenAPIV3_1.RequestBodyObject | undefined;
    const schema = body?.content[JSON_TYPE]?.schema as z.core.JSONSchema.BaseSchema | undefined;
    if (body && schema?.anyOf?.some(({ type }) => type === 'null')) body.required = false;
  }
  return document;
}
