import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { buildCarriers, buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { openSaved } from '../../support/openSaved';
import { navigateTo, pressControl } from '../../support/renderApp';

const SNAPSHOT = buildSnapshot();

async function saveFourthCarrier() {
  const services = await openSaved(buildCarriers(3).map((carrier) => buildSnapshot({ carrier })));
  services.backend.data.snapshots = [...services.backend.data.snapshots, SNAPSHOT];
  await navigateTo('Result', { carrierId: SNAPSHOT.carrierId });
  await pressControl('Save');
  return services;
}

describe('Save', () => {
  it('adds the carrier to the server watchlist, with haptic feedback', async () => {
    const { backend, haptics } = await openResult(SNAPSHOT);

    await pressControl('Save');

    expect(backend.getDevice()?.watchlist).toEqual([SNAPSHOT.carrierId]);
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('removes the carrier when pressed again', async () => {
    const { backend } = await openResult(SNAPSHOT);
    await pressControl('Save');

    await pressControl('Remove from Saved');

    expect(backend.getDevice()?.watchlist).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the carrier unsaved', async () => {
    const { storage } = await openResult(SNAPSHOT);
    storage.isWriteFailing = true;

    await pressControl('Save');

    expect(screen.getByRole('alert', { name: /Couldn’t save to this phone/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('keeps three saves when a free user closes the Paywall of a fourth', async () => {
    const { backend } = await saveFourthCarrier();

    await pressControl('Close');

    expect(backend.getDevice()?.watchlist).toHaveLength(3);
  });

  it('completes a fourth save after a purchase', async () => {
    const { backend } = await saveFourthCarrier();

    await pressControl(/^Purchase/);

    expect(await screen.findByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
    expect(backend.getDevice()?.watchlist).toHaveLength(4);
  });
});

describe('Export PDF', () => {
  it('opens the Paywall for a free user', async () => {
    await openResult(SNAPSHOT);

    await pressControl('Export PDF');

    expect(screen.getByText('Exporting a dated PDF is part of Pro.')).toBeOnTheScreen();
  });

  it('opens the preview of that carrier after a purchase', async () => {
    await openResult(SNAPSHOT);
    await pressControl('Export PDF');

    await pressControl(/^Purchase/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PdfPreview',
      params: { carrierId: SNAPSHOT.carrierId },
    });
  });
});
