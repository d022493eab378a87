import { screen } from '@testing-library/react-native';

import { buildCarrier, buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { pressControl } from '../../support/renderApp';

/** Result throws when it formats this date. */
const MALFORMED_SNAPSHOT = buildSnapshot({ carrier: buildCarrier({ expiryDate: 'not a date' }) });

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

it('reports a render failure through POST /events', async () => {
  const { backend } = await openResult(MALFORMED_SNAPSHOT);

  expect(backend.listRequests('POST /events')[0]?.body).toMatchObject({
    events: expect.arrayContaining([{ name: 'render_failed', count: 1 }]),
  });
});

it('leads back to Search after a render failure', async () => {
  await openResult(MALFORMED_SNAPSHOT, ({ backend }) => backend.setFault('GET /carriers', 500));

  await pressControl('Back to Search');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
