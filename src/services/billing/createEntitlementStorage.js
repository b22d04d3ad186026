import { createJsonDocument } from '../storage/createJsonDocument';

const ENTITLEMENT_PATH = 'entitlement.json';

export const NO_ENTITLEMENT = { pro: false, purchaseId: null, verifiedAt: null };

/** Keeps the entitlement { pro, purchaseId, verifiedAt } on disk, so that Pro works offline. */
export function createEntitlementStorage(fileStore) {
  const document = createJsonDocument({ fileStore, path: ENTITLEMENT_PATH });

  return {
    /** Resolves NO_ENTITLEMENT for a missing or unreadable file. The next store query repairs it. */
    async read() {
      const entitlement = await document.read().catch(() => null);
      const isValid = entitlement?.pro === true && typeof entitlement.purchaseId === 'string';
      return isValid ? entitlement : NO_ENTITLEMENT;
    },

    write: (entitlement) => document.write(entitlement),
  };
}
