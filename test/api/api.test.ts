import { api } from '../../src/api/api';
import { syncDevice } from '../../src/redux/device/thunks';
import { purchasePlan } from '../../src/redux/pro/thunks';
import { createTestServices } from '../support/createTestServices';
import { createProblem, type FakeResponse } from '../support/fakeHttpServer';
import { startStore } from '../support/startStore';

const getCarrier = () => api.endpoints.getCarrier.initiate('ENG-CBDU900412');
const getOverview = () => api.endpoints.getStatsOverview.initiate();

describe('request failures', () => {
  it.each([
    ['timeout', 'timeout'],
    ['unreachable', 'server'],
    [500, 'server'],
    [429, 'server'],
    [404, 'not_found'],
    [403, 'pro_required'],
    [401, 'pro_required'],
  ] as const)('report %s as %s', async (fault, kind) => {
    const services = createTestServices();
    const store = await startStore(services);
    services.backend.setFault('GET /carriers', fault);

    expect((await store.dispatch(getCarrier())).error).toEqual({ kind });
  });

  it('report a phone without a connection as offline', async () => {
    const store = await startStore(createTestServices({ isOnline: false }));

    expect((await store.dispatch(getCarrier())).error).toEqual({ kind: 'offline' });
  });

  it.each<[string, FakeResponse, object]>([
    ['refused input', createProblem(422, 'No rows'), { kind: 'invalid', detail: 'No rows' }],
    ['a Wi-Fi login page', { status: 200, body: '<html>Sign in</html>' }, { kind: 'server' }],
    ['a proxy’s 404', { status: 404, body: { message: 'No route' } }, { kind: 'server' }],
  ])('classify %s', async (_name, response, expected) => {
    const services = createTestServices();
    const store = await startStore(services);
    services.backend.setHandler('GET /carriers', () => response);

    expect((await store.dispatch(getCarrier())).error).toEqual(expected);
  });
});

describe('requests', () => {
  it('time out after 8 seconds', async () => {
    const services = createTestServices();
    const store = await startStore(services);

    await store.dispatch(getCarrier());

    expect(services.backend.listRequests()).toMatchObject([{ timeoutMs: 8000 }]);
  });

  it('carry the install ID on device routes only', async () => {
    const services = createTestServices();
    const store = await startStore(services);

    await store.dispatch(syncDevice('forced'));
    await store.dispatch(getCarrier());
    await store.dispatch(api.endpoints.listSnapshots.initiate([]));

    expect(services.backend.listRequests().map((request) => request.installId)).toEqual([
      store.getState().device.stored?.installId,
      undefined,
      undefined,
    ]);
  });
});

describe('Pro routes', () => {
  async function startWithStats() {
    const services = createTestServices();
    const { backend } = services;
    backend.setHandler(
      'GET /stats',
      backend.requirePro(() => ({ status: 200, body: { days: [] } })),
    );
    return { backend, store: await startStore(services) };
  }

  it('refuse a free user', async () => {
    const { store } = await startWithStats();

    expect((await store.dispatch(getOverview())).error).toEqual({ kind: 'pro_required' });
  });

  it('first send a purchase whose sync had failed', async () => {
    const { backend, store } = await startWithStats();
    backend.setFault('PUT /device', 500);
    await store.dispatch(purchasePlan('yearly'));
    backend.setFault('PUT /device', null);

    expect((await store.dispatch(getOverview())).data).toEqual({ days: [] });
  });

  it('report a failed sync, not the Paywall, to a user who has just paid', async () => {
    const { backend, store } = await startWithStats();
    backend.setFault('PUT /device', 'timeout');
    await store.dispatch(purchasePlan('yearly'));

    expect((await store.dispatch(getOverview())).error).toEqual({ kind: 'timeout' });
  });

  it('sync again and retry when the server has lost the purchase', async () => {
    const { backend, store } = await startWithStats();
    await store.dispatch(purchasePlan('yearly'));
    backend.data.devices.clear();

    expect((await store.dispatch(getOverview())).data).toEqual({ days: [] });
  });

  it('retry only once', async () => {
    const { backend, store } = await startWithStats();
    await store.dispatch(purchasePlan('yearly'));
    backend.setFault('GET /stats', 403);

    await store.dispatch(getOverview());

    expect(backend.listRequests('GET /stats')).toHaveLength(2);
  });
});
