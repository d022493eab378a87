import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { classifyRequestError, type ApiFailure } from './failure';

/** What the store supplies to every request, as the thunk middleware's extra argument. */
export interface ApiContext {
  httpClient: AxiosInstance;
  getInstallId: () => string | null;
  getIsOnline: () => Promise<boolean>;
  /** Sends this install's purchase to the server. Resolves to null on success. */
  syncDevice: (mode: 'required' | 'forced') => Promise<ApiFailure | null>;
}

interface ApiRequest extends AxiosRequestConfig {
  /** A public route never receives the install ID, so a search cannot be tied to an install. */
  access?: 'device' | 'pro';
}

type ApiResult = { data: unknown; error?: undefined } | { error: ApiFailure };

async function sendRequest(request: ApiRequest, context: ApiContext): Promise<ApiResult> {
  const { access, ...config } = request;
  if (access !== undefined) {
    const installId = context.getInstallId();
    if (installId === null) return { error: { kind: 'storage' } };
    config.headers = { ...config.headers, 'X-Install-Id': installId };
  }
  try {
    const { data } = await context.httpClient.request<unknown>(config);
    return { data: data ?? null };
  } catch (error) {
    return { error: classifyRequestError(error, await context.getIsOnline()) };
  }
}

/** Reports `pro_required` only if the server refuses after it has received the latest purchase. */
async function sendProRequest(request: ApiRequest, context: ApiContext): Promise<ApiResult> {
  const syncFailure = await context.syncDevice('required');
  if (syncFailure) return { error: syncFailure };
  const result = await sendRequest(request, context);
  if (result.error?.kind !== 'pro_required') return result;
  const resyncFailure = await context.syncDevice('forced');
  return resyncFailure ? { error: resyncFailure } : sendRequest(request, context);
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (
  request,
  { extra, signal },
) => {
  const send = request.access === 'pro' ? sendProRequest : sendRequest;
  return send({ ...request, signal }, extra as ApiContext);
};
