import {
  createBridgedBilling,
  PRO_PRODUCT_ID,
} from '../../../src/services/billing/createBridgedBilling';

function createPurchase(fields = {}) {
  return {
    purchaseId: '1',
    productIds: [PRO_PRODUCT_ID],
    state: 'purchased',
    isVerified: true,
    isFinished: false,
    ...fields,
  };
}

test.each([
  ['a verified purchase', true, [createPurchase()]],
  ['no purchase', false, []],
  ['an unverified purchase', false, [createPurchase({ isVerified: false })]],
  ['a pending purchase', false, [createPurchase({ state: 'pending' })]],
  ['a revoked purchase', false, [createPurchase({ state: 'revoked' })]],
  ['a purchase in an unknown state', false, [createPurchase({ state: 'unknown' })]],
  ['another product', false, [createPurchase({ productIds: ['app.tonetile.other'] })]],
  ['a purchase after a refund', true, [createPurchase({ state: 'revoked' }), createPurchase()]],
])('isPro for %s is %s', async (_description, expected, purchases) => {
  const billing = createBridgedBilling({ queryPurchases: async () => purchases });

  expect(await billing.isPro()).toBe(expected);
});

test('buy reports the pending result of Ask to Buy, which carries no purchase', async () => {
  const billing = createBridgedBilling({ launchPurchase: async () => ({ result: 'pending' }) });

  expect(await billing.buy()).toEqual({ status: 'pending' });
});

test('getProduct rejects when the store does not list the product', async () => {
  const billing = createBridgedBilling({ getProduct: async () => null });

  await expect(billing.getProduct()).rejects.toThrow(PRO_PRODUCT_ID);
});

test('a revoked transaction is finished, so that StoreKit stops redelivering it', () => {
  const bridge = { addListener: jest.fn(), finishPurchase: jest.fn() };
  createBridgedBilling(bridge).subscribeToOwnership(() => {});
  const [[, emitUpdate]] = bridge.addListener.mock.calls;

  emitUpdate({ purchases: [createPurchase({ purchaseId: '7', state: 'revoked' })] });

  expect(bridge.finishPurchase).toHaveBeenCalledWith('7');
});
