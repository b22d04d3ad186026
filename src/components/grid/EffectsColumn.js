import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_SLOP } from '../../constants/gestures';
import { EFFECT_ICONS } from '../../constants/icons';
import { EFFECT_LABELS, TRACK_LABELS } from '../../constants/labels';
import { EFFECT_TYPES } from '../../constants/music';
import { palette, radii, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { useGestureEdit } from '../../hooks/useGestureEdit';
import { setColorAlpha } from '../../utils/color';
import { formatPercent } from '../../utils/text';
import AdjustableView from '../AdjustableView';
import { useGrid } from './GridContext';
import HelpLabel from './HelpLabel';
import LevelMeter from './LevelMeter';
import { createEffectControls } from './model/createEffectControls';

const PIP_WIDTH = 3;
const PIP_SPACING = 6;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'More' },
  { name: 'decrement', label: 'Less' },
  { name: 'activate', label: 'Next effect' },
];

/** A tap selects which of a lane's three effects the column shows; a slide changes its amount. */
function EffectsColumn({ lane, column }) {
  const { track } = lane;
  const grid = useGrid();
  const gestureEdit = useGestureEdit();
  const effects = useEditor(({ jam }) => jam.tracks[track].effects);
  const [effectType, setEffectType] = useState(
    () => EFFECT_TYPES.find((type) => effects[type] > 0) ?? EFFECT_TYPES[0]
  );
  const controls = useMemo(
    () => createEffectControls({ grid, gestureEdit, lane, column, effectType, setEffectType }),
    [grid, gestureEdit, lane, column, effectType]
  );
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId(`${track}-effect-slide`)
          .runOnJS(true)
          .activeOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
          .onStart(controls.startSlide)
          .onUpdate(controls.moveSlide)
          .onFinalize(gestureEdit.endGesture),
        Gesture.Tap()
          .withTestId(`${track}-effect-tap`)
          .runOnJS(true)
          .onStart(controls.selectNextEffect)
      ),
    [track, controls, gestureEdit]
  );

  const color = trackColors[track];
  const amount = effects[effectType];
  const Icon = EFFECT_ICONS[effectType];
  return (
    <GestureDetector gesture={gesture}>
      <AdjustableView
        label={`${TRACK_LABELS[track]} effects`}
        valueText={`${EFFECT_LABELS[effectType].full}, ${formatPercent(amount)}`}
        actions={ACCESSIBILITY_ACTIONS}
        onAction={controls.performAction}
        style={[styles.column, column, { top: lane.top, height: lane.height }]}
      >
        {amount > 0 && (
          <LinearGradient
            colors={[setColorAlpha(color, 0.6), setColorAlpha(color, 0.12)]}
            style={[styles.fill, { height: formatPercent(amount), borderTopColor: color }]}
          />
        )}
        <LevelMeter track={track} color={setColorAlpha(color, 0.55)} style={styles.meter} />
        <Icon size={16} color={amount > 0.8 ? palette.text : color} />
        {EFFECT_TYPES.map((type, index) => (
          <View
            key={type}
            style={[
              styles.pip,
              { left: column.width / 2 + (index - 1) * PIP_SPACING - PIP_WIDTH / 2 },
              effects[type] > 0 && { backgroundColor: color },
              type === effectType && styles.selectedPip,
            ]}
          />
        ))}
        <HelpLabel color={palette.text} style={[styles.helpLabel, { width: column.width }]}>
          {EFFECT_LABELS[effectType].short}
        </HelpLabel>
      </AdjustableView>
    </GestureDetector>
  );
}

export default memo(EffectsColumn);

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 9,
    borderRadius: radii.control,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 2 },
  meter: { top: 54, bottom: 6, width: 6 },
  pip: {
    position: 'absolute',
    top: 32,
    width: PIP_WIDTH,
    height: PIP_WIDTH,
    borderRadius: PIP_WIDTH / 2,
    backgroundColor: palette.controlStrong,
  },
  selectedPip: { top: 29, height: PIP_WIDTH + 3 },
  helpLabel: { top: 37 },
});
