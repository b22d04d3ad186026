import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { palette, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { clampNumber } from '../utils/math';
import AdjustableView from './AdjustableView';

/** A screen reader crosses the whole range in about this many swipes. */
const SWIPE_COUNT = 20;
const SWIPE_DIRECTIONS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The platform's slider in the app's colors. It is wrapped because its own view is not adjustable
 * with VoiceOver. `valueText` is what a screen reader speaks.
 */
export default function AmountSlider({
  label,
  valueText,
  value,
  minimum = 0,
  maximum = 1,
  step = 0.01,
  color = palette.live,
  onChange,
  onComplete,
}) {
  function performAction(actionName) {
    if (actionName in SWIPE_DIRECTIONS) {
      const increment = Math.ceil((maximum - minimum) / SWIPE_COUNT / step) * step;
      onChange(clampNumber(value + SWIPE_DIRECTIONS[actionName] * increment, minimum, maximum));
      onComplete?.();
    }
  }

  return (
    <AdjustableView
      label={label}
      valueText={valueText}
      actions={ACCESSIBILITY_ACTIONS}
      onAction={performAction}
    >
      <View aria-hidden>
        <Slider
          testID={`${label} slider`}
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          minimumTrackTintColor={color}
          maximumTrackTintColor={palette.controlStrong}
          thumbTintColor={palette.text}
          tapToSeek
          onValueChange={onChange}
          onSlidingComplete={onComplete}
          style={styles.slider}
        />
      </View>
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
