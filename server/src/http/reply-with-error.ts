import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { explainConstraint } from '../db/constraints.ts';
import { isDatabaseOutage } from '../db/outage.ts';
import { ApiError, errors } from '../errors.ts';
import { noteProblem } from '../logs/log-requests.ts';

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(error, request);
  const { status, headers, body } = refusal ?? failureOf(error);
  noteProblem(reply, { code: body.code, err: status >= 500 ? error : undefined });
  // Fastify would hang up, and a client that is still sending would get a broken pipe instead.
  if (status === 413) reply.removeHeader('connection');
  reply.status(status).headers(headers).send(body);
}

function failureOf(error: FastifyError): ApiError {
  // Only the health check has a time limit, and it waits for nothing but the database.
  const isAway = isDatabaseOutage(error) || error.code === 'FST_ERR_HANDLER_TIMEOUT';
  return isAway ? errors.databaseAway() : errors.internal();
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
