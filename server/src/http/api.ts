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
  // A reply's schema gives its type, and strips nothing: a query must select only what may be sent.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}

/** Many clients call every request JSON, even a sign-out, which has no body. */
export function allowEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );
}
