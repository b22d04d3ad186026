import { createFakeBilling } from '../../../dev/billing.fake';
import { BILLING_TOASTS } from '../../../src/services/billing/billingToasts';
import { flushPromises, startProStore } from './startProStore';

const startAsOwner = () => startProStore({ billing: createFakeBilling({ isOwned: true }) });

describe('the entitlement', () => {
  test('is granted at launch on a new device of the same account', async () => {
    const { getState } = await startAsOwner();

    expect(getState().isPro).toBe(true);
  });

  test('survives an offline restart', async () => {
    const firstLaunch = await startAsOwner();
    firstLaunch.billing.setStoreReachable(false);

    const { getState } = await startProStore(firstLaunch);

    expect(getState().isPro).toBe(true);
  });

  test('is not granted by a damaged file', async () => {
    const { billing, fileStore } = await startAsOwner();
    await Promise.all(fileStore.getPaths().map((path) => fileStore.writeFile(path, '{"pro":tr')));
    billing.setStoreReachable(false);

    const { getState } = await startProStore({ billing, fileStore });

    expect(getState().isPro).toBe(false);
  });

  test('is kept when the store returns a purchase that it cannot verify', async () => {
    const { billing, getState } = await startAsOwner();
    billing.getOwnership = async () => ({ status: 'unverified' });

    await getState().refresh();

    expect(getState().isPro).toBe(true);
  });

  test('is withdrawn by a refund', async () => {
    const { billing, getState, readEntitlement, showToast } = await startAsOwner();

    billing.refundPurchase();
    await flushPromises();

    expect(getState().isPro).toBe(false);
    expect(await readEntitlement()).toMatchObject({ pro: false });
    expect(showToast).toHaveBeenLastCalledWith(BILLING_TOASTS.withdrawn);
  });

  test('is withdrawn at launch by a refund made while the app was closed', async () => {
    const firstLaunch = await startAsOwner();
    firstLaunch.getState().dispose();
    firstLaunch.billing.refundPurchase();

    const { getState } = await startProStore(firstLaunch);

    expect(getState().isPro).toBe(false);
  });

  test('is not withdrawn by a query that started before the purchase', async () => {
    const { billing, getState } = await startProStore();
    let resolveQuery;
    billing.getOwnership = () => new Promise((resolve) => (resolveQuery = resolve));
    const refreshing = getState().refresh();
    await getState().buy();

    resolveQuery({ status: 'notOwned' });
    await refreshing;

    expect(getState().isPro).toBe(true);
  });

  test('follows the later of two overlapping queries', async () => {
    const { billing, getState } = await startAsOwner();
    const refreshBeforeRefund = getState().refresh();
    billing.getOwnership = async () => {
      await refreshBeforeRefund;
      return { status: 'notOwned' };
    };

    await getState().refresh();

    expect(getState().isPro).toBe(false);
  });
});

describe('restoring', () => {
  test('unlocks a purchase that the launch could not query', async () => {
    const billing = createFakeBilling({ isOwned: true });
    billing.setStoreReachable(false);
    const { getState } = await startProStore({ billing });
    billing.setStoreReachable(true);

    await getState().restore();

    expect(getState().isPro).toBe(true);
  });

  test('renews verifiedAt', async () => {
    const { getState, readEntitlement } = await startAsOwner();
    jest.setSystemTime(Date.parse('2026-04-01T00:00:00.000Z'));

    await getState().restore();

    expect((await readEntitlement()).verifiedAt).toBe('2026-04-01T00:00:00.000Z');
  });

  test('reports an account without a purchase', async () => {
    const { getState } = await startProStore();

    await getState().restore();

    expect(getState()).toMatchObject({ isPro: false, notice: 'nothingToRestore' });
  });

  test('keeps Pro and shows a toast when the store is unreachable', async () => {
    const { billing, getState, showToast } = await startAsOwner();
    billing.setStoreReachable(false);

    await getState().restore();

    expect(getState().isPro).toBe(true);
    expect(showToast).toHaveBeenLastCalledWith(BILLING_TOASTS.restoreFailed);
  });

  test('reports nothing when the user cancels the sign-in', async () => {
    const { billing, getState, showToast } = await startProStore();
    billing.setOutcome('cancel');

    await getState().restore();

    expect(getState().notice).toBeNull();
    expect(showToast).not.toHaveBeenCalled();
  });
});
