import type { ErrorBody } from '@tracking/domain/schemas/error';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Reply<Body = ErrorBody> {
  status: number;
  body: Body;
}

export function serverUrl(): string {
  const url: unknown = process.env.TEST_SERVER_URL;
  if (typeof url !== 'string') throw new Error('No test server has been started.');
  return url;
}

/** Gives the reply whatever its status, so the body's type defaults to a refusal. */
export async function callApi<Body = ErrorBody>(
  method: Method,
  path: string,
  { body, token }: { body?: unknown; token?: string } = {},
): Promise<Reply<Body>> {
  const headers: Record<string, string> = {};
  if (body !== undefined) headers['Content-Type'] = 'application/json';
  if (token !== undefined) headers.Authorization = `Bearer ${token}`;

  const url = `${serverUrl()}/api${path}`;
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const json: unknown = response.status === 204 ? null : await response.json();
  return { status: response.status, body: json as Body };
}
