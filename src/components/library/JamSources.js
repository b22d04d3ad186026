import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import {
  fontFamilies,
  palette,
  radii,
  space,
  TOUCH_TARGET_SIZE,
  trackColors,
} from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { useJamImport } from '../../hooks/useJamImport';
import AppText from '../AppText';
import PressableScale from '../PressableScale';

/** On a narrower screen the three chips fit in one row only without their icons. */
const MIN_ICON_SCREEN_WIDTH = 360;

function SourceChip({ label, icon: Icon, color, onPress }) {
  const { width } = useDeviceLayout();
  return (
    <PressableScale label={label} onPress={onPress} style={styles.chip}>
      {width >= MIN_ICON_SCREEN_WIDTH && <Icon size={16} color={color} />}
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The ways to get a jam that somebody else made. */
export default function JamSources() {
  const navigation = useNavigation();
  const { pasteLink, openFile } = useJamImport();
  return (
    <View style={styles.row}>
      <SourceChip
        label="Examples"
        icon={Sparkles}
        color={trackColors.melody}
        onPress={() => navigation.navigate('Examples')}
      />
      <SourceChip
        label="Paste link"
        icon={ClipboardPaste}
        color={trackColors.chords}
        onPress={pasteLink}
      />
      <SourceChip label="Open file" icon={FolderOpen} color={trackColors.bass} onPress={openFile} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.control,
  },
  label: { fontFamily: fontFamilies.semiBold },
});
