import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import PageScreen from '../components/PageScreen';
import BenefitList from '../components/pro/BenefitList';
import ProHero from '../components/pro/ProHero';
import PurchaseActions from '../components/pro/PurchaseActions';
import UnlockedActions from '../components/pro/UnlockedActions';
import { space } from '../constants/tokens';
import { usePro, useProStore } from '../contexts/stores';
import { usePageLayout } from '../hooks/usePageLayout';

const MAX_WIDTHS = { oneColumn: 560, twoColumns: 980 };

/** Sells and restores Pro. Once unlocked, it continues to the route `nextRoute`, if given. */
export default function ProScreen({ navigation, route }) {
  const proStore = useProStore();
  const isPro = usePro((state) => state.isPro);
  const isFocused = useIsFocused();
  const { isLandscape, isTablet, isShortScreen, hasFixedFooter } = usePageLayout();
  const nextRoute = route.params?.nextRoute;

  useEffect(() => {
    const { loadPrice, refresh, dismissNotice } = proStore.getState();
    loadPrice();
    refresh();
    return dismissNotice;
  }, [proStore]);

  useEffect(() => {
    if (isPro && isFocused && nextRoute) {
      navigation.popTo(nextRoute);
    }
  }, [isPro, isFocused, nextRoute, navigation]);

  const actions = isPro ? <UnlockedActions /> : <PurchaseActions />;

  return (
    <PageScreen
      isModal
      footer={hasFixedFooter ? actions : null}
      maxWidth={isLandscape ? MAX_WIDTHS.twoColumns : MAX_WIDTHS.oneColumn}
    >
      <View
        style={[
          styles.content,
          isShortScreen && styles.compact,
          isTablet ? styles.centered : styles.filling,
          isLandscape && styles.columns,
        ]}
      >
        <View style={isLandscape ? styles.column : styles.filling}>
          <ProHero />
        </View>
        <View style={[styles.details, isLandscape && styles.column]}>
          <BenefitList isUnlocked={isPro} />
          {!hasFixedFooter && actions}
        </View>
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.screen },
  compact: { gap: 12 },
  filling: { flexGrow: 1 },
  centered: { marginVertical: 'auto', paddingBottom: space.xl * 2 },
  columns: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
  details: { gap: space.screen },
});
