import { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Api } from './api.ts';

const REVOKE_URL_AFTER_MS = 60_000;

/** A plain link could not carry the token, so the file is fetched and then handed to the browser. */
export async function downloadFile(
  api: Api,
  fileName: string,
  request: AxiosRequestConfig,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchFile(api, request));
  link.download = fileName;
  link.click();
  window.setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_URL_AFTER_MS);
}

export async function fetchFile(api: Api, request: AxiosRequestConfig): Promise<Blob> {
  try {
    const reply = await api.http.request<Blob>({ ...request, responseType: 'blob', timeout: 0 });
    return reply.data;
  } catch (error) {
    // An error's JSON arrives as a blob too.
    const response = isAxiosError<unknown>(error) ? error.response : undefined;
    if (response?.data instanceof Blob && response.data.type.includes('json')) {
      response.data = JSON.parse(await response.data.text());
    }
    throw error;
  }
}
