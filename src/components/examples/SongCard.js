import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { getKeyName } from '../../music/noteNames';
import AppText from '../AppText';
import Card from '../Card';
import PreviewPicture from '../import/PreviewPicture';
import { getSongOutline } from '../import/songOutline';

/** An example song: its picture, name, tempo, key and style. */
export default function SongCard({ example, jam, pictureHeight, onPress }) {
  const details = `${jam.bpm} BPM · ${getKeyName(jam)}`;
  return (
    <Card
      label={example.name}
      accessibilityHint={`${details}. ${example.description}`}
      onPress={onPress}
      style={styles.card}
    >
      <PreviewPicture
        jam={jam}
        section={getSongOutline(jam).coverPage.section}
        height={pictureHeight}
      />
      <View style={styles.text}>
        <AppText variant="label">{example.name}</AppText>
        <AppText variant="caption">{details}</AppText>
        <AppText variant="caption" color={palette.textSecondary}>
          {example.description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  text: { gap: space.xs, padding: 12 },
});
