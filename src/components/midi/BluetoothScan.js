import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useMidi, useMidiStore } from '../../contexts/stores';
import IconButton from '../IconButton';
import OptionRow from '../OptionRow';
import PillButton from '../PillButton';
import { getBluetoothNotice } from './bluetoothNotices';
import NearbyDeviceRow from './NearbyDeviceRow';

function SpinnerIcon({ color }) {
  return <ActivityIndicator color={color} />;
}

function ScanControl({ status }) {
  const { midiPort } = useServices();
  const { startBluetoothScan, stopBluetoothScan } = useMidiStore().getState();
  const hasDevice = useMidi(({ ports }) => ports.some((port) => port.status !== 'disconnected'));

  if (status === 'scanning') {
    return (
      <OptionRow
        icon={SpinnerIcon}
        iconColor={palette.midiChannel}
        highlightColor={palette.midiChannel}
        title="Looking for devices…"
        description="Put yours in pairing mode"
        accessory={<IconButton icon={X} label="Stop scanning" onPress={stopBluetoothScan} />}
      />
    );
  }
  if (status === 'denied') {
    return (
      <PillButton label="Open settings" icon={Settings} onPress={midiPort.openSystemSettings} />
    );
  }
  const isFirstScan = status === 'idle' || status === 'requesting';
  return (
    <PillButton
      label={isFirstScan ? 'Scan for Bluetooth' : 'Scan again'}
      icon={BluetoothSearching}
      variant={hasDevice ? 'secondary' : 'primary'}
      isBusy={status === 'requesting'}
      onPress={startBluetoothScan}
    />
  );
}

/** The Bluetooth scan: its results, what prevents it, and the control that leads on from there. */
export default function BluetoothScan() {
  const { screenReader } = useServices();
  const bluetooth = useMidi((state) => state.bluetooth);
  const { connectBluetoothDevice, resetBluetoothScan } = useMidiStore().getState();
  const notice = getBluetoothNotice(bluetooth);

  useEffect(() => resetBluetoothScan, [resetBluetoothScan]);

  useEffect(() => {
    if (notice) {
      screenReader.announce(`${notice.title}. ${notice.description}`);
    }
  }, [notice, screenReader]);

  return (
    <>
      {notice && <OptionRow accessible {...notice} />}
      {bluetooth.status !== 'unsupported' && <ScanControl status={bluetooth.status} />}
      {bluetooth.devices.map((device) => (
        <NearbyDeviceRow
          key={device.id}
          device={device}
          onConnect={() => connectBluetoothDevice(device.id)}
        />
      ))}
    </>
  );
}
