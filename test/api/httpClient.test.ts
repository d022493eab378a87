import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

import { classifyRequestError } from '../../src/api/failure';
import { createHttpClient, enforceTimeout } from '../../src/api/httpClient';

/** Answers nothing, and rejects when it is aborted, as XMLHttpRequest does. */
const hangingAdapter: AxiosAdapter = ({ signal }) =>
  new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });

function createClient(adapter: AxiosAdapter) {
  return createHttpClient('https://api.kerbcheck.test', enforceTimeout(adapter));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('enforceTimeout', () => {
  it('fails a request as a timeout after 8 seconds', async () => {
    const error = createClient(hangingAdapter)
      .get('/recent')
      .catch((reason: unknown) => reason);

    await jest.advanceTimersByTimeAsync(8000);

    expect(classifyRequestError(await error, true)).toEqual({ kind: 'timeout' });
  });

  it('lets a request with a longer timeout continue', async () => {
    const onFailure = jest.fn();
    createClient(hangingAdapter).post('/imports', '', { timeout: 60_000 }).catch(onFailure);

    await jest.advanceTimersByTimeAsync(59_000);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('aborts a request that its caller cancels', async () => {
    const controller = new AbortController();
    const request = createClient(hangingAdapter).get('/recent', { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: AxiosError.ERR_CANCELED });
  });

  it('passes on a network error', async () => {
    const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    await expect(createClient(() => Promise.reject(error)).get('/recent')).rejects.toBe(error);
  });
});
