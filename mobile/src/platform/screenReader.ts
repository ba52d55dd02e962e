import { AccessibilityInfo } from 'react-native';
import type { View } from 'react-native';

/** Queued, so that VoiceOver first finishes saying "checked". */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
