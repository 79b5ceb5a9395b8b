import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** With no timeout, since a slow machine must not look like a slow server. */
export function deliver(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  return axios.getAdapter('fetch')({ ...request, timeout: 0 });
}
