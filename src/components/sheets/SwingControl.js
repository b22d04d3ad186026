import { StyleSheet, View } from 'react-native';
import { palette, radii, space, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { useGestureEdit } from '../../hooks/useGestureEdit';
import { setSwing } from '../../music/jam';
import { getSwungPosition } from '../../music/timing';
import { createRange } from '../../utils/math';
import { formatPercent } from '../../utils/text';
import AmountSlider from '../AmountSlider';
import AppText from '../AppText';
import ControlHeading from '../settings/ControlHeading';

const DIAGRAM_STEP_COUNT = 8;

/** Draws each step as wide as it lasts, which shows swing without sound. */
function SwingDiagram({ swing }) {
  return (
    <View aria-hidden style={styles.diagram}>
      {createRange(DIAGRAM_STEP_COUNT).map((step) => {
        const flex = getSwungPosition(step + 1, swing) - getSwungPosition(step, swing);
        return (
          <View key={step} style={[styles.step, step % 2 === 1 && styles.oddStep, { flex }]} />
        );
      })}
    </View>
  );
}

/** The jam's swing amount. It stays editable while the tempo comes from outside. */
export default function SwingControl() {
  const swing = useEditor((state) => state.jam?.swing ?? 0);
  const { applyEdit, endGesture } = useGestureEdit();
  const valueText = swing === 0 ? 'Straight' : formatPercent(swing);
  return (
    <View style={styles.control}>
      <ControlHeading title="Swing" detail={valueText} />
      <SwingDiagram swing={swing} />
      <View>
        <AmountSlider
          label="Swing"
          valueText={valueText}
          value={swing}
          color={trackColors.chords}
          onChange={(value) => applyEdit((jam) => setSwing(jam, value))}
          onComplete={endGesture}
        />
        <AppText variant="caption" color={palette.textSecondary}>
          Plays every second step late, for a bounce
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
  diagram: {
    flexDirection: 'row',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  step: { height: 22, borderRadius: 6, backgroundColor: palette.controlStrong },
  oddStep: { backgroundColor: trackColors.chords },
});
