import { createFakeBilling } from '../../../dev/billing.fake';
import { FAKE_STORE_DELAY_MS } from '../../../dev/billingBridge.fake';
import { BILLING_TOASTS } from '../../../src/services/billing/billingToasts';
import { flushPromises, startProStore } from './startProStore';

async function buyWithOutcome(outcome) {
  const pro = await startProStore();
  pro.billing.setOutcome(outcome);
  await pro.getState().buy();
  return pro;
}

describe('buying', () => {
  test('a verified purchase unlocks Pro and writes the entitlement', async () => {
    const { getState, readEntitlement } = await buyWithOutcome('success');

    expect(getState().isPro).toBe(true);
    expect(await readEntitlement()).toEqual({
      pro: true,
      purchaseId: 'fake-purchase-1',
      verifiedAt: '2026-03-01T12:00:00.000Z',
    });
  });

  test('a purchase is acknowledged only after the entitlement is written', async () => {
    const { billing, getState, readEntitlement } = await startProStore();
    let entitlementAtFinish = null;
    billing.finishPurchase = async () => {
      entitlementAtFinish = await readEntitlement();
    };

    await getState().buy();

    expect(entitlementAtFinish).toMatchObject({ pro: true });
  });

  test('a failed acknowledgement is retried by the next refresh', async () => {
    const { billing, getState } = await startProStore();
    jest.spyOn(billing, 'finishPurchase').mockRejectedValueOnce(new Error('Network failure'));
    await getState().buy();
    expect(billing.getStoredPurchase().isFinished).toBe(false);

    await getState().refresh();

    expect(billing.getStoredPurchase().isFinished).toBe(true);
  });

  test.each([
    ['cancel', []],
    ['failure', [[BILLING_TOASTS.purchaseFailed]]],
    ['unverified', [[BILLING_TOASTS.unverified]]],
  ])('the outcome %s changes nothing', async (outcome, expectedToasts) => {
    const { getState, fileStore, showToast } = await buyWithOutcome(outcome);

    expect(getState()).toMatchObject({ isPro: false, operation: null, notice: null });
    expect(fileStore.getPaths()).toEqual([]);
    expect(showToast.mock.calls).toEqual(expectedToasts);
  });

  test('a second buy during a slow purchase does not reach the store', async () => {
    const { billing, getState } = await startProStore();
    const buySpy = jest.spyOn(billing, 'buy');
    billing.setOutcome('delay');

    getState().buy();
    getState().buy();
    await jest.advanceTimersByTimeAsync(FAKE_STORE_DELAY_MS);

    expect(buySpy).toHaveBeenCalledTimes(1);
    expect(getState().isPro).toBe(true);
  });

  test('buying a product that the account already owns unlocks it', async () => {
    const billing = createFakeBilling({ isOwned: true });
    billing.setStoreReachable(false);
    const { getState } = await startProStore({ billing });
    billing.setStoreReachable(true);

    await getState().buy();

    expect(getState().isPro).toBe(true);
  });

  test('a full disk still unlocks Pro and reports the failed write', async () => {
    const { fileStore, getState, showToast } = await startProStore();
    fileStore.setCapacity(0);

    await getState().buy();

    expect(getState().isPro).toBe(true);
    expect(showToast).toHaveBeenLastCalledWith(BILLING_TOASTS.saveFailed);
  });
});

describe('a pending purchase', () => {
  test('grants nothing and is not acknowledged', async () => {
    const { billing, getState } = await buyWithOutcome('pending');

    expect(getState()).toMatchObject({ isPro: false, notice: 'pending' });
    expect(billing.getStoredPurchase().isFinished).toBe(false);
  });

  test('unlocks Pro when the store approves it', async () => {
    const { billing, getState } = await buyWithOutcome('pending');

    billing.approvePendingPurchase();
    await flushPromises();

    expect(getState()).toMatchObject({ isPro: true, notice: null });
  });

  test('is still pending after a restart', async () => {
    const firstLaunch = await buyWithOutcome('pending');
    firstLaunch.getState().dispose();

    const { getState } = await startProStore(firstLaunch);

    expect(getState()).toMatchObject({ isPro: false, notice: 'pending' });
  });

  test('completes at the next launch if approved while the app was closed', async () => {
    const firstLaunch = await buyWithOutcome('pending');
    firstLaunch.getState().dispose();
    firstLaunch.billing.approvePendingPurchase();

    const { billing, getState } = await startProStore(firstLaunch);

    expect(getState().isPro).toBe(true);
    expect(billing.getStoredPurchase().isFinished).toBe(true);
  });
});

describe('the price', () => {
  test('comes from the store', async () => {
    const { getState } = await startProStore();

    await getState().loadPrice();

    expect(getState()).toMatchObject({ priceStatus: 'ready', displayPrice: '$4.99' });
  });

  test('is unavailable while the store is unreachable', async () => {
    const { billing, getState } = await startProStore();
    billing.setStoreReachable(false);

    await getState().loadPrice();

    expect(getState().priceStatus).toBe('unavailable');
  });
});
