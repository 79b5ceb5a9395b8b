import type { ErrorBody } from '@tracking/domain/schemas/error';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Reply<Body = ErrorBody> {
  status: number;
  body: Body;
}

interface CallOptions {
  body?: unknown;
  token?: string;
  extraHeaders?: Record<string, string>;
}

export function serverUrl(): string {
  const url: unknown = process.env.TEST_SERVER_URL;
  if (typeof url !== 'string') throw new Error('No test server has been started.');
  return url;
}

/**
 * Gives the reply whatever its status, so the body's type defaults to a refusal.
 * `FormData` is sent as multipart, and bytes as they are.
 * A text file comes back as a string, and any other as a `Buffer`.
 */
export async function callApi<Body = ErrorBody>(
  method: Method,
  path: string,
  { body, token, extraHeaders }: CallOptions = {},
): Promise<Reply<Body>> {
  const headers: Record<string, string> = {};
  const isRaw = body instanceof FormData || body instanceof Uint8Array;
  if (body !== undefined && !isRaw) headers['Content-Type'] = 'application/json';
  if (token !== undefined) headers.Authorization = `Bearer ${token}`;

  const url = `${serverUrl()}/api${path}`;
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...extraHeaders },
    body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
  });
  return { status: response.status, body: (await readBody(response)) as Body };
}

async function readBody(response: Response): Promise<unknown> {
  if (response.status === 204) return null;
  const type = response.headers.get('Content-Type') ?? '';
  if (type.startsWith('application/json')) return response.json();

  // Unlike `response.text()`, this keeps a byte-order mark.
  const file = Buffer.from(await response.arrayBuffer());
  return type.startsWith('text/') ? file.toString() : file;
}
