import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { failureOf } from './api-failure.ts';

const TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  /** The server's address, without `/api`. Empty for the page's own origin. */
  serverUrl: string;
  token?: string;
  /** Called when the server no longer accepts the token. */
  onSignedOut?: () => void;
  /** What carries the requests. By default, the platform's own. */
  transport?: AxiosAdapter;
}

/** A client holds one token for life, so a call can never go out as whoever signs in next. */
export function createApiClient({
  serverUrl,
  token,
  onSignedOut,
  transport,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: TIMEOUT_MS,
    adapter: transport,
    // The API uses no cookies, and a request would wait while axios looked for one.
    withXSRFToken: false,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(requireJson, (error: unknown) => {
    if (failureOf(error).code === 'signed_out') onSignedOut?.();
    throw error;
  });
  return client;
}

/** A Wi-Fi sign-in page answers 200 too, but with HTML. */
function requireJson(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (response.status === 204 || typeof response.data === 'object') return response;
  throw new AxiosError('The reply is not from the API.', AxiosError.ERR_BAD_RESPONSE);
}
