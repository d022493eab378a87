import { act, fireEvent, screen } from '@testing-library/react-native';

import { noteChanged } from '../../../src/redux/saved/slice';
import { buildCarrier, buildCarriers, buildCompany, buildSnapshot } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { openSaved } from '../../support/openSaved';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

const CURRENT = buildSnapshot();
const EXPIRING = buildSnapshot({
  carrier: buildCarrier({ regNumber: 'CBDU2', name: 'Expiring Ltd', expiryDate: '2027-01-23' }),
});
const DISSOLVED = buildSnapshot({
  carrier: buildCarrier({ regNumber: 'CBDU3', name: 'Dissolved Ltd' }),
  company: buildCompany({ status: 'dissolved' }),
});
const LAPSED = buildSnapshot({
  carrier: buildCarrier({ regNumber: 'CBDU4', name: 'Lapsed Ltd', expiryDate: '2027-01-10' }),
});

const buildSnapshots = (count: number) =>
  buildCarriers(count).map((carrier) => buildSnapshot({ carrier }));
const listNames = () => screen.queryAllByText(/ Ltd$/).map((text) => text.props.children);

async function deleteRow(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushPromises();
}

it('explains what to do while nothing is saved', async () => {
  await openSaved([]);

  expect(screen.getByText('Save carriers you use to track them.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Handover records/ })).toBeOnTheScreen();
});

it('reports a failed storage read instead of an empty list', async () => {
  const services = createTestServices();
  services.storage.getAllKeys = () => Promise.reject(new Error('Simulated read failure'));
  await renderApp(services);

  await navigateTo('Tabs', { screen: 'Saved' });

  expect(screen.getByText('Couldn’t read your saved carriers')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /couldn’t read its data/ })).toBeOnTheScreen();
});

it('lists the worst signal first', async () => {
  await openSaved([CURRENT, EXPIRING, DISSOLVED, LAPSED], { isPro: true });

  expect(listNames()).toEqual([
    'Lapsed Ltd',
    'Dissolved Ltd',
    'Expiring Ltd',
    CURRENT.carrier.name,
  ]);
});

it('shows the days to expiry and the time of the last check', async () => {
  await openSaved([CURRENT]);

  expect(screen.getByText('783 days to expiry · Checked today at 09:41')).toBeOnTheScreen();
});

describe('summary', () => {
  it('counts problems, carriers to watch and current carriers', async () => {
    await openSaved([CURRENT, EXPIRING, DISSOLVED, LAPSED], { isPro: true });

    const labels = screen.getAllByRole('checkbox').map((tile) => tile.props.accessibilityLabel);

    expect(labels).toEqual(['2 Problems', '1 To watch', '1 Current']);
  });

  it('does not count a carrier without a snapshot as current', async () => {
    await openSaved([CURRENT], {
      arrange: ({ backend }) => backend.setFault('POST /snapshots', 500),
    });

    expect(screen.getByRole('checkbox', { name: '0 Current' })).toBeOnTheScreen();
    expect(screen.getByText('Not fully checked')).toBeOnTheScreen();
  });

  it('does not count a carrier with a stale snapshot as current', async () => {
    await openSaved([buildSnapshot({ takenAt: '2027-01-01T09:00:00.000Z' })]);

    expect(screen.getByRole('checkbox', { name: '0 Current' })).toBeOnTheScreen();
    expect(screen.getByText('Needs a re-check')).toBeOnTheScreen();
  });

  it('narrows the list to the group of a pressed tile', async () => {
    await openSaved([CURRENT, EXPIRING, LAPSED]);

    await pressControl('1 To watch', 'checkbox');

    expect(listNames()).toEqual(['Expiring Ltd']);
  });
});

describe('filter', () => {
  it.each([
    ['name', 'marlow'],
    ['registration number', 'cbdu 900412'],
    ['note', 'north depot'],
  ])('finds a carrier by its %s', async (_field, query) => {
    const { store } = await openSaved([...buildSnapshots(7), CURRENT], { isPro: true });
    act(() => store.dispatch(noteChanged({ carrierId: CURRENT.carrierId, note: 'North depot' })));

    fireEvent.changeText(screen.getByLabelText('Filter saved carriers'), query);
    await flushPromises();

    expect(listNames()).toEqual([CURRENT.carrier.name]);
  });
});

describe('the screen-reader delete action', () => {
  it('removes the carrier from the server watchlist', async () => {
    const { backend } = await openSaved([CURRENT, LAPSED]);

    await deleteRow(/Lapsed Ltd/);

    expect(backend.getDevice()?.watchlist).toEqual([CURRENT.carrierId]);
  });

  it('can be undone, note included', async () => {
    const { store } = await openSaved([LAPSED]);
    act(() => store.dispatch(noteChanged({ carrierId: LAPSED.carrierId, note: 'North depot' })));
    await deleteRow(/Lapsed Ltd/);

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /Lapsed Ltd/ })).toHaveTextContent(/North depot/);
  });
});

it('mounts few of 1,000 rows', async () => {
  await openSaved(buildSnapshots(1000), { isPro: true });

  expect(listNames().length).toBeLessThan(100);
});

it('re-renders only the row that changed', async () => {
  const { store } = await openSaved(buildSnapshots(5), { isPro: true });
  // An element has a new props object only if its parent rendered again.
  const listRowProps = () => screen.getAllByText(/^Haulier/).map((text) => text.props);
  const previousProps = listRowProps();

  act(() => store.dispatch(noteChanged({ carrierId: 'ENG-CBDU910003', note: 'North depot' })));
  await flushPromises();

  const renderedProps = listRowProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map((props) => props.children)).toEqual(['Haulier 3 Ltd']);
});
