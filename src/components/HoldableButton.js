import { HOLD_DURATION_MS } from '../constants/gestures';
import PressableScale from './PressableScale';

/** A PressableScale whose `onHold` is also a screen-reader action named `holdLabel`. */
export default function HoldableButton({ holdLabel, onHold, ...buttonProps }) {
  const holdProps = onHold && {
    delayLongPress: HOLD_DURATION_MS,
    onLongPress: onHold,
    accessibilityActions: [{ name: 'longpress', label: holdLabel }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'longpress' && onHold(),
  };
  return <PressableScale {...holdProps} {...buttonProps} />;
}
