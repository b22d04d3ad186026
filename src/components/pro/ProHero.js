import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import { EXAMPLES } from '../../music/examples';
import { setColorAlpha } from '../../utils/color';
import AppText from '../AppText';
import SectionThumbnail from '../SectionThumbnail';

const GRADIENT_COLORS = ['#b04fd9', palette.primary];
const GRADIENT_END = { x: 0.75, y: 0.7 };
const MIN_PICTURED_NOTE_COUNT = 8;
const MIN_PICTURE_HEIGHTS = { phone: 64, tablet: 240 };

function findFullestSection(jam) {
  return jam?.sections.reduce(
    (fullest, section) => (section.notes.length > fullest.notes.length ? section : fullest),
    jam.sections[0]
  );
}

/** Returns the user's own notes to picture, or an example's while the jam is nearly empty. */
function selectPicture(openJam) {
  const noteCount = findFullestSection(openJam)?.notes.length ?? 0;
  const jam = noteCount >= MIN_PICTURED_NOTE_COUNT ? openJam : EXAMPLES[0].createJam();
  return { jam, section: findFullestSection(jam) };
}

function JamPicture({ minHeight }) {
  const openJam = useEditor((state) => state.jam);
  const picture = useMemo(() => selectPicture(openJam), [openJam]);
  const [{ width, height }, setPictureLayout] = useState({ width: 0, height: 0 });

  return (
    <View style={styles.frame}>
      <View
        style={[styles.pictureArea, { minHeight }]}
        onLayout={(event) => setPictureLayout(event.nativeEvent.layout)}
      >
        <View style={StyleSheet.absoluteFill}>
          <SectionThumbnail {...picture} width={width} height={height} />
        </View>
      </View>
    </View>
  );
}

/** The gradient card of the Pro screen. Its picture of the open jam takes any spare height. */
export default function ProHero() {
  const { isTablet, isLandscape, isShortScreen } = usePageLayout();
  // On a short upright screen the picture would push the benefits under the footer.
  const hasPicture = isLandscape || !isShortScreen;

  return (
    <View style={styles.glow}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 0, y: 0 }}
        end={GRADIENT_END}
        style={styles.card}
      >
        {hasPicture && (
          <JamPicture minHeight={MIN_PICTURE_HEIGHTS[isTablet ? 'tablet' : 'phone']} />
        )}
        <View style={styles.text}>
          <View accessible role="heading" aria-label="Tonetile Pro" style={styles.title}>
            <AppText variant="title" maxFontSizeMultiplier={1.5}>
              Tonetile
            </AppText>
            <View style={styles.badge}>
              <AppText
                variant="subheading"
                maxFontSizeMultiplier={1.2}
                color={palette.textOnBright}
                style={styles.badgeText}
              >
                PRO
              </AppText>
            </View>
          </View>
          <AppText>Take your jams anywhere.</AppText>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    flexGrow: 1,
    borderRadius: radii.sheet,
    boxShadow: `0 16px 28px ${setColorAlpha(palette.primary, 0.35)}`,
  },
  card: { flexGrow: 1, gap: space.md, padding: space.screen, borderRadius: radii.sheet },
  frame: {
    flexGrow: 1,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: setColorAlpha(palette.background, 0.9),
  },
  pictureArea: { flexGrow: 1 },
  text: { gap: space.xs },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: palette.gold,
  },
  badgeText: { fontSize: 14 },
});
