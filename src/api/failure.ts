import type { SerializedError } from '@reduxjs/toolkit';
import { AxiosError, isAxiosError } from 'axios';

import type { Problem } from './types';

/** The failures that the same request may not meet again. */
export type RetryableFailureKind = 'offline' | 'timeout' | 'server';

export type ApiFailure =
  | { kind: RetryableFailureKind }
  | { kind: 'not_found' }
  | { kind: 'pro_required' }
  /** The install ID is unknown, because phone storage could not be read. */
  | { kind: 'storage' }
  /** The server refused the input. For an import, `detail` is written for the user. */
  | { kind: 'invalid'; detail: string | null };

export function classifyRequestError(error: unknown, isOnline: boolean): ApiFailure {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return { kind: 'server' };
  if (error.response === undefined) {
    if (!isOnline) return { kind: 'offline' };
    return { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'server' };
  }
  const { status, data: problem } = error.response;
  // A proxy's own 404 page must not mark a carrier as removed, so only the API's problems count.
  if (problem?.status !== status) return { kind: 'server' };
  if (status === 401 || status === 403) return { kind: 'pro_required' };
  if (status === 404) return { kind: 'not_found' };
  if (status === 429 || status >= 500) return { kind: 'server' };
  return { kind: 'invalid', detail: problem.detail ?? null };
}

/** Narrows the `error` of an RTK Query result. */
export function getFailure(error: ApiFailure | SerializedError | undefined): ApiFailure | null {
  if (error === undefined) return null;
  return 'kind' in error ? error : { kind: 'server' };
}

/** For a screen that has no state of its own for the other kinds of failure. */
export function getRetryableKind({ kind }: ApiFailure): RetryableFailureKind {
  return kind === 'offline' || kind === 'timeout' ? kind : 'server';
}
