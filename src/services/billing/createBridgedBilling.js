export const PRO_PRODUCT_ID = 'app.tonetile.pro';

const isProPurchase = (purchase) => purchase.productIds.includes(PRO_PRODUCT_ID);

/** Reduces the store's `purchases` to the ownership of Pro. */
function resolveOwnership(purchases) {
  const proPurchases = purchases.filter(isProPurchase);
  const verifiedPurchase = proPurchases.find(
    ({ state, isVerified }) => state === 'purchased' && isVerified
  );
  if (verifiedPurchase) {
    const { purchaseId, isFinished } = verifiedPurchase;
    return { status: 'owned', purchaseId, isFinished };
  }
  if (proPurchases.some(({ state, isVerified }) => !isVerified || state === 'unknown')) {
    return { status: 'unverified' };
  }
  return { status: proPurchases.some(({ state }) => state === 'pending') ? 'pending' : 'notOwned' };
}

/**
 * Returns the Billing service over `bridge` (see modules/billing). A call rejects when the store
 * is unreachable or refuses.
 *
 * An ownership is { status: 'owned', purchaseId, isFinished }, or { status } with 'pending',
 * 'unverified' or 'notOwned'. `buy` and `restore` may also resolve { status: 'cancelled' }.
 */
export function createBridgedBilling(bridge) {
  const getOwnership = async () => resolveOwnership(await bridge.queryPurchases());

  /** StoreKit redelivers a refund at every launch until it is finished, which covers a failure. */
  function finishRevokedPurchases(purchases) {
    const revokedPurchases = purchases.filter(({ state }) => state === 'revoked');
    return Promise.allSettled(
      revokedPurchases.map(({ purchaseId }) => bridge.finishPurchase(purchaseId))
    );
  }

  return {
    getOwnership,

    isPro: async () => (await getOwnership()).status === 'owned',

    /** Resolves { displayPrice }, formatted by the store in the user's currency. */
    async getProduct() {
      const product = await bridge.getProduct(PRO_PRODUCT_ID);
      if (!product) {
        throw new Error(`The store lists no product with productId ${PRO_PRODUCT_ID}`);
      }
      return product;
    },

    async buy() {
      const { result, purchases } = await bridge.launchPurchase(PRO_PRODUCT_ID);
      if (result === 'completed') {
        return resolveOwnership(purchases);
      }
      return result === 'alreadyOwned' ? getOwnership() : { status: result };
    },

    async restore() {
      const isSynced = await bridge.syncPurchases();
      return isSynced ? getOwnership() : { status: 'cancelled' };
    },

    /** Tells the store that Pro was delivered. Google Play refunds after three days without it. */
    finishPurchase: (purchaseId) => bridge.finishPurchase(purchaseId),

    /** Calls `listener(ownership)` on an approval, a refund or a purchase on another device. */
    subscribeToOwnership(listener) {
      const subscription = bridge.addListener('onPurchasesUpdated', ({ purchases }) => {
        finishRevokedPurchases(purchases);
        if (purchases.some(isProPurchase)) {
          listener(resolveOwnership(purchases));
        }
      });
      return () => subscription.remove();
    },
  };
}
