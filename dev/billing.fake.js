import { createBridgedBilling } from '../src/services/billing/createBridgedBilling';
import { createFakeBillingBridge } from './billingBridge.fake';

/** Returns the real Billing logic over a fake store, with that store's controls. */
export function createFakeBilling({ isOwned = false } = {}) {
  const { bridge, controls } = createFakeBillingBridge({ isOwned });
  return { ...createBridgedBilling(bridge), ...controls };
}
