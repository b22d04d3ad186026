import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, View } from 'react-native';
import appConfig from '../../../../app.json';
import { palette, radii, space } from '../../../constants/tokens';
import { useDeviceLayout } from '../../../hooks/useDeviceLayout';
import { setColorAlpha } from '../../../utils/color';
import AppText from '../../AppText';

const APP_MARK = require('../../../../assets/splash-icon.png');

const MIN_TEXT_WIDTH = 140;
const GRADIENT_COLORS = [setColorAlpha(palette.primary, 0.6), setColorAlpha(palette.primary, 0.1)];

/** The app's mark, name and version. */
export default function AppSummaryCard() {
  const { name, version } = appConfig.expo;
  const { fontScale } = useDeviceLayout();
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Image aria-hidden source={APP_MARK} style={styles.mark} />
      <View accessible style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="heading" style={styles.name}>
          {name}
        </AppText>
        <AppText>Music you can see and feel</AppText>
        <AppText variant="caption" color={palette.textSecondary}>
          {`Version ${version}`}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.border,
  },
  mark: { width: 104, height: 104 },
  text: { flexGrow: 1, flexShrink: 1, gap: space.xs, padding: space.sm },
  name: { fontSize: 24 },
});
