import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { deleteDevice, storeDevice } from './devices.ts';
import { deleteDeviceOperation, putDeviceOperation } from './schemas.ts';

export function createDeviceRoutes(services: Services): Route[] {
  return [
    defineRoute(putDeviceOperation, ({ installId, body }) =>
      storeDevice(services, installId, body),
    ),
    defineRoute(deleteDeviceOperation, ({ installId }) => deleteDevice(services.pool, installId)),
  ];
}
