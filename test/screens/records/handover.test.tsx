import { act, fireEvent, screen } from '@testing-library/react-native';

import { addRecord } from '../../../src/redux/records/thunks';
import { buildCarrier, buildSnapshot } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { buildRecord } from '../../support/evidence';
import { openResult } from '../../support/openResult';
import {
  goBack,
  navigateTo,
  pressControl,
  renderApp,
  submitSearch,
  setIsOnline,
} from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

const snapshot = buildSnapshot({ carrier: buildCarrier({ expiryDate: '2027-06-01' }) });

async function fillForm() {
  await pressControl(/Record a handover/);
  fireEvent.changeText(screen.getByLabelText('Vehicle registration'), ' yk24 abc ');
}

async function renderWithRecords(vehicleRegistrations: string[]) {
  const services = createTestServices();
  const { store } = await renderApp(services);
  await act(async () => {
    for (const vehicleRegistration of vehicleRegistrations) {
      await store.dispatch(addRecord(buildRecord({ vehicleRegistration }, snapshot)));
    }
  });
  return services;
}

describe('the handover form', () => {
  it('saves offline and lists the record on the carrier', async () => {
    const services = await openResult(snapshot);
    await setIsOnline(services, false);
    await fillForm();

    await pressControl('Save record');

    expect(screen.getByRole('button', { name: /YK24 ABC/ })).toHaveTextContent(
      /11 Jan 2027 at 09:41/,
    );
  });

  it('records an empty search with every field blank', async () => {
    await renderApp(createTestServices());
    await submitSearch('Nobody');
    await pressControl('Record a handover');

    await pressControl('Save record');
    await pressControl('View');

    expect(screen.getByRole('heading', { name: 'Searched for “Nobody”' })).toBeOnTheScreen();
    expect(screen.getAllByText('Not recorded')).toHaveLength(5);
  });

  it('records a snapshot that arrives while it is open', async () => {
    let releaseResponse = () => {};
    await openResult(snapshot, ({ backend }) => {
      releaseResponse = backend.holdNextResponse('GET /carriers');
    });
    await fillForm();
    releaseResponse();
    await flushPromises();

    await pressControl('Save record');

    expect(screen.getByRole('button', { name: /YK24 ABC/ })).toHaveTextContent(/Current/);
  });

  it('keeps the answers when the write fails', async () => {
    const services = await openResult(snapshot);
    await fillForm();
    services.storage.isWriteFailing = true;

    await pressControl('Save record');

    expect(screen.getByText(/The record wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/yk24 abc/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('follows the answer %s when the user goes back', async (answer, expectedFieldCount) => {
    await openResult(snapshot);
    await fillForm();

    await goBack();
    await pressControl(answer);

    expect(screen.queryAllByDisplayValue(/yk24 abc/)).toHaveLength(expectedFieldCount);
  });
});

describe('handover records', () => {
  it('still show Current as of their date after the carrier lapses', async () => {
    const services = await renderWithRecords(['YK24 ABC']);
    screen.unmount();
    services.clock.setNow('2028-01-01T09:00:00Z');
    await renderApp(services);
    await navigateTo('Records');

    await pressControl(/YK24 ABC/);

    expect(screen.getByText('Recorded 11 Jan 2027 at 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Current · expires 1 Jun 2027')).toBeOnTheScreen();
  });

  it('are filtered by vehicle, ignoring case and spaces', async () => {
    await renderWithRecords(['YK24 ABC', 'LM70 XYZ']);
    await navigateTo('Records');

    fireEvent.changeText(screen.getByLabelText('Filter records'), 'lm70x');

    expect(screen.getByText('LM70 XYZ')).toBeOnTheScreen();
    expect(screen.queryByText('YK24 ABC')).toBeNull();
  });

  it('are not reported as none when storage cannot be read', async () => {
    const services = await renderWithRecords(['YK24 ABC']);
    screen.unmount();
    await renderApp(services);
    services.storage.isReadFailing = true;

    await navigateTo('Records');

    expect(screen.getByText('Couldn’t read your records')).toBeOnTheScreen();
    expect(screen.queryByText('No handovers recorded yet')).toBeNull();
  });

  it('need Pro for their PDF', async () => {
    await renderWithRecords(['YK24 ABC']);
    await navigateTo('Records');
    await pressControl(/YK24 ABC/);

    await pressControl('Export PDF');

    expect(await screen.findByText('Exporting a dated PDF is part of Pro.')).toBeOnTheScreen();
  });
});
