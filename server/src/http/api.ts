import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { errors, fieldErrorsOf } from '../errors.ts';

/** A Fastify instance whose routes take their types from their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function validateWithSchemas(api: Api): void {
  api.setValidatorCompiler<ZodType>(({ schema, httpPart = 'body' }) => {
    return (input) => {
      const { data, error } = schema.safeParse(input);
      return error ? { error: errors.invalid(fieldErrorsOf(error, httpPart)) } : { value: data };
    };
  });
  // The compiler holds each reply to its schema, so no time is spent checking it again.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
