import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

const IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

/** Drives the device's vibration motor. `strength` is one of HAPTIC_STRENGTHS. */
export function createHaptics() {
  return {
    playImpact: (strength) => impactAsync(IMPACT_STYLES[strength]),
    playTick: () => selectionAsync(),
  };
}
