import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { fetchAlerts, markAlertsRead } from './inbox.ts';
import { listAlertsOperation, markAlertsReadOperation } from './schemas.ts';

export function createAlertRoutes({ pool }: Services): Route[] {
  return [
    defineRoute(listAlertsOperation, async ({ installId }) => ({
      alerts: await fetchAlerts(pool, installId),
    })),
    defineRoute(markAlertsReadOperation, ({ installId, body }) =>
      markAlertsRead(pool, installId, body.alertIds),
    ),
  ];
}
