import { UnknownCarrierError } from '../carriers/errors.ts';
import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { findRecentCarriers, recordCheck } from './recentChecks.ts';
import { listRecentOperation, recordCheckOperation } from './schemas.ts';

export function createCheckRoutes(services: Services): Route[] {
  return [
    defineRoute(recordCheckOperation, async ({ body: { carrierId } }) => {
      const isRecorded = await recordCheck(services, carrierId);
      if (!isRecorded) throw new UnknownCarrierError(carrierId);
    }),
    defineRoute(listRecentOperation, async () => ({
      carriers: await findRecentCarriers(services),
    })),
  ];
}
