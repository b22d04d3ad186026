import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { usePro } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import AppText from '../AppText';
import NoticeRow from '../NoticeRow';
import PillButton from '../PillButton';

const NOTICES = {
  pending: {
    icon: Hourglass,
    color: palette.gold,
    title: 'Your purchase is pending',
    message: 'Pro unlocks by itself once the store approves it.',
  },
  nothingToRestore: {
    icon: SearchX,
    color: palette.primaryLight,
    title: 'No purchase to restore',
    message: "Check that you're signed in with the account that bought Pro.",
  },
  unreachable: {
    icon: WifiOff,
    color: palette.error,
    title: "Can't reach the store",
    message: 'Check your connection. Everything else works offline.',
  },
};

function getMainButtonProps({ operation, notice, priceStatus, displayPrice, buy, loadPrice }) {
  if (operation === 'buying') {
    return { label: 'Waiting for the store…', isBusy: true };
  }
  if (notice === 'pending') {
    return { label: 'Waiting for approval', disabled: true };
  }
  if (priceStatus === 'loading') {
    return { label: 'Getting the price…', isBusy: true };
  }
  const disabled = operation !== null;
  if (priceStatus === 'unavailable') {
    return { label: 'Try again', disabled, onPress: loadPrice };
  }
  return { label: `Unlock for ${displayPrice}`, disabled, onPress: buy };
}

/** The price, Buy and Restore, in every state of the store. */
export default function PurchaseActions() {
  const state = usePro((currentState) => currentState);
  const { operation, priceStatus, restore } = state;
  const notice = state.notice ?? (priceStatus === 'unavailable' ? 'unreachable' : null);
  const { isRotatedPhone, hasFixedFooter } = usePageLayout();
  const isHorizontal = isRotatedPhone && hasFixedFooter;

  return (
    <View style={styles.stack}>
      {notice && <NoticeRow {...NOTICES[notice]} />}
      <View style={isHorizontal ? styles.row : styles.stack}>
        <View style={isHorizontal && styles.column}>
          <PillButton {...getMainButtonProps(state)} />
        </View>
        <View style={isHorizontal && styles.column}>
          <AppText variant="caption" color={palette.textSecondary} style={styles.caption}>
            Pay once. No subscription.
          </AppText>
          <PillButton
            variant="plain"
            label={operation === 'restoring' ? 'Restoring…' : 'Restore purchase'}
            isBusy={operation === 'restoring'}
            disabled={operation !== null}
            onPress={restore}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  row: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.lg },
  column: { flex: 1 },
  caption: { textAlign: 'center' },
});
