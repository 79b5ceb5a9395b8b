import type { Replies } from '@tracking/domain/schemas/replies';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

interface CallOptions extends Omit<AxiosRequestConfig<unknown>, 'method' | 'url'> {
  /** Fills in the route's `:id`. */
  id?: string | null;
}

type Call<Method extends keyof Replies> = <Route extends keyof Replies[Method] & string>(
  route: Route,
  options?: CallOptions,
) => Promise<Replies[Method][Route]>;

/** A call names its route, and the route gives the reply's type: `api.get('/assets/:id', { id })`. */
export interface Api {
  get: Call<'GET'>;
  post: Call<'POST'>;
  put: Call<'PUT'>;
  delete: Call<'DELETE'>;
  /** The untyped client, for files and for the code that is shared with the phone. */
  http: AxiosInstance;
}

export function createApi(http: AxiosInstance): Api {
  async function send<Reply>(
    method: keyof Replies,
    route: string,
    { id, ...request }: CallOptions = {},
  ): Promise<Reply> {
    const response = await http.request<Reply>({ ...request, method, url: pathOf(route, id) });
    return response.data;
  }

  return {
    get: (route, options) => send('GET', route, options),
    post: (route, options) => send('POST', route, options),
    put: (route, options) => send('PUT', route, options),
    delete: (route, options) => send('DELETE', route, options),
    http,
  };
}

export function pathOf(route: string, id?: string | null): string {
  return id ? route.replace(':id', encodeURIComponent(id)) : route;
}
