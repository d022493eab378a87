import { AxiosError, create, getAdapter, type AxiosAdapter, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 8000;

/**
 * Applies `config.timeout` to the whole request. React Native's own timeout counts only idle time
 * on iOS, and is reported as a network error on Android.
 */
export function enforceTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const { timeout = TIMEOUT_MS } = config;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeout);
    config.signal?.addEventListener?.('abort', abort);
    try {
      return await adapter({ ...config, timeout: 0, signal: controller.signal });
    } catch (error) {
      if (!controller.signal.aborted || config.signal?.aborted) throw error;
      throw new AxiosError(`Request exceeded timeout ${timeout} ms`, AxiosError.ETIMEDOUT, config);
    } finally {
      clearTimeout(timer);
    }
  };
}

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
  return create({
    baseURL,
    adapter: adapter ?? enforceTimeout(getAdapter('xhr')),
    timeout: TIMEOUT_MS,
    responseType: 'json',
    // Without this, a Wi-Fi login page looks like a response.
    transitional: { silentJSONParsing: false },
  });
}
