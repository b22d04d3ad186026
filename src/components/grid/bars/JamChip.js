import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import BarChip, { BarText } from './BarChip';

/** The jam's name, which opens the Library. The Plugin view has no library, so there it is text. */
export default function JamChip({ isPlugin, isCramped }) {
  const navigation = useNavigation();
  const name = useEditor(({ jam }) => jam.name);
  // A cramped bar has room for the name or the icon, and for the icon alone once Redo appears.
  const isIconOnly = useEditor((state) => isCramped && state.redoStack.length > 0);
  const text = <BarText style={styles.name}>{name}</BarText>;
  if (isPlugin) {
    return <View style={styles.title}>{text}</View>;
  }
  return (
    <BarChip
      label={`Jams, ${name} is open`}
      helpText="Jams"
      icon={isCramped && !isIconOnly ? null : LayoutGrid}
      onPress={() => navigation.navigate('Library')}
      style={[styles.chip, !isIconOnly && styles.named]}
    >
      {!isIconOnly && text}
    </BarChip>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, maxWidth: 320, marginHorizontal: 'auto' },
  named: { justifyContent: 'flex-start', gap: space.sm },
  title: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 12 },
  name: { fontSize: 14 },
});
