import { act, screen } from '@testing-library/react-native';

import { buildCarrier, buildSnapshot } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';
import { saveAndSync } from '../../support/savedCarriers';

async function renderWithSavedCarrier() {
  const services = createTestServices();
  await services.billing.grant('yearly');
  const { store } = await renderApp(services);
  await act(() => saveAndSync(store, [buildCarrier()]));
  return services;
}

describe('the audit pack', () => {
  it('exports what a re-check finds when it opens', async () => {
    const { backend, documents } = await renderWithSavedCarrier();
    backend.data.snapshots = [buildSnapshot({ carrier: buildCarrier({ regStatus: 'revoked' }) })];
    await navigateTo('AuditPack');

    await pressControl('Share carriers CSV');

    expect(documents.shareCsv.mock.calls[0]?.[0].text).toContain('Registration revoked');
  });

  it('cannot be exported during the re-check', async () => {
    const { backend } = await renderWithSavedCarrier();
    backend.holdNextResponse('POST /snapshots');

    await navigateTo('AuditPack');

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Share carriers CSV' })).toBeDisabled();
  });

  it('says that re-checks failed', async () => {
    const { backend } = await renderWithSavedCarrier();
    backend.setFault('POST /snapshots', 500);

    await navigateTo('AuditPack');

    expect(screen.getByText('1 of 1 re-check failed')).toBeOnTheScreen();
    expect(screen.queryByText(/re-checked today/)).toBeNull();
  });

  it('prints in the PDF that re-checks failed', async () => {
    const { backend, documents } = await renderWithSavedCarrier();
    backend.setFault('POST /snapshots', 500);
    await navigateTo('AuditPack');

    await pressControl('Export PDF');
    await pressControl('Share PDF');

    expect(documents.sharePdf.mock.calls[0]?.[0].html).toContain('1 of 1 re-check failed');
  });

  it('reports a CSV that could not be shared', async () => {
    const { documents } = await renderWithSavedCarrier();
    documents.shareCsv.mockRejectedValue(new Error('Disk full'));
    await navigateTo('AuditPack');

    await pressControl('Share carriers CSV');

    expect(screen.getByText('Couldn’t share the CSV')).toBeOnTheScreen();
  });
});
