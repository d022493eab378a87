import { screen } from '@testing-library/react-native';

import { buildSnapshot } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';

const { carrierId } = buildSnapshot();

async function openPreview({ isPro = true, isOnline = true } = {}) {
  const services = createTestServices({ isOnline });
  if (isPro) await services.billing.grant('yearly');
  await renderApp(services);
  await navigateTo('Result', { carrierId });
  await navigateTo('PdfPreview', { carrierId });
  return services;
}

describe('the PDF preview', () => {
  it('shares a file that is dated when it is shared', async () => {
    const { clock, documents } = await openPreview();
    clock.setNow('2027-01-12T09:41:00Z');

    await pressControl('Share PDF');

    expect(documents.sharePdf.mock.calls[0]?.[0]).toMatchObject({
      fileName: 'check_CBDU900412_2027-01-12.pdf',
      html: expect.stringContaining('1 day old'),
    });
  });

  it('reports a failure and can share again', async () => {
    const { documents } = await openPreview();
    documents.sharePdf.mockRejectedValueOnce(new Error('Disk full'));

    await pressControl('Share PDF');

    expect(screen.getByText('Couldn’t share the PDF')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  it('shares nothing without Pro', async () => {
    const { documents } = await openPreview({ isPro: false });

    await pressControl('Share PDF');

    expect(await screen.findByText('Exporting a dated PDF is part of Pro.')).toBeOnTheScreen();
    expect(documents.sharePdf).not.toHaveBeenCalled();
  });

  it('offers no file for a carrier that was never checked', async () => {
    await openPreview({ isOnline: false });

    expect(screen.getByText('There’s no check to export yet')).toBeOnTheScreen();
  });
});
