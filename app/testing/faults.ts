import { PROTOCOL, PROTOCOL_HEADER } from '@tracking/domain/protocol';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type Request = InternalAxiosRequestConfig;

/** Something between the phone and the server. `deliver` passes the request on to the server. */
export type Fault = (
  request: Request,
  deliver: (request: Request) => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const unavailable: Fault = (request) => failWith(503, request);

/** Each request whose body holds the text gets this status, and the others get through. */
export function failingOn(text: string, status: number): Fault {
  return (request, deliver) =>
    String(request.data).includes(text) ? failWith(status, request) : deliver(request);
}

export const lostReply: Fault = async (request, deliver) => {
  await deliver(request);
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, request);
};

/** The server's own error, without the server. */
export function refusing(status: number, code: string, headers = {}): Fault {
  return (request) => {
    const reply = { ...replyTo(request, status, { code, message: `Refused: ${code}` }), headers };
    return Promise.reject(
      new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, request, null, reply),
    );
  };
}

export const wifiSignInPage = answering('<html>Accept our terms to go online</html>');

/** A 200 that does not come from the server. */
export function answering(body: unknown): Fault {
  return (request) => Promise.resolve(replyTo(request, 200, body));
}

export const newerServer = sendingProtocol(PROTOCOL - 1);
export const olderServer = sendingProtocol(PROTOCOL + 1);

/** The test server's number is fixed, so the phone's is changed on the way. */
function sendingProtocol(protocol: number): Fault {
  return (request, deliver) =>
    deliver({ ...request, headers: request.headers.concat({ [PROTOCOL_HEADER]: protocol }) });
}

/** It answers every request, with no protocol number. */
export const firstReleaseServer: Fault = async (request, deliver) => {
  const reply = await deliver(request);
  return { ...reply, headers: { 'content-type': 'application/json; charset=utf-8' } };
};

/** Lets this many sync pages of one record each through, and then fails. */
export function cutAfterRecords(count: number): Fault {
  let left = count;
  return (request, deliver) => {
    left -= 1;
    if (left < 0) return unavailable(request, deliver);
    return deliver({ ...request, params: { ...(request.params as object), limit: 1 } });
  };
}

/** The server answers, but its reply reaches the phone only on `release`. */
export function heldReply(): { fault: Fault; answered: Promise<void>; release: () => void } {
  const answered = Promise.withResolvers<void>();
  const released = Promise.withResolvers<void>();
  const fault: Fault = (request, deliver) =>
    deliver(request).finally(() => {
      answered.resolve();
      return released.promise;
    });
  return { fault, answered: answered.promise, release: released.resolve };
}

function failWith(status: number, request: Request): Promise<never> {
  const reply = replyTo(request, status, 'Failed');
  return Promise.reject(
    new AxiosError('Failed', AxiosError.ERR_BAD_RESPONSE, request, null, reply),
  );
}

function replyTo(config: Request, status: number, data: unknown): AxiosResponse {
  return { config, status, data, statusText: '', headers: {} };
}
