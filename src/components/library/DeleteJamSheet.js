import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { palette, space } from '../../constants/tokens';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import PillButton from '../PillButton';

/** Asks before a jam is deleted. */
export default function DeleteJamSheet({ name, isTemplate, onDelete, onClose }) {
  const templateNote = isTemplate ? ' It is your template, so new jams will start blank.' : '';

  function confirmDeletion() {
    onClose();
    onDelete();
  }

  return (
    <BottomSheet title="Delete this jam?" icon={Trash} iconColor={palette.error} onClose={onClose}>
      <AppText color={palette.textSecondary} style={styles.message}>
        {`“${name}” will be removed from this device. This can't be undone.${templateNote}`}
      </AppText>
      <PillButton label="Delete" variant="danger" onPress={confirmDeletion} />
      <PillButton label="Cancel" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: space.xs, lineHeight: 22 },
});
