import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { palette } from '../../constants/tokens';

const NOTICES_BY_STATUS = {
  denied: {
    icon: BluetoothOff,
    iconColor: palette.gold,
    title: "Bluetooth isn't allowed",
    description:
      'Tonetile needs your permission to find wireless instruments nearby. USB devices still work.',
  },
  poweredOff: {
    icon: BluetoothOff,
    iconColor: palette.gold,
    title: 'Bluetooth is off',
    description: 'Turn it on, then scan again. USB devices still work.',
  },
  locationOff: {
    icon: MapPinOff,
    iconColor: palette.gold,
    title: 'Location is off',
    description:
      'This version of Android only finds Bluetooth devices while Location is on. Tonetile never reads where you are.',
  },
  unsupported: {
    icon: BluetoothOff,
    iconColor: palette.textSecondary,
    title: 'No Bluetooth MIDI here',
    description: "This phone or tablet can't connect to wireless instruments. Try a USB cable.",
  },
  failed: {
    icon: TriangleAlert,
    iconColor: palette.error,
    title: 'The scan stopped',
    description: 'Check that Bluetooth is on, wait a moment and scan again.',
  },
};

const NOTHING_FOUND_NOTICE = {
  icon: BluetoothSearching,
  iconColor: palette.midiChannel,
  title: 'No devices found',
  description: 'Check that yours is on, nearby and not connected to anything else.',
};

/** Returns the OptionRow props that explain the scan's state, or undefined if it needs no words. */
export function getBluetoothNotice({ status, devices }) {
  const isEmptyResult = status === 'finished' && devices.length === 0;
  return isEmptyResult ? NOTHING_FOUND_NOTICE : NOTICES_BY_STATUS[status];
}
