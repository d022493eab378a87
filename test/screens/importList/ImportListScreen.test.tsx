import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ImportResult, ImportRow } from '../../../src/api/types';
import { buildCarrier, buildCarriers, buildSnapshot, REGISTER_DATES } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { buildImportRow } from '../../support/evidence';
import { createProblem } from '../../support/fakeHttpServer';
import { goBack, navigateTo, pressControl, renderApp } from '../../support/renderApp';
import { saveAndSync } from '../../support/savedCarriers';

const matched = buildCarrier();
const candidate = buildCarrier({ name: 'Tidewell Removals', regNumber: 'CBDU900611' });
const holder = buildCarrier({ name: 'Tern Point Waste Ltd', regNumber: 'CBDU900630' });
const matchedRow = buildImportRow(2, 'matched', [matched], { note: 'North site' });
const ambiguousRow = buildImportRow(3, 'ambiguous', [candidate], { name: 'Tidewell' });
const mismatchRow = buildImportRow(4, 'name_mismatch', [holder], { name: 'Dave’s Van' });

async function openImport(rows: ImportRow[], overrides: Partial<ImportResult> = {}) {
  const services = createTestServices({
    snapshots: [matched, candidate, holder].map((carrier) => buildSnapshot({ carrier })),
  });
  const body = { rows, ...REGISTER_DATES, ...overrides };
  services.backend.setHandler(
    'POST /imports',
    services.backend.requirePro(() => ({ status: 200, body })),
  );
  await services.billing.grant('yearly');
  const { store } = await renderApp(services);
  await navigateTo('ImportList');
  return { services, store };
}

async function pasteList() {
  fireEvent.changeText(screen.getByLabelText('Or paste a list'), 'my list');
  await pressControl('Check pasted list');
}

describe('the review of an import', () => {
  it('preselects only confident matches', async () => {
    await openImport([matchedRow, ambiguousRow, mismatchRow]);

    await pasteList();

    expect(screen.getByRole('checkbox', { name: /Marlow Vale/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Tidewell/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Tern Point/ })).not.toBeChecked();
  });

  it('shows no green chip for a number that belongs to another name', async () => {
    await openImport([mismatchRow]);

    await pasteList();

    expect(screen.getByText('Holds this number')).toBeOnTheScreen();
    expect(screen.queryByText('Current')).toBeNull();
  });

  it('saves the matches and a chosen candidate, with their notes', async () => {
    const { store } = await openImport([matchedRow, ambiguousRow]);
    await pasteList();

    await pressControl(/Tidewell/, 'checkbox');
    await pressControl('Save 2 carriers');

    expect(store.getState().saved.byId).toMatchObject({
      [matched.id]: { note: 'North site' },
      [candidate.id]: { note: '' },
    });
    expect(screen.queryByText('2 rows read')).toBeNull();
  });

  it('names the omitted rows and the long notes before saving', async () => {
    const longNoteRow = buildImportRow(2, 'matched', [matched], { note: 'x'.repeat(201) });
    const { store } = await openImport([longNoteRow, buildImportRow(5, 'not_found', [])]);
    await pasteList();

    await pressControl('Save 1 carrier');

    expect(
      screen.getByText('1 row won’t be saved: row 5. 1 note will be cut to 200 characters: row 2.'),
    ).toBeOnTheScreen();
    expect(store.getState().saved.byId).toEqual({});
  });

  it('counts the rows that matched and those that need a decision', async () => {
    await openImport([matchedRow, ambiguousRow, mismatchRow]);

    await pasteList();

    expect(screen.getByText('1 matched · 2 need a look')).toBeOnTheScreen();
  });

  it('shares only the rows that will not be saved', async () => {
    const { services } = await openImport([matchedRow, ambiguousRow, mismatchRow]);
    await pasteList();
    await pressControl(/Tidewell/, 'checkbox');

    await pressControl('Share the rows that won’t be saved');

    const lines = services.documents.shareCsv.mock.calls[0]?.[0].text.split('\r\n');
    expect(lines?.slice(1)).toEqual([expect.stringMatching(/^Dave’s Van,,,,4,"Different name/)]);
  });

  it('asks before another list replaces the choices', async () => {
    await openImport([ambiguousRow]);
    await pasteList();
    await pressControl(/Tidewell/, 'checkbox');

    await pressControl('Change list');

    expect(screen.getByText('Discard your choices?')).toBeOnTheScreen();
  });

  it('accounts for duplicates and carriers that are already saved', async () => {
    const { store } = await openImport([matchedRow, { ...matchedRow, rowNumber: 7 }]);
    await act(() => saveAndSync(store, [matched]));

    await pasteList();

    expect(screen.getByText('Row 2 · Saved as Marlow Vale Skips Ltd')).toBeOnTheScreen();
    expect(screen.getByText('Row 7 · Same carrier as row 2')).toBeOnTheScreen();
  });

  it('names the nations that were not searched', async () => {
    await openImport([matchedRow], { sourceDates: { ENG: '2027-01-11', WAL: '2027-01-08' } });

    await pasteList();

    expect(
      screen.getByText(/Scotland and Northern Ireland could not be searched/),
    ).toBeOnTheScreen();
  });

  it('renders only the visible rows of 5,000', async () => {
    await openImport(
      buildCarriers(5000).map((carrier, index) => buildImportRow(index + 1, 'matched', [carrier])),
    );

    await pasteList();

    expect(screen.getByRole('button', { name: 'Save 5,000 carriers' })).toBeEnabled();
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('keeps the choices when the write fails', async () => {
    const { services } = await openImport([matchedRow, ambiguousRow]);
    await pasteList();
    await pressControl(/Tidewell/, 'checkbox');
    services.storage.isWriteFailing = true;

    await pressControl('Save 2 carriers');

    expect(screen.getByText('Nothing was saved. Your choices are still here.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Tidewell/ })).toBeChecked();
  });
});

describe('the list to import', () => {
  it.each([413, 422])('shows the detail of a %i as written, and keeps the text', async (status) => {
    const { services } = await openImport([]);
    services.backend.setHandler('POST /imports', () => createProblem(status, 'Split this list.'));

    await pasteList();

    expect(screen.getByText('Split this list.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('my list')).toBeOnTheScreen();
  });

  it('is sent again by Retry after a timeout', async () => {
    const { services } = await openImport([matchedRow]);
    services.backend.setFault('POST /imports', 'timeout');
    await pasteList();
    services.backend.setFault('POST /imports', null);

    await pressControl('Retry');

    expect(screen.getByText('1 row read')).toBeOnTheScreen();
  });

  it('is rejected unread if the file is over 5 MB', async () => {
    const { services } = await openImport([]);
    const readBytes = jest.fn();
    services.documents.pickFile.mockResolvedValue({
      name: 'a.csv',
      size: 5 * 1024 ** 2 + 1,
      readBytes,
    });

    await pressControl('Choose a file');

    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('is reported if the file cannot be opened', async () => {
    const { services } = await openImport([]);
    services.documents.pickFile.mockRejectedValue(new Error('Provider unavailable'));

    await pressControl('Choose a file');

    expect(screen.getByText('Couldn’t open the file')).toBeOnTheScreen();
  });

  it('opens the Paywall when the server refuses Pro', async () => {
    const { services } = await openImport([]);
    services.backend.setFault('POST /imports', 403);

    await pasteList();

    expect(
      await screen.findByText('Importing a list of carriers is part of Pro.'),
    ).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openImport([]);
    fireEvent.changeText(screen.getByLabelText('Or paste a list'), 'my list');

    await goBack();

    expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
  });
});
