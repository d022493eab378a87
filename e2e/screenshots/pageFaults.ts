import type { Page } from 'playwright-core';
import type { Environment } from '../support/environment.ts';
import { BUILD_API_HOST } from '../support/webBuild.ts';

// Each fault affects one page and ends with its step, so scenarios can share a server.

/** The app shows its slow notice after 2 seconds, hides a toast after 4 and times out after 8. */
const FIRST_SUSPENDED_DELAY_MS = { loading: 2000, slow: 4000 };
const SUSPENDED_DELAY_MS = 600_000;

function matchApiPath(pathPrefix: string): (url: URL) => boolean {
  return ({ host, pathname }) => host === BUILD_API_HOST && pathname.startsWith(pathPrefix);
}

/** Answers the requests whose path starts with `pathPrefix` with status 500. */
export async function failRequests(page: Page, pathPrefix: string): Promise<void> {
  await page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 500, json: {} }));
}

/** Replaces the JSON body of each response, for a state that the seeded data lacks. */
export async function editResponses<Body>(
  page: Page,
  { apiUrl }: Pick<Environment, 'apiUrl'>,
  pathPrefix: string,
  editBody: (body: Body) => Body,
): Promise<void> {
  await page.route(matchApiPath(pathPrefix), async (route) => {
    const url = new URL(route.request().url());
    const response = await route.fetch({ url: apiUrl + url.pathname + url.search });
    await route.fulfill({ response, json: editBody((await response.json()) as Body) });
  });
}

/** Leaves the requests unanswered, and keeps the app in `phase` for as long as the step lasts. */
export async function stallRequests(
  page: Page,
  pathPrefix: string,
  phase: 'loading' | 'slow' | 'timeout',
): Promise<void> {
  if (phase !== 'timeout') await suspendTimers(page, FIRST_SUSPENDED_DELAY_MS[phase]);
  await page.route(matchApiPath(pathPrefix), () => undefined);
}

/** Keeps the next toast on screen. */
export function suspendToastTimer(page: Page): Promise<void> {
  return suspendTimers(page, FIRST_SUSPENDED_DELAY_MS.slow);
}

/** Stops new timers of at least `minDelayMs` from firing. */
function suspendTimers(page: Page, minDelayMs: number): Promise<void> {
  // A string, because tsx would add references to its own helpers to a function.
  return page.evaluate(`{
    const { setTimeout: startTimer } = window;
    window.setTimeout = (callback, delayMs, ...rest) =>
      startTimer(callback, delayMs >= ${minDelayMs} ? ${SUSPENDED_DELAY_MS} : delayMs, ...rest);
    window.resumeTimers = () => (window.setTimeout = startTimer);
    undefined;
  }`);
}

export async function resetPageFaults(page: Page): Promise<void> {
  await page.evaluate('window.resumeTimers?.(); delete window.resumeTimers');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
