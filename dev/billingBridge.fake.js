import { PRO_PRODUCT_ID } from '../src/services/billing/createBridgedBilling';

const FAKE_DISPLAY_PRICE = '$4.99';
export const FAKE_STORE_DELAY_MS = 3000;

const OUTCOMES = ['success', 'cancel', 'failure', 'pending', 'delay', 'unverified'];

/** Returns a stand-in for modules/billing with one store account, and the controls of its store. */
export function createFakeBillingBridge({ isOwned = false } = {}) {
  const listeners = new Set();
  let outcome = 'success';
  let isReachable = true;
  let purchaseCount = 0;
  let purchase = isOwned ? createPurchase({ isFinished: true }) : null;

  function createPurchase(fields) {
    purchaseCount += 1;
    return {
      purchaseId: `fake-purchase-${purchaseCount}`,
      productIds: [PRO_PRODUCT_ID],
      state: 'purchased',
      isVerified: true,
      isFinished: false,
      ...fields,
    };
  }

  async function connectToStore() {
    if (outcome === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, FAKE_STORE_DELAY_MS));
    }
    if (!isReachable) {
      throw new Error('The fake store is unreachable');
    }
  }

  function changePurchaseState(currentState, nextState) {
    if (purchase?.state === currentState) {
      purchase = { ...purchase, state: nextState, isFinished: false };
      listeners.forEach((listener) => listener({ purchases: [purchase] }));
    }
  }

  const getActivePurchases = () => (purchase && purchase.state !== 'revoked' ? [purchase] : []);

  const bridge = {
    async getProduct(productId) {
      await connectToStore();
      return productId === PRO_PRODUCT_ID ? { displayPrice: FAKE_DISPLAY_PRICE } : null;
    },

    async launchPurchase() {
      await connectToStore();
      if (outcome === 'failure') {
        throw new Error('The fake store declined the payment');
      }
      if (outcome === 'cancel') {
        return { result: 'cancelled' };
      }
      if (getActivePurchases().length > 0) {
        return { result: 'alreadyOwned' };
      }
      purchase = createPurchase({
        state: outcome === 'pending' ? 'pending' : 'purchased',
        isVerified: outcome !== 'unverified',
      });
      return { result: 'completed', purchases: [purchase] };
    },

    async queryPurchases() {
      await connectToStore();
      return getActivePurchases();
    },

    async syncPurchases() {
      await connectToStore();
      return outcome !== 'cancel';
    },

    async finishPurchase(purchaseId) {
      await connectToStore();
      if (purchase?.purchaseId === purchaseId) {
        purchase = { ...purchase, isFinished: true };
      }
    },

    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const controls = {
    /** Sets how later purchases end. 'delay' slows every store call and then succeeds. */
    setOutcome(nextOutcome) {
      if (!OUTCOMES.includes(nextOutcome)) {
        throw new RangeError(`outcome must be one of ${OUTCOMES}, received ${nextOutcome}`);
      }
      outcome = nextOutcome;
    },
    setStoreReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
    approvePendingPurchase: () => changePurchaseState('pending', 'purchased'),
    /** As in the real stores, a declined purchase disappears without an event. */
    declinePendingPurchase() {
      if (purchase?.state === 'pending') {
        purchase = null;
      }
    },
    refundPurchase: () => changePurchaseState('purchased', 'revoked'),
    getStoredPurchase: () => purchase,
  };

  return { bridge, controls };
}
