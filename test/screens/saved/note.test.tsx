import { fireEvent, screen } from '@testing-library/react-native';

import { buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { goBack, navigateTo, pressControl, renderApp } from '../../support/renderApp';

const NOTE = 'Collects from the north depot';

async function typeNote() {
  const services = await openResult(buildSnapshot());
  await pressControl('Save');
  await pressControl(/Add a note/);
  fireEvent.changeText(screen.getByLabelText('Your note'), NOTE);
  return services;
}

it('shows a note on Saved after a restart', async () => {
  const services = await typeNote();
  await pressControl('Done');
  screen.unmount();

  await renderApp(services);
  await navigateTo('Tabs', { screen: 'Saved' });

  expect(screen.getByText(NOTE, { exact: false })).toBeOnTheScreen();
});

it('keeps typed text when the user goes back without pressing Done', async () => {
  await typeNote();

  await goBack();

  expect(screen.getByRole('button', { name: /Your note/ })).toHaveTextContent(new RegExp(NOTE));
});

it('stays open with the text when the write fails', async () => {
  const { storage } = await typeNote();
  storage.isWriteFailing = true;

  await pressControl('Done');

  expect(screen.getByText(/Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
});
