import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/tokens';
import OptionRow from '../OptionRow';

/** A device that a Bluetooth scan has found. A tap connects it. */
export default function NearbyDeviceRow({ device, onConnect }) {
  const title = device.name || 'Unnamed device';

  if (device.status === 'connecting') {
    return (
      <OptionRow
        accessible
        aria-busy
        icon={Bluetooth}
        iconColor={palette.midiChannel}
        title={title}
        description="Connecting…"
        accessory={<ActivityIndicator aria-hidden color={palette.live} />}
      />
    );
  }
  const hasFailed = device.status === 'failed';
  const ActionIcon = hasFailed ? RotateCw : Plus;
  return (
    <OptionRow
      label={`Connect ${title}`}
      icon={hasFailed ? TriangleAlert : Bluetooth}
      iconColor={hasFailed ? palette.error : palette.midiChannel}
      title={title}
      description={hasFailed ? "Couldn't connect. Move closer and try again." : 'Tap to connect'}
      accessory={<ActionIcon size={22} color={palette.live} />}
      onPress={onConnect}
    />
  );
}
