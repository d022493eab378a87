import { screen } from '@testing-library/react-native';

import { KEY_PREFIXES } from '../../../src/redux/storage/keys';
import { buildCarrier } from '../../support/builders';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';
import { startWithSavedCarriers } from '../../support/savedCarriers';

const damagedCarrier = buildCarrier({ regNumber: 'CBDU2', name: 'Damaged Ltd' });

async function openWithDamagedSave(otherCarriers = [buildCarrier()]) {
  const { services } = await startWithSavedCarriers([damagedCarrier, ...otherCarriers], {
    isPro: true,
  });
  services.storage.values.set(KEY_PREFIXES.saved + damagedCarrier.id, '{');
  services.storage.values.delete(KEY_PREFIXES.check + damagedCarrier.id);
  await renderApp(services);
  await navigateTo('Tabs', { screen: 'Saved' });
  return services;
}

it.each([
  ['beside other saves', [buildCarrier()]],
  ['when it is the only one', []],
])('names a damaged save %s', async (_case, otherCarriers) => {
  await openWithDamagedSave(otherCarriers);

  expect(screen.getByText(/copy of CBDU2 is damaged/)).toBeOnTheScreen();
});

it('restores a damaged save from the server', async () => {
  await openWithDamagedSave();

  await pressControl('Restore');

  expect(screen.getByRole('button', { name: /Damaged Ltd/ })).toBeOnTheScreen();
  expect(screen.queryByText(/copy of CBDU2/)).toBeNull();
});

it('keeps the notice when the server does not answer', async () => {
  const { backend } = await openWithDamagedSave();
  backend.setFault('POST /snapshots', 500);

  await pressControl('Restore');

  expect(screen.getByText(/copy of CBDU2/)).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Couldn’t reach Kerbcheck/ })).toBeOnTheScreen();
});

it('exports a restored carrier once', async () => {
  const { documents } = await openWithDamagedSave();
  await pressControl('Restore');
  await pressControl('Audit pack');

  await pressControl('Share carriers CSV');

  expect(documents.shareCsv.mock.calls[0]?.[0].text.match(/CBDU2/g)).toHaveLength(1);
});
