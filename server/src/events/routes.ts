import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { recordEvents } from './eventCounts.ts';
import { recordEventsOperation } from './schemas.ts';

export function createEventRoutes(services: Services): Route[] {
  return [defineRoute(recordEventsOperation, ({ body }) => recordEvents(services, body))];
}
