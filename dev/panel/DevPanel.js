import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import BottomSheet from '../../src/components/BottomSheet';
import PressableScale from '../../src/components/PressableScale';
import SegmentedControl from '../../src/components/SegmentedControl';
import { palette, radii } from '../../src/constants/tokens';
import BillingControls from './BillingControls';
import ClockControls from './ClockControls';
import DeviceControls from './DeviceControls';
import HostControls from './HostControls';
import PadControls from './PadControls';

const PAGES = [
  { value: 'devices', label: 'Devices', Controls: DeviceControls },
  { value: 'clock', label: 'Clock', Controls: ClockControls },
  { value: 'pads', label: 'Pads', Controls: PadControls },
  { value: 'host', label: 'Plugin', Controls: HostControls },
  { value: 'billing', label: 'Billing', Controls: BillingControls },
];

/** A tab on the screen's edge, and the sheet that it opens to drive the stand-ins. */
export default function DevPanel({ panelStore }) {
  const panel = useStore(panelStore);
  const [isOpen, setIsOpen] = useState(false);
  const [pageName, setPageName] = useState(PAGES[0].value);

  if (!isOpen) {
    return (
      <PressableScale label="Dev panel" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Wrench size={11} color={palette.textOnBright} />
      </PressableScale>
    );
  }
  const { Controls } = PAGES.find(({ value }) => value === pageName);
  return (
    <BottomSheet title="Dev panel" isDimmed={false} onClose={() => setIsOpen(false)}>
      <SegmentedControl label="Stand-in" options={PAGES} value={pageName} onChange={setPageName} />
      <Controls panel={panel} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    bottom: '18%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: palette.textSecondary,
  },
});
