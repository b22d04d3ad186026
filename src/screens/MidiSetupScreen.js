import OctagonX from 'lucide-react-native/icons/octagon-x';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GroupHeading from '../components/GroupHeading';
import ActivityLights from '../components/midi/ActivityLights';
import BluetoothScan from '../components/midi/BluetoothScan';
import ClockSwitches from '../components/midi/ClockSwitches';
import ControllerSection from '../components/midi/ControllerSection';
import DeviceList from '../components/midi/DeviceList';
import LaneChannels from '../components/midi/LaneChannels';
import PageScreen from '../components/PageScreen';
import PillButton from '../components/PillButton';
import PreferenceSwitch from '../components/PreferenceSwitch';
import ChannelPickerSheet from '../components/sheets/ChannelPickerSheet';
import { MAX_CONTENT_WIDTH, palette, space } from '../constants/tokens';
import { useMidi } from '../contexts/stores';
import { useDeviceLayout } from '../hooks/useDeviceLayout';

/** Two columns need this width at the default text size, and proportionally more above it. */
const MIN_TWO_COLUMN_WIDTH = 740;
const MAX_TWO_COLUMN_WIDTH = 960;

/** MIDI devices, lane channels, clock and the surface controller. */
export default function MidiSetupScreen() {
  const stopAllNotes = useMidi((state) => state.stopAllNotes);
  const hasEnabledPort = useMidi(({ ports }) => ports.some((port) => port.enabled));
  const [pickerTrack, setPickerTrack] = useState(null);
  const { width, fontScale } = useDeviceLayout();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];

  return (
    <PageScreen
      title="MIDI Setup"
      subtitle="Play your jam on synths and pads"
      actions={<ActivityLights />}
      maxWidth={hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH}
      sheet={
        pickerTrack && (
          <ChannelPickerSheet track={pickerTrack} onClose={() => setPickerTrack(null)} />
        )
      }
    >
      <View style={hasTwoColumns ? styles.columns : styles.column}>
        <View style={columnStyle}>
          <GroupHeading>Devices</GroupHeading>
          <DeviceList />
          <BluetoothScan />
          {hasEnabledPort && (
            <PillButton
              label="Stop all notes"
              icon={OctagonX}
              variant="secondary"
              onPress={stopAllNotes}
            />
          )}
        </View>
        <View style={columnStyle}>
          <GroupHeading>Lane channels</GroupHeading>
          <LaneChannels onSelectTrack={setPickerTrack} />
          <PreferenceSwitch
            name="midiOnly"
            icon={VolumeX}
            iconColor={palette.primaryLight}
            title="MIDI only"
            description="Silence Tonetile's own sounds while a device plays"
          />
          <GroupHeading>Clock</GroupHeading>
          <ClockSwitches />
          <GroupHeading>Surface controller</GroupHeading>
          <ControllerSection />
        </View>
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.lg },
  column: { gap: 12 },
  halfWidth: { flex: 1 },
});
