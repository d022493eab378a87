import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { UnknownCarrierError } from './errors.ts';
import { getCarrierOperation, listSnapshotsOperation } from './schemas.ts';
import { takeLiveSnapshot, takeStoredSnapshots } from './snapshots.ts';

export function createCarrierRoutes(services: Services): Route[] {
  return [
    defineRoute(getCarrierOperation, async ({ params: { id } }) => {
      const snapshot = await takeLiveSnapshot(services, id);
      if (!snapshot) throw new UnknownCarrierError(id);
      return snapshot;
    }),
    defineRoute(listSnapshotsOperation, async ({ body }) => {
      const carrierIds = [...new Set(body.carrierIds)];
      const snapshots = await takeStoredSnapshots(services, carrierIds);
      const knownIds = new Set(snapshots.map(({ carrierId }) => carrierId));
      return { snapshots, unknownCarrierIds: carrierIds.filter((id) => !knownIds.has(id)) };
    }),
  ];
}
