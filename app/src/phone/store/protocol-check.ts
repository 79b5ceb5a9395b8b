import { PROTOCOL, PROTOCOL_HEADER, SERVER_OUTDATED } from '@tracking/domain/protocol';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/**
 * Adds the app's protocol number to each request, and a server with another number refuses it.
 * A server of the first release ignores the number and replies with none, so the phone refuses it.
 */
export function withProtocolCheck(transport: AxiosAdapter): AxiosAdapter {
  let hasServerSentNumber = false;

  async function send(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const headers = request.headers.concat({ [PROTOCOL_HEADER]: PROTOCOL });
    const reply = await transport({ ...request, headers });
    hasServerSentNumber = PROTOCOL_HEADER in reply.headers;
    // A Wi-Fi sign-in page has no number either, but it is not JSON.
    const isJson = String(reply.headers['content-type']).startsWith('application/json');
    if (isJson && !hasServerSentNumber) throw serverOutdatedError(reply);
    return reply;
  }

  return async (request) => {
    // Ask before writing, or an old server would store a scan without the fields it does not know.
    if (request.method !== 'get' && !hasServerSentNumber) {
      await send({ ...request, method: 'get', url: '/health', data: undefined });
    }
    return send(request);
  };
}

/** The refusal that the server would have given, had it known of protocol numbers. */
function serverOutdatedError(reply: AxiosResponse): AxiosError {
  const refusal = { ...reply, status: 409, data: SERVER_OUTDATED };
  const { message } = SERVER_OUTDATED;
  return new AxiosError(message, AxiosError.ERR_BAD_REQUEST, reply.config, null, refusal);
}
