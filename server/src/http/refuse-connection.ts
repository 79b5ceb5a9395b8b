import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyInstance } from 'fastify';
import { errors, type ApiError } from '../errors.ts';

/** Answers a request that Node rejects before routing, in the API's error format. */
export function refuseConnection(
  this: FastifyInstance,
  error: ConnectionError,
  socket: Socket,
): void {
  if (socket.writable && error.code !== 'ECONNRESET') {
    const refusal = refusalFor(error);
    const { status, body } = refusal;
    this.log.warn({ status, code: body.code, address: socket.remoteAddress }, 'Connection closed');
    socket.write(asHttp(refusal));
  }
  socket.destroy();
}

function refusalFor({ code }: ConnectionError): ApiError {
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') return errors.timedOut();
  if (code === 'HPE_HEADER_OVERFLOW') return errors.headersTooLarge();
  return errors.unreadable();
}

function asHttp({ status, body }: ApiError): string {
  const json = JSON.stringify(body);
  return [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
    '',
    json,
  ].join('\r\n');
}
