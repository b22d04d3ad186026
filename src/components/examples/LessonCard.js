import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import AppText from '../AppText';
import Card from '../Card';
import PreviewPicture from '../import/PreviewPicture';
import { getSongOutline } from '../import/songOutline';

/** A lesson: its picture, its name and a sentence on what to try. */
export default function LessonCard({ example, jam, onPress }) {
  return (
    <Card
      label={example.name}
      accessibilityHint={example.description}
      onPress={onPress}
      style={styles.card}
    >
      <PreviewPicture
        jam={jam}
        section={getSongOutline(jam).coverPage.section}
        height={72}
        style={styles.picture}
      />
      <View style={styles.text}>
        <AppText variant="label">{example.name}</AppText>
        <AppText variant="caption" color={palette.textSecondary}>
          {example.description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  picture: { width: 88, padding: space.sm, borderRadius: radii.control },
  text: { flex: 1, gap: space.xs },
});
