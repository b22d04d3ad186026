import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { recordPressedControl } from '../hooks/useModalFocus';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 200, dampingRatio: 0.6 };

/** The base of every control: it springs when pressed and has a role, a label and a state. */
export default function PressableScale({
  label,
  role = 'button',
  disabled = false,
  pressedScale = 0.94,
  onPress,
  onLongPress,
  style,
  ...pressableProps
}) {
  const controlRef = useRef(null);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // A screen reader activates a control without pressing in, so the activation records it.
  function handleActivation(callback) {
    recordPressedControl(controlRef);
    callback?.();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      ref={controlRef}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => handleActivation(onPress)}
      onLongPress={onLongPress && (() => handleActivation(onLongPress))}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[disabled && styles.disabled, style, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
