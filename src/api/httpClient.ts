import { create, type AxiosAdapter, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 8000;

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
  return create({
    baseURL,
    adapter,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    // Without these, a timeout looks like an abort and a Wi-Fi login page looks like a response.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
}
