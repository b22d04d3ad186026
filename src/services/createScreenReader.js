import { AccessibilityInfo } from 'react-native';

/** Speaks through VoiceOver or TalkBack and moves their focus. */
export function createScreenReader() {
  return {
    announce: (text) => AccessibilityInfo.announceForAccessibility(text),
    focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
