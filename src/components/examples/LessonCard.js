import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import AppText from '../AppText';
import Card from '../Card';
import PreviewPicture from '../import/PreviewPicture';
import { getSongOutline } from '../import/songOutline';

/** Larger text needs the card's whole width. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** A lesson: its picture, its name and a sentence on what to try. */
export default function LessonCard({ example, jam, onPress }) {
  const isStacked = useDeviceLayout().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <Card
      label={example.name}
      accessibilityHint={example.description}
      onPress={onPress}
      style={[styles.card, !isStacked && styles.row]}
    >
      <PreviewPicture
        jam={jam}
        section={getSongOutline(jam).coverPage.section}
        height={72}
        style={[styles.picture, !isStacked && styles.sidePicture]}
      />
      <View style={[styles.text, !isStacked && styles.sideText]}>
        <AppText variant="label">{example.name}</AppText>
        <AppText variant="caption" color={palette.textSecondary}>
          {example.description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 14, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { padding: space.sm, borderRadius: radii.control },
  sidePicture: { width: 88 },
  text: { gap: space.xs },
  sideText: { flex: 1 },
});
