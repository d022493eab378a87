import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';

export function createStatsRoutes(_services: Services): Route[] {
  return [];
}
