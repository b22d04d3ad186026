import Bluetooth from 'lucide-react-native/icons/bluetooth';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Usb from 'lucide-react-native/icons/usb';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { useMidi } from '../../contexts/stores';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import OptionRow from '../OptionRow';
import SwitchRow from '../SwitchRow';
import { getPortDescription, getPortTitle } from './portText';

const TRANSPORT_ICONS = { usb: Usb, bluetooth: Bluetooth };

function EmptyDeviceCard() {
  return (
    <Card style={styles.emptyCard}>
      <View style={styles.badges}>
        <IconBadge icon={Usb} />
        <IconBadge icon={KeyboardMusic} color={palette.primaryLight} size={64} />
        <IconBadge icon={Bluetooth} color={palette.midiChannel} />
      </View>
      <AppText variant="subheading" style={styles.centeredText}>
        Connect a USB or Bluetooth MIDI device
      </AppText>
      <AppText variant="caption" color={palette.textSecondary} style={styles.centeredText}>
        USB devices appear here as soon as you plug them in.
      </AppText>
    </Card>
  );
}

function getPortBadge({ status, enabled, transport }) {
  if (status === 'failed') {
    return { icon: TriangleAlert, iconColor: palette.error };
  }
  return {
    icon: status === 'disconnected' ? Unplug : TRANSPORT_ICONS[transport],
    iconColor: enabled ? palette.live : palette.textSecondary,
  };
}

/** Every MIDI port with its switch, or the invitation to connect one. */
export default function DeviceList() {
  const ports = useMidi((state) => state.ports);
  const setPortEnabled = useMidi((state) => state.setPortEnabled);

  function renderPort(port) {
    const rowProps = {
      ...getPortBadge(port),
      title: getPortTitle(port, ports),
      description: getPortDescription(port),
    };
    if (port.status === 'disconnected') {
      return <OptionRow key={port.id} accessible {...rowProps} />;
    }
    return (
      <SwitchRow
        key={port.id}
        value={port.enabled}
        onValueChange={(isEnabled) => setPortEnabled(port.id, isEnabled)}
        {...rowProps}
      />
    );
  }

  return (
    <>
      {ports.every(({ status }) => status === 'disconnected') && <EmptyDeviceCard />}
      {ports.map(renderPort)}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: 6, paddingVertical: space.screen },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: space.sm },
  centeredText: { maxWidth: 280, textAlign: 'center' },
});
