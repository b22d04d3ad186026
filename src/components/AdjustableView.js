import { View } from 'react-native';

/**
 * One screen-reader element with a value and `actions`, each { name, label }. Swiping up and down
 * calls `onAction` with 'increment' and 'decrement', and a double-tap with 'activate'.
 */
export default function AdjustableView({ label, valueText, actions, onAction, ...viewProps }) {
  return (
    <View
      accessible
      // iOS gives the adjustable trait to this role only, and not to role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName)}
      // VoiceOver sends no 'activate' action. Without this handler it touches the view's center.
      onAccessibilityTap={() => onAction('activate')}
      {...viewProps}
    />
  );
}
