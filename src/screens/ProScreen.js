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
import { useDeviceLayout } from '../hooks/useDeviceLayout';

const MAX_WIDTHS = { oneColumn: 560, twoColumns: 980 };
const MIN_PICTURE_HEIGHTS = { phone: 64, rotatedPhone: 140, tablet: 240 };
/** With larger text a fixed footer would cover most of a phone's screen. */
const MAX_FOOTER_FONT_SCALE = 1.3;

/** Sells and restores Pro. Once unlocked, it continues to the route `nextRoute`, if given. */
export default function ProScreen({ navigation, route }) {
  const proStore = useProStore();
  const isPro = usePro((state) => state.isPro);
  const isFocused = useIsFocused();
  const { fontScale, isLandscape, isTablet } = useDeviceLayout();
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
  const phoneLayout = isLandscape ? 'rotatedPhone' : 'phone';
  const hasFooter = !isLandscape && !isTablet && fontScale <= MAX_FOOTER_FONT_SCALE;

  return (
    <PageScreen
      isModal
      footer={hasFooter ? actions : null}
      maxWidth={isLandscape ? MAX_WIDTHS.twoColumns : MAX_WIDTHS.oneColumn}
    >
      <View
        style={[
          styles.content,
          isTablet ? styles.centered : styles.filling,
          isLandscape && styles.columns,
        ]}
      >
        <View style={isLandscape ? styles.column : styles.filling}>
          <ProHero minPictureHeight={MIN_PICTURE_HEIGHTS[isTablet ? 'tablet' : phoneLayout]} />
        </View>
        <View style={[styles.details, isLandscape && styles.column]}>
          <BenefitList isUnlocked={isPro} />
          {!hasFooter && actions}
        </View>
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.screen },
  filling: { flexGrow: 1 },
  centered: { marginVertical: 'auto', paddingBottom: space.xl * 2 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  column: { flex: 1 },
  details: { gap: space.screen },
});
