import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { explainConstraint } from '../db/constraints.ts';
import { ApiError, errors } from '../errors.ts';

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(error);
  if (refusal === undefined) request.log.error(error);

  const { status, headers, body } = refusal ?? errors.internal();
  reply.status(status).headers(headers).send(body);
}

function refusalOf(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  // Fastify's own: broken JSON, a body that is too large, an unknown content type.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  return explainConstraint(error);
}
