import { createStore } from 'zustand/vanilla';
import { BILLING_TOASTS } from './billingToasts';
import { createEntitlementStorage, NO_ENTITLEMENT } from './createEntitlementStorage';

/**
 * Holds the Pro entitlement and the state of the Pro screen. Only a verified purchase grants Pro,
 * and only a successful store query without the purchase withdraws it.
 *
 * `priceStatus` is 'loading', 'ready' or 'unavailable'. `operation` is null, 'buying' or
 * 'restoring'. `notice` is null, 'pending' or 'nothingToRestore'.
 */
export function createProStore({ billing, fileStore, clock, showToast }) {
  const storage = createEntitlementStorage(fileStore);
  let unsubscribe = null;
  // A query is numbered as it starts, so that a slow one cannot overwrite a newer result.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function createSequenceNumber() {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  return createStore((set, get) => {
    async function saveEntitlement(entitlement) {
      const isNewlyUnlocked = entitlement.pro && !get().isPro;
      set({ isPro: entitlement.pro });
      try {
        await storage.write(entitlement);
      } catch {
        // Every refresh writes again, so only the first failure is worth a toast.
        if (isNewlyUnlocked) {
          showToast(BILLING_TOASTS.saveFailed);
        }
      }
    }

    async function grantPro({ purchaseId, isFinished }) {
      set({ notice: null });
      const verifiedAt = new Date(clock.getEpochMs()).toISOString();
      await saveEntitlement({ pro: true, purchaseId, verifiedAt });
      if (!isFinished) {
        // The store keeps reporting an unfinished purchase, so the next refresh retries.
        await billing.finishPurchase(purchaseId).catch(() => {});
      }
    }

    async function applyOwnership(ownership, sequenceNumber = createSequenceNumber()) {
      appliedSequenceNumber = sequenceNumber;
      if (ownership.status === 'owned') {
        await grantPro(ownership);
      } else if (ownership.status === 'pending') {
        set({ notice: 'pending' });
      } else if (ownership.status === 'notOwned' && get().isPro) {
        showToast(BILLING_TOASTS.withdrawn);
        await saveEntitlement(NO_ENTITLEMENT);
      }
    }

    function announceUnlock(ownership) {
      if (ownership.status === 'owned' && !get().isPro) {
        showToast(BILLING_TOASTS.unlocked);
      }
    }

    function handleStoreUpdate(ownership) {
      if (ownership.status === 'notOwned') {
        // A refund of an earlier purchase says nothing about a later one, so query them all.
        return get().refresh();
      }
      announceUnlock(ownership);
      return applyOwnership(ownership);
    }

    /** Resolves the result of `request`, or null if it rejects or another operation is running. */
    async function runOperation(operation, request, failureToast) {
      if (get().operation) {
        return null;
      }
      set({ operation });
      try {
        return await request();
      } catch {
        showToast(failureToast);
        return null;
      } finally {
        set({ operation: null });
      }
    }

    return {
      isPro: false,
      priceStatus: 'loading',
      displayPrice: null,
      operation: null,
      notice: null,

      /** Resolves once the stored entitlement is loaded. The store is queried in the background. */
      async start() {
        const { pro } = await storage.read();
        set({ isPro: pro });
        unsubscribe = billing.subscribeToOwnership(handleStoreUpdate);
        get().refresh();
      },

      /** Compares the entitlement with the store. A failed query changes nothing. */
      async refresh() {
        const sequenceNumber = createSequenceNumber();
        const ownership = await billing.getOwnership().catch(() => null);
        if (ownership && sequenceNumber > appliedSequenceNumber) {
          await applyOwnership(ownership, sequenceNumber);
        }
      },

      async loadPrice() {
        set({ priceStatus: 'loading' });
        try {
          const { displayPrice } = await billing.getProduct();
          set({ priceStatus: 'ready', displayPrice });
        } catch {
          set({ priceStatus: 'unavailable' });
        }
      },

      async buy() {
        const result = await runOperation('buying', billing.buy, BILLING_TOASTS.purchaseFailed);
        if (result?.status === 'owned' || result?.status === 'pending') {
          await handleStoreUpdate(result);
        } else if (result && result.status !== 'cancelled') {
          showToast(BILLING_TOASTS.unverified);
        }
      },

      async restore() {
        const { restoreFailed, unverified } = BILLING_TOASTS;
        const result = await runOperation('restoring', billing.restore, restoreFailed);
        if (!result || result.status === 'cancelled') {
          return;
        }
        if (result.status === 'unverified') {
          showToast(unverified);
          return;
        }
        set({ notice: result.status === 'notOwned' ? 'nothingToRestore' : null });
        announceUnlock(result);
        await applyOwnership(result);
      },

      /** No store reports a declined approval, so a pending notice must not last for ever. */
      dismissNotice: () => set({ notice: null }),

      dispose: () => unsubscribe?.(),
    };
  });
}
