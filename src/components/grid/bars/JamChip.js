import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { useDeviceLayout } from '../../../hooks/useDeviceLayout';
import BarChip, { BarText } from './BarChip';

/** In a narrower window the name needs the icon's room. */
const MIN_ICON_WINDOW_WIDTH = 360;

/** The jam's name, which opens the Library. The Plugin view has no library, so there it is text. */
export default function JamChip({ isPlugin }) {
  const navigation = useNavigation();
  const { width } = useDeviceLayout();
  const name = useEditor(({ jam }) => jam.name);
  const text = <BarText style={styles.name}>{name}</BarText>;
  if (isPlugin) {
    return <View style={styles.title}>{text}</View>;
  }
  return (
    <BarChip
      label={`Jams, ${name} is open`}
      helpText="Jams"
      icon={width >= MIN_ICON_WINDOW_WIDTH ? LayoutGrid : null}
      onPress={() => navigation.navigate('Library')}
      style={styles.chip}
    >
      {text}
    </BarChip>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, justifyContent: 'flex-start', gap: space.sm },
  title: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
  name: { fontSize: 14 },
});
