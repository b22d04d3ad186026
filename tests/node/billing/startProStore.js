import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createEntitlementStorage } from '../../../src/services/billing/createEntitlementStorage';
import { createProStore } from '../../../src/services/billing/createProStore';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts a Pro store on fake timers. Pass an earlier start's services to simulate a restart. */
export async function startProStore({
  billing = createFakeBilling(),
  fileStore = createFakeFileStore(),
} = {}) {
  jest.useFakeTimers({ now: Date.parse('2026-03-01T12:00:00.000Z') });
  const showToast = jest.fn();
  const store = createProStore({ billing, fileStore, showToast, clock: { getEpochMs: Date.now } });
  await store.getState().start();
  await flushPromises();
  return {
    billing,
    fileStore,
    showToast,
    getState: store.getState,
    readEntitlement: () => createEntitlementStorage(fileStore).read(),
  };
}
