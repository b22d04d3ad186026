import GroupHeading from '../../src/components/GroupHeading';
import SegmentedControl from '../../src/components/SegmentedControl';
import SwitchRow from '../../src/components/SwitchRow';
import ButtonRow from './ButtonRow';
import PlugSwitch from './PlugSwitch';
import { getPickerProps, getSwitchProps } from './settingProps';

const BLUETOOTH_STATES = [
  { value: 'ready', label: 'Ready' },
  { value: 'denied', label: 'Denied' },
  { value: 'poweredOff', label: 'Off' },
  { value: 'locationOff', label: 'No location' },
  { value: 'unsupported', label: 'Absent' },
];

/** Plugs a USB synthesizer and sets how Bluetooth behaves. */
export default function DeviceControls({ panel }) {
  const { midiPort, connectedPorts, synth } = panel;

  function dropBluetoothDevices() {
    connectedPorts
      .filter(({ transport }) => transport === 'bluetooth')
      .forEach(({ id }) => midiPort.unplugDevice(id));
  }

  return (
    <>
      <PlugSwitch panel={panel} device={synth} />
      <GroupHeading>Bluetooth</GroupHeading>
      <SegmentedControl
        label="Bluetooth state"
        options={BLUETOOTH_STATES}
        {...getPickerProps(panel, 'bluetoothState')}
      />
      <SwitchRow title="Connections fail" {...getSwitchProps(panel, 'isConnectionFailing')} />
      <ButtonRow
        actions={{ 'Fail scan': midiPort.failBluetoothScan, Disconnect: dropBluetoothDevices }}
      />
    </>
  );
}
