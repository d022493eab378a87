import { screen } from '@testing-library/react-native';

import { buildCarrier, buildSnapshot } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { openResult } from '../../support/openResult';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';

const SUCCESS_HEADLINE = 'Registered to carry waste';

describe('opened from a search row', () => {
  it('renders the row at once, without the success headline, before the snapshot arrives', async () => {
    await openResult(buildSnapshot(), ({ backend }) => backend.holdNextResponse('GET /carriers'));

    expect(screen.getByRole('heading', { name: 'Marlow Vale Skips Ltd' })).toBeOnTheScreen();
    expect(screen.queryByText(SUCCESS_HEADLINE)).not.toBeOnTheScreen();
  });

  it('is only partly checked when the snapshot request times out', async () => {
    await openResult(buildSnapshot(), ({ backend }) =>
      backend.setFault('GET /carriers', 'timeout'),
    );

    expect(screen.getByRole('heading', { name: 'Only partly checked' })).toBeOnTheScreen();
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
  });

  it('completes the check after a successful retry', async () => {
    const { backend } = await openResult(buildSnapshot(), (services) =>
      services.backend.setFault('GET /carriers', 500),
    );
    backend.setFault('GET /carriers', null);

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: SUCCESS_HEADLINE })).toBeOnTheScreen();
  });
});

describe('Re-check', () => {
  it('shows what the register says now', async () => {
    const { backend } = await openResult(buildSnapshot());
    backend.data.snapshots = [
      buildSnapshot({ carrier: buildCarrier({ regStatus: 'lapsed', expiryDate: '2027-01-10' }) }),
    ];

    await pressControl('Re-check');

    expect(screen.getByText('Lapsed 10 Jan 2027')).toBeOnTheScreen();
  });

  it('keeps the last snapshot, with its time, when the server fails', async () => {
    const { backend } = await openResult(buildSnapshot());
    backend.setFault('GET /carriers', 500);

    await pressControl('Re-check');

    expect(screen.getByText(/as of 11 Jan 2027 at 09:41/)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('reports a carrier that the server no longer knows as no longer on the register', async () => {
    const { backend } = await openResult(buildSnapshot());
    backend.data.snapshots = [];

    await pressControl('Re-check');

    expect(screen.getByRole('heading', { name: 'No longer on the register' })).toBeOnTheScreen();
  });
});

describe('opened with only an id', () => {
  it('shows a skeleton while the snapshot loads', async () => {
    const services = createTestServices();
    services.backend.holdNextResponse('GET /carriers');
    await renderApp(services);

    await navigateTo('Result', { carrierId: 'ENG-CBDU900412' });

    expect(screen.getByRole('progressbar', { name: 'Checking the carrier' })).toBeOnTheScreen();
  });

  it('offers a retry while offline', async () => {
    await renderApp(createTestServices({ isOnline: false }));

    await navigateTo('Result', { carrierId: 'ENG-CBDU900412' });

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('makes no accusation about an unknown id', async () => {
    await renderApp(createTestServices());

    await navigateTo('Result', { carrierId: 'ENG-CBDU900999' });

    expect(screen.getByText(/does not prove they are unregistered/)).toBeOnTheScreen();
  });
});
