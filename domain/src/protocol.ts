import type { ErrorBody } from './schemas/error.ts';

/**
 * A phone and a server work together only if they have the same number. Raise it when what the
 * phone sends or downloads changes shape. The first release sent no number.
 */
export const PROTOCOL = 4;

/** Holds the sender's number, on a phone's requests and on every reply of the API. */
export const PROTOCOL_HEADER = 'tracking-protocol';

export const APP_OUTDATED: ErrorBody = {
  code: 'app_outdated',
  message: 'This app is older than the server. Update the app.',
};

export const SERVER_OUTDATED: ErrorBody = {
  code: 'server_outdated',
  message: 'The server is older than this app. Ask your administrator to update the server.',
};
