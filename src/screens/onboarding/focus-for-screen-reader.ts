import { AccessibilityInfo, Platform, type Text } from 'react-native';

/** A ref that starts a screen reader at this text when it appears. */
export function focusForScreenReader(text: Text | null): void {
  if (!text) return;
  if (Platform.OS === 'web') Object.assign(text, { tabIndex: -1 }).focus();
  else AccessibilityInfo.sendAccessibilityEvent(text, 'focus');
}
