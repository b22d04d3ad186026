import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { FAKE_STORE_DELAY_MS } from '../../dev/billingBridge.fake';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const BUY_LABEL = 'Unlock for $4.99';

const getButton = (name) => screen.getByRole('button', { name });

/** Launches the app without Pro, and taps Export after `configureBilling(billing)`. */
async function tapExport(configureBilling = () => {}) {
  const app = await renderApp({ jam: createTestJam({ notes: [{}] }) });
  configureBilling(app.services.billing);
  await pressControl('Share');
  await pressControl('Export');
  return app;
}

test('acceptance check 7: Export locked without Pro', async () => {
  const { services, getRouteName } = await tapExport();

  expect(getRouteName()).toBe('Pro');
  expect(getButton(BUY_LABEL)).toBeEnabled();
  expect(await services.fileStore.listFiles('cache/exports')).toEqual([]);
  expect(services.shareSheet.sharedItems).toEqual([]);
});

test('a purchase continues to the export that was asked for', async () => {
  await tapExport();

  await pressControl(BUY_LABEL);

  expect(getButton('Export mix')).toBeEnabled();
});

test('Back from that export returns to the Grid, not to the Pro screen', async () => {
  const { getRouteName } = await tapExport();
  await pressControl(BUY_LABEL);

  await pressControl('Back');

  expect(getRouteName()).toBe('Grid');
});

test('the price cannot be bought before it has loaded', async () => {
  await tapExport((billing) => billing.setOutcome('delay'));
  expect(getButton('Getting the price…')).toBeDisabled();

  await advanceTime(FAKE_STORE_DELAY_MS);

  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('an unreachable store can be tried again', async () => {
  const { services } = await tapExport((billing) => billing.setStoreReachable(false));
  expect(screen.getByText("Can't reach the store")).toBeOnTheScreen();
  services.billing.setStoreReachable(true);

  await pressControl('Try again');

  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('a slow purchase disables Buy and Restore', async () => {
  const { services } = await tapExport();
  services.billing.setOutcome('delay');

  await pressControl(BUY_LABEL);

  expect(getButton('Waiting for the store…')).toBeDisabled();
  expect(getButton('Restore purchase')).toBeDisabled();
});

test('a cancelled purchase leaves the offer as it was', async () => {
  await tapExport((billing) => billing.setOutcome('cancel'));

  await pressControl(BUY_LABEL);

  expect(getButton(BUY_LABEL)).toBeEnabled();
  expect(screen.queryByText("The purchase didn't go through")).toBeNull();
});

test('a failed purchase shows a toast and stays locked', async () => {
  await tapExport((billing) => billing.setOutcome('failure'));

  await pressControl(BUY_LABEL);

  expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('a pending purchase is explained, and continues to Export once approved', async () => {
  const { services, getRouteName } = await tapExport((billing) => billing.setOutcome('pending'));
  await pressControl(BUY_LABEL);
  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();

  await act(async () => services.billing.approvePendingPurchase());
  await advanceTime(600);

  expect(getRouteName()).toBe('Export');
});

test('a purchase that is still pending shows again when the screen reopens', async () => {
  const app = await tapExport((billing) => billing.setOutcome('pending'));
  await pressControl(BUY_LABEL);
  await pressControl('Close');

  await app.navigateTo('Pro');

  expect(getButton('Waiting for approval')).toBeDisabled();
});

test('a purchase that was declined while pending can be bought again', async () => {
  const app = await tapExport((billing) => billing.setOutcome('pending'));
  await pressControl(BUY_LABEL);
  await pressControl('Close');
  app.services.billing.declinePendingPurchase();

  await app.navigateTo('Pro');

  expect(getButton(BUY_LABEL)).toBeEnabled();
});

test('Restore shows its progress', async () => {
  const { services } = await tapExport();
  services.billing.setOutcome('delay');

  await pressControl('Restore purchase');

  expect(getButton('Restoring…')).toBeDisabled();
});

test('Restore says when the account has no purchase', async () => {
  await tapExport();

  await pressControl('Restore purchase');

  expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
});

test('an owner sees that Pro is unlocked instead of a price', async () => {
  const app = await renderApp({ services: { billing: createFakeBilling({ isOwned: true }) } });

  await app.navigateTo('Pro');

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
});

test('a refund while the Export screen is open leads back to the offer', async () => {
  const { services, getRouteName } = await tapExport();
  await pressControl(BUY_LABEL);
  await act(async () => services.billing.refundPurchase());

  await pressControl('Unlock Pro to export');

  expect(getRouteName()).toBe('Pro');
});
