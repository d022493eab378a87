import type { Alert, Carrier, CheckSnapshot, DeviceUpdate } from '../../src/api/types';
import { normaliseQuery } from '../../src/domain/localSearch';
import { buildSearchPage } from './builders';
import {
  createFakeHttpServer,
  createProblem,
  type FakeRequest,
  type RouteHandler,
} from './fakeHttpServer';

const PAGE_SIZE = 20;
const NO_CONTENT = { status: 204 };

interface BackendData {
  snapshots: CheckSnapshot[];
  recentCarriers: Carrier[];
  /** Returned to every install. */
  alerts: Alert[];
  devices: Map<string | undefined, DeviceUpdate>;
}

/**
 * The API in memory. Change `data` to change its answers. Stats, imports, filings and health have
 * no default answer: give one with `setHandler`, wrapped in `requirePro` for a Pro route.
 */
export function createFakeBackend(snapshots: CheckSnapshot[], getIsOnline: () => boolean) {
  const data: BackendData = { snapshots, recentCarriers: [], alerts: [], devices: new Map() };
  const findSnapshot = (id: string) => data.snapshots.find(({ carrierId }) => carrierId === id);

  function searchCarriers({ params }: FakeRequest) {
    const query = normaliseQuery(String(params.q));
    const matches = data.snapshots
      .map(({ carrier }) => carrier)
      .filter(({ nation }) => !params.nation || nation === params.nation)
      .filter(({ name, regNumber, postcode }) =>
        [name, regNumber, postcode ?? ''].some((text) => normaliseQuery(text).includes(query)),
      );
    const endIndex = Number(params.page) * PAGE_SIZE;
    const results = matches.slice(endIndex - PAGE_SIZE, endIndex);
    return { status: 200, body: buildSearchPage({ results, hasMore: matches.length > endIndex }) };
  }

  const server = createFakeHttpServer(
    {
      'GET /search': searchCarriers,
      'GET /carriers': ({ path }) => {
        const snapshot = findSnapshot(path.replace('/carriers/', ''));
        return snapshot ? { status: 200, body: snapshot } : createProblem(404);
      },
      'POST /snapshots': ({ body }) => {
        const { carrierIds } = body as { carrierIds: string[] };
        return {
          status: 200,
          body: {
            snapshots: carrierIds.flatMap((id) => findSnapshot(id) ?? []),
            unknownCarrierIds: carrierIds.filter((id) => !findSnapshot(id)),
          },
        };
      },
      'GET /recent': () => ({ status: 200, body: { carriers: data.recentCarriers } }),
      'POST /checks': () => NO_CONTENT,
      'POST /events': () => NO_CONTENT,
      'PUT /device': ({ body, installId }) => {
        const update = body as DeviceUpdate;
        const isPro = update.isPro && /^dev-(?!expired-)/.test(update.purchaseToken ?? '');
        data.devices.set(installId, { ...update, isPro });
        return { status: 200, body: { ...update, installId, isPro } };
      },
      'DELETE /device': ({ installId }) => {
        data.devices.delete(installId);
        return NO_CONTENT;
      },
      'GET /alerts': () => ({ status: 200, body: { alerts: data.alerts } }),
      'POST /alerts': ({ body }) => {
        const { alertIds } = body as { alertIds: string[] };
        data.alerts = data.alerts.map((alert) => ({
          ...alert,
          read: alert.read || alertIds.includes(alert.id),
        }));
        return NO_CONTENT;
      },
    },
    getIsOnline,
  );

  return {
    ...server,
    data,
    /** The first install's record. */
    getDevice: (): DeviceUpdate | undefined => [...data.devices.values()][0],
    requirePro:
      (handler: RouteHandler): RouteHandler =>
      (request) =>
        data.devices.get(request.installId)?.isPro ? handler(request) : createProblem(403),
  };
}
