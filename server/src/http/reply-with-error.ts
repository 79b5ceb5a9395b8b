import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { explainConstraint } from '../db/constraints.ts';
import { ApiError, errors } from '../errors.ts';
import { noteProblem } from '../logs/log-requests.ts';

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(error, request);
  const { status, headers, body } = refusal ?? errors.internal();
  noteProblem(reply, { code: body.code, err: status >= 500 ? error : undefined });
  reply.status(status).headers(headers).send(body);
}

function refusalOf(error: FastifyError, request: FastifyRequest): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return errors.bodyTooLarge(request.routeOptions.bodyLimit);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return errors.wrongContentType();
  // Fastify's others, such as broken JSON.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  return explainConstraint(error);
}
