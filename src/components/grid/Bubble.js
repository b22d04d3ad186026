import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import AppText from '../AppText';

/**
 * A white pill that never takes a touch. It is centered on the board's `x` where it has room, and
 * otherwise rests against the nearer edge.
 */
export default function Bubble({
  x,
  top,
  boardWidth,
  minLeft = space.sm,
  icon: Icon,
  text,
  testID,
}) {
  const isNearerLeft = x < boardWidth / 2;
  const centeringWidth = 2 * (Math.min(x, boardWidth - x) - space.sm);
  return (
    <View
      style={[
        styles.row,
        { top, left: minLeft, justifyContent: isNearerLeft ? 'flex-start' : 'flex-end' },
      ]}
    >
      <View style={[styles.centering, { minWidth: Math.max(0, centeringWidth) }]}>
        <View testID={testID} style={styles.bubble}>
          {Icon && <Icon size={18} color={palette.textOnBright} />}
          <AppText
            variant="subheading"
            color={palette.textOnBright}
            maxFontSizeMultiplier={1.4}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: space.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  centering: { flexShrink: 1, alignItems: 'center' },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: palette.text,
    boxShadow: `0 4px 16px ${palette.scrim}`,
  },
  text: { flexShrink: 1, fontSize: 13.5 },
});
