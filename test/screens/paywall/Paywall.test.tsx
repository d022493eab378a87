import { act, screen } from '@testing-library/react-native';

import type { FakeBillingOptions } from '../../../dev/billing.fake';
import { unconnectedBilling } from '../../../src/services/billing';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { navigateTo, pressControl, renderApp } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

async function openPaywall(
  options: Partial<FakeBillingOptions> = {},
  arrange?: (services: TestServices) => void,
) {
  const services = createTestServices();
  services.billing.setOptions(options);
  arrange?.(services);
  await renderApp(services);
  await navigateTo('Paywall', { reason: 'upgrade' });
  return services;
}

const queryPaywall = () => screen.queryByRole('heading', { name: 'Kerbcheck Pro' });

it('offers three plans at the store’s prices', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/£29\.99/);
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/£3\.99/);
  expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(/£69\.99/);
});

it('links to the legal pages whose URLs are set', async () => {
  await openPaywall({}, (services) => (services.legalUrls = { terms: 'https://kerbcheck.test' }));

  expect(screen.getByRole('link', { name: 'Terms of use' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Privacy policy' })).not.toBeOnTheScreen();
});

it('purchases the selected plan and closes', async () => {
  const { backend } = await openPaywall();
  await pressControl(/Lifetime/, 'radio');

  await pressControl('Purchase · £69.99 once');

  expect(backend.getDevice()?.purchaseToken).toMatch(/^dev-lifetime-/);
  expect(queryPaywall()).not.toBeOnTheScreen();
});

it('closes after a purchase even if the server cannot be told yet', async () => {
  await openPaywall({}, ({ backend }) => backend.setFault('PUT /device', 'timeout'));

  await pressControl(/^Purchase/);

  expect(queryPaywall()).not.toBeOnTheScreen();
});

it.each([
  ['pending', 'Purchase pending'],
  ['fail', 'The purchase didn’t go through'],
  ['cancel', 'Purchase cancelled'],
] as const)('explains the purchase outcome "%s"', async (purchaseOutcome, expectedTitle) => {
  await openPaywall({ purchaseOutcome });

  await pressControl(/^Purchase/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('closes when a pending purchase completes', async () => {
  const { billing } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressControl(/^Purchase/);

  await act(() => billing.grant('yearly'));
  await flushPromises();

  expect(queryPaywall()).not.toBeOnTheScreen();
});

it('stays open when the server refuses the purchase', async () => {
  await openPaywall({}, ({ backend }) =>
    backend.setHandler('PUT /device', () => ({ status: 200, body: { isPro: false } })),
  );

  await pressControl(/^Purchase/);

  expect(screen.getByText('We couldn’t confirm your purchase')).toBeOnTheScreen();
});

it('restores a purchase and closes', async () => {
  const { backend } = await openPaywall();

  await pressControl('Restore');

  expect(backend.getDevice()?.isPro).toBe(true);
  expect(queryPaywall()).not.toBeOnTheScreen();
});

it.each([
  ['nothing', 'Nothing to restore'],
  ['fail', 'Couldn’t restore'],
] as const)('explains the restore outcome "%s"', async (restoreOutcome, expectedTitle) => {
  await openPaywall({ restoreOutcome });

  await pressControl('Restore');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('loads the plans on a retry after the store was unreachable', async () => {
  const { billing } = await openPaywall({ isStoreAvailable: false });
  billing.setOptions({ isStoreAvailable: true });

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: /^Purchase/ })).toBeOnTheScreen();
});

it('offers no purchase while no store is connected', async () => {
  await openPaywall({}, ({ billing }) => Object.assign(billing, unconnectedBilling));

  expect(screen.getByText('Pro isn’t on sale right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Purchase/ })).not.toBeOnTheScreen();
});

it('explains a refused purchase on a tab that shows the Paywall in place', async () => {
  const services = createTestServices();
  services.backend.setHandler('PUT /device', () => ({ status: 200, body: { isPro: false } }));
  await renderApp(services);
  await navigateTo('Tabs', { screen: 'Discover' });

  await pressControl(/^Purchase/);

  expect(screen.getByText('We couldn’t confirm your purchase')).toBeOnTheScreen();
});
