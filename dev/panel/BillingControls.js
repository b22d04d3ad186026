import GroupHeading from '../../src/components/GroupHeading';
import SegmentedControl from '../../src/components/SegmentedControl';
import SwitchRow from '../../src/components/SwitchRow';
import ButtonRow from './ButtonRow';
import { getPickerProps, getSwitchProps } from './settingProps';

const OUTCOMES = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'failure', label: 'Failure' },
  { value: 'pending', label: 'Pending' },
  { value: 'delay', label: 'Delay' },
];

/** Sets how the simulated app store answers. */
export default function BillingControls({ panel }) {
  const { approvePendingPurchase, refundPurchase } = panel.billing;
  return (
    <>
      <GroupHeading>Next purchase</GroupHeading>
      <SegmentedControl
        label="Purchase outcome"
        options={OUTCOMES}
        {...getPickerProps(panel, 'billingOutcome')}
      />
      <SwitchRow title="Store is reachable" {...getSwitchProps(panel, 'isStoreReachable')} />
      <ButtonRow actions={{ Approve: approvePendingPurchase, Refund: refundPurchase }} />
    </>
  );
}
