import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildCarrier, buildCarriers, buildSnapshot } from '../../support/builders';
import { expirePro, openSaved } from '../../support/openSaved';
import { pressControl, setIsOnline } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

const SNAPSHOTS = buildCarriers(4).map((carrier) => buildSnapshot({ carrier }));

it('shows what the register says now after a pull to refresh', async () => {
  const { backend } = await openSaved([buildSnapshot()]);
  backend.data.snapshots = [buildSnapshot({ carrier: buildCarrier({ regStatus: 'revoked' }) })];

  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
  await flushPromises();

  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('says when the whole list was re-checked', async () => {
  await openSaved(SNAPSHOTS, { isPro: true });

  await pressControl('Re-check all');

  expect(screen.getByText('All 4 re-checked today at 09:41')).toBeOnTheScreen();
});

it('says how many re-checks failed', async () => {
  const { backend } = await openSaved(SNAPSHOTS, { isPro: true });
  backend.setFault('POST /snapshots', 500);

  await pressControl('Re-check all');

  expect(screen.getByText('4 of 4 re-checks failed')).toBeOnTheScreen();
  expect(screen.queryByText(/re-checked today/)).not.toBeOnTheScreen();
});

it('clears the failure after a successful retry', async () => {
  const { backend } = await openSaved(SNAPSHOTS, { isPro: true });
  backend.setFault('POST /snapshots', 500);
  await pressControl('Re-check all');
  backend.setFault('POST /snapshots', null);

  await pressControl('Retry');

  expect(screen.queryByText(/re-checks failed/)).not.toBeOnTheScreen();
});

it('says that it shows the last checks while offline', async () => {
  const services = await openSaved([buildSnapshot()]);

  await setIsOnline(services, false);

  expect(screen.getByText('Showing each carrier’s last check.')).toBeOnTheScreen();
});

describe('after Pro has ended', () => {
  it('keeps every save visible and says what has stopped', async () => {
    await expirePro(await openSaved(SNAPSHOTS, { isPro: true }));

    expect(screen.getAllByText(/^Haulier/)).toHaveLength(4);
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
  });

  it('opens the Paywall instead of re-checking a list over the free limit', async () => {
    await expirePro(await openSaved(SNAPSHOTS, { isPro: true }));

    await pressControl('Re-check all');

    expect(screen.getByText(/Re-checking more than 3 saved carriers/)).toBeOnTheScreen();
  });
});

it.each([
  ['Import a list', 'Importing a list of carriers is part of Pro.'],
  ['Audit pack', 'The audit pack is part of Pro.'],
])('opens the Paywall when a free user presses "%s"', async (label, expectedMessage) => {
  await openSaved([buildSnapshot()]);

  await pressControl(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
