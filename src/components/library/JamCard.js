import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import { getKeyName } from '../../music/noteNames';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import { formatEditDate, getDisplayName, PROBLEM_LABELS } from './jamLabels';
import JamPicture from './JamPicture';

const PICTURE_ASPECT_RATIO = 1.38;
const MAX_PICTURE_HEIGHT = 170;
/** In a narrower card, tempo and key take a line each. */
const MIN_SINGLE_LINE_WIDTH = 160;

function getFacts(summary) {
  return summary.problem
    ? [PROBLEM_LABELS[summary.problem].badge]
    : [`${summary.bpm} BPM`, getKeyName(summary)];
}

/** One jam in the Library. `onPress` and `onShowActions` receive `summary`. */
function JamCard({ summary, width, nowMs, isOpen, isTemplate, onPress, onShowActions }) {
  const name = getDisplayName(summary);
  const facts = getFacts(summary);
  const editDate = summary.updatedAt && formatEditDate(summary.updatedAt, nowMs);
  const pictureHeight = Math.min(Math.round(width / PICTURE_ASPECT_RATIO), MAX_PICTURE_HEIGHT);
  const labelParts = [name, isOpen && 'open now', isTemplate && 'template', ...facts, editDate];

  return (
    <View style={{ width }}>
      <Card
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(summary)}
        onLongPress={() => onShowActions(summary)}
        style={[styles.card, isOpen && styles.openCard]}
      >
        <JamPicture summary={summary} width={width} height={pictureHeight} />
        {isTemplate && (
          <View style={styles.badge}>
            <AppText variant="label" color={palette.textOnBright} style={styles.badgeText}>
              Template
            </AppText>
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={summary.problem ? palette.error : palette.textSecondary}
          >
            {facts.join(width < MIN_SINGLE_LINE_WIDTH ? '\n' : ' · ')}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {editDate}
          </AppText>
        </View>
      </Card>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${name}`}
        color={palette.textSecondary}
        backgroundColor="transparent"
        onPress={() => onShowActions(summary)}
        style={[styles.actionsButton, { top: pictureHeight - 2 }]}
      />
    </View>
  );
}

export default memo(JamCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  openCard: { borderColor: palette.live },
  badge: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.gold,
  },
  badgeText: { fontSize: 11 },
  details: { gap: 3, paddingLeft: 12, paddingRight: space.xs, paddingVertical: 10 },
  name: { marginRight: 26, fontSize: 15 },
  actionsButton: { position: 'absolute', right: -4 },
});
