import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text: string): void {
  // TalkBack queues announcements by itself, and VoiceOver interrupts unless asked to queue.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
