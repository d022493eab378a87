import type { Clock } from '../clock.ts';

/** Companies House allows 600 requests in each window. */
const WINDOW_MS = 5 * 60_000;

interface RateLimitWindow {
  recordResponse(response: Response): void;
  /** Returns the time until the reset if at most `reservedCount` requests remain, otherwise 0. */
  getPauseMs(reservedCount: number): number;
}

function readNumericHeader(response: Response, name: string): number | null {
  const value = Number.parseInt(response.headers.get(name) ?? '', 10);
  return Number.isNaN(value) ? null : value;
}

/** Tracks the API key's allowance, which all processes share, from the response headers. */
export function createRateLimitWindow(clock: Clock): RateLimitWindow {
  let remainingCount = Infinity;
  let resetAtMs = 0;

  return {
    recordResponse(response) {
      const reportedCount =
        response.status === 429 ? 0 : readNumericHeader(response, 'X-Ratelimit-Remain');
      if (reportedCount === null) return;
      const nowMs = clock.now().getTime();
      const resetSeconds = readNumericHeader(response, 'X-Ratelimit-Reset') ?? Infinity;
      // Concurrent responses arrive in any order, and the count only falls within a window.
      remainingCount = nowMs < resetAtMs ? Math.min(remainingCount, reportedCount) : reportedCount;
      resetAtMs = Math.min(resetSeconds * 1000, nowMs + WINDOW_MS);
    },
    getPauseMs(reservedCount) {
      if (remainingCount > reservedCount) return 0;
      return Math.max(0, resetAtMs - clock.now().getTime());
    },
  };
}
