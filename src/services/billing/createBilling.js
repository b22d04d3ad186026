import { getBillingBridge } from '../../../modules/billing';
import { createBridgedBilling } from './createBridgedBilling';

/** Returns the Billing service of the device's app store. */
export function createBilling() {
  return createBridgedBilling(getBillingBridge());
}
