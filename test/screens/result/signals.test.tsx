import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { buildCarrier, buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { goBack, pressControl } from '../../support/renderApp';

it('identifies the carrier and the date of its register', async () => {
  await openResult(buildSnapshot({ carrier: buildCarrier({ tradingName: 'MV Skips' }) }));

  expect(screen.getByRole('heading', { name: 'Marlow Vale Skips Ltd' })).toBeOnTheScreen();
  expect(screen.getByText('Trading as MV Skips')).toBeOnTheScreen();
  expect(screen.getByText('Unit 4, Canal Way, Leeds, LS10 2RU')).toBeOnTheScreen();
  expect(screen.getByText('CBDU900412 · England · Data as of 11 Jan 2027')).toBeOnTheScreen();
});

it('shows the five signals in order', async () => {
  await openResult(buildSnapshot());

  const labels = screen.getAllByText(/^(Registration|Tier|Activity|Enforcement|Company)$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'Registration',
    'Tier',
    'Activity',
    'Enforcement',
    'Company',
  ]);
});

it('shows the disclaimer', async () => {
  await openResult(buildSnapshot());

  expect(screen.getByText(/Indicators, not a verdict/)).toBeOnTheScreen();
});

it('shows a registration that expired yesterday as lapsed, with the date', async () => {
  await openResult(buildSnapshot({ carrier: buildCarrier({ expiryDate: '2027-01-10' }) }));

  expect(screen.getByText('Lapsed 10 Jan 2027')).toBeOnTheScreen();
});

it('says that Scotland publishes no enforcement', async () => {
  await openResult(
    buildSnapshot({ carrier: buildCarrier({ nation: 'SCO', regNumber: 'WCR/R/9004417' }) }),
  );

  expect(screen.getByText('Not published for this nation')).toBeOnTheScreen();
});

it('shows the lag notice for Wales', async () => {
  await openResult(buildSnapshot({ carrier: buildCarrier({ nation: 'WAL' }) }));

  expect(screen.getByText(/may lag by a few days/)).toBeOnTheScreen();
});

it('retries an unavailable company lookup from its card', async () => {
  const { backend } = await openResult(buildSnapshot({ companyLookupStatus: 'unavailable' }));
  backend.data.snapshots = [buildSnapshot()];

  await pressControl(/Unavailable, retry/);

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('links to the carrier’s page on the official register', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openResult(buildSnapshot());

  await pressControl(/Official register/, 'link');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/registration\/CBDU900412$/));
});

it('shows the number to dial when the phone cannot start a call', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  await openResult(buildSnapshot());

  await pressControl(/Call the Environment Agency/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Dial 03708 506 506/);
});

it('opens a timeline of register changes that ends where observation began', async () => {
  const change = {
    id: '1',
    kind: 'renewed',
    date: '2026-12-30',
    previousValue: '2027-01-05',
    newValue: '2030-01-05',
  } as const;
  await openResult(buildSnapshot({ history: { observedSince: '2026-11-02', changes: [change] } }));

  await pressControl(/Register history/);

  expect(screen.getByText('Expiry moved from 5 Jan 2027 to 5 Jan 2030')).toBeOnTheScreen();
  expect(screen.getByText(/followed this register since 2 Nov 2026/)).toBeOnTheScreen();
});

describe('a lapsed registration with a successor', () => {
  const successor = buildCarrier({ regNumber: 'CBDU900967' });

  async function openSuccessor() {
    await openResult(
      buildSnapshot({ carrier: buildCarrier({ expiryDate: '2026-12-24' }), successor }),
      ({ backend }) => backend.data.snapshots.push(buildSnapshot({ carrier: successor })),
    );
    await pressControl(/another registration/);
  }

  it('opens the successor’s Result', async () => {
    await openSuccessor();

    expect(screen.getByText(/^CBDU900967 · England/)).toBeOnTheScreen();
  });

  it('returns from the successor to the lapsed registration', async () => {
    await openSuccessor();

    await goBack();

    expect(screen.getByText('Lapsed 24 Dec 2026')).toBeOnTheScreen();
  });
});

it('announces the headline and the next step to a screen reader', async () => {
  await openResult(buildSnapshot());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Registered to carry waste. Check this name matches the van and the paperwork.',
  );
});
