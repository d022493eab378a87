import { getToday } from '../clock.ts';
import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { getHealthOperation } from './schemas.ts';
import { findSourceHealth } from './sourceHealth.ts';

export function createHealthRoutes({ pool, clock }: Services): Route[] {
  return [
    defineRoute(getHealthOperation, async () => ({
      status: 'ok' as const,
      sources: await findSourceHealth(pool, getToday(clock)),
    })),
  ];
}
