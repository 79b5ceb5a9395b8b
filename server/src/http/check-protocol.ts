import { PROTOCOL, PROTOCOL_HEADER } from '@tracking/domain/protocol';
import { errors } from '../errors.ts';
import type { Api } from './api.ts';

/** Refuses a phone whose protocol number is not ours. A request with none is an ordinary call. */
export function checkProtocol(api: Api): void {
  api.addHook('onRequest', async (request, reply) => {
    reply.header(PROTOCOL_HEADER, PROTOCOL);
    const header = request.headers[PROTOCOL_HEADER];
    if (header === undefined) return;

    const theirs = Number(header);
    if (!Number.isInteger(theirs)) throw errors.unreadable();
    if (theirs < PROTOCOL) throw errors.appOutdated();
    if (theirs > PROTOCOL) throw errors.serverOutdated();
  });
}
