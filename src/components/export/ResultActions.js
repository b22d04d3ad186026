import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import PillButton from '../PillButton';

/** Shares the finished file again, or returns to the options. */
export default function ResultActions() {
  const shareFile = useExporter((state) => state.shareFile);
  const reset = useExporter((state) => state.reset);
  const { isRotatedPhone } = usePageLayout();
  const buttonProps = isRotatedPhone ? { isCompact: true } : { style: styles.button };
  return (
    <View style={styles.row}>
      <PillButton variant="secondary" label="New export" onPress={reset} {...buttonProps} />
      <PillButton icon={Share} label="Share again" onPress={shareFile} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
