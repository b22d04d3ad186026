import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { getKeyName } from '../../music/noteNames';
import { memoizeByIdentity } from '../../utils/memoize';
import AppText from '../AppText';
import Card from '../Card';
import PreviewPicture from '../import/PreviewPicture';
import { getSongOutline } from '../import/songOutline';

/** Larger text needs the card's whole width. */
const MAX_HORIZONTAL_FONT_SCALE = 1.3;
const PICTURE_HEIGHTS = { horizontal: 80, phone: 100, tablet: 130 };

const getExampleJam = memoizeByIdentity((example) => example.createJam());

/** A song under its picture, with its tempo and key, or a lesson beside its picture. */
export default function ExampleCard({ example, onPress }) {
  const { fontScale, isTablet } = useDeviceLayout();
  const jam = getExampleJam(example);
  const isSong = example.kind === 'song';
  const isHorizontal = !isSong && fontScale <= MAX_HORIZONTAL_FONT_SCALE;
  const stackedPictureHeight = isTablet ? PICTURE_HEIGHTS.tablet : PICTURE_HEIGHTS.phone;
  const details = `${jam.bpm} BPM · ${getKeyName(jam)}`;

  return (
    <Card
      label={example.name}
      accessibilityHint={isSong ? `${details}. ${example.description}` : example.description}
      onPress={onPress}
      style={[styles.card, isHorizontal && styles.row]}
    >
      <PreviewPicture
        jam={jam}
        section={getSongOutline(jam).coverPage.section}
        height={isHorizontal ? PICTURE_HEIGHTS.horizontal : stackedPictureHeight}
        style={isHorizontal && styles.sidePicture}
      />
      <View style={[styles.text, isHorizontal && styles.sideText]}>
        <AppText variant="label">{example.name}</AppText>
        {isSong && <AppText variant="caption">{details}</AppText>}
        <AppText variant="caption" color={palette.textSecondary}>
          {example.description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  sidePicture: { width: 104, justifyContent: 'center' },
  text: { gap: space.xs, padding: 12 },
  sideText: { flex: 1, justifyContent: 'center' },
});
