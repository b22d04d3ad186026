import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { palette, TOUCH_TARGET_SIZE } from '../constants/tokens';

/** The platform's slider in the app's colors. `valueText` is what a screen reader speaks. */
export default function AmountSlider({
  label,
  valueText,
  minimum = 0,
  maximum = 1,
  step = 0.01,
  color = palette.live,
  onChange,
  onComplete,
  style,
  ...sliderProps
}) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={minimum}
      maximumValue={maximum}
      step={step}
      minimumTrackTintColor={color}
      maximumTrackTintColor={palette.controlStrong}
      thumbTintColor={palette.text}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onComplete}
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
