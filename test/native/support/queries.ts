import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

/** Returns the topmost match. `getByRole` skips containers, which are not accessibility elements. */
export function getContainer(role: 'main' | 'dialog' | 'tablist') {
  return screen.root.findAll((node) => node.type === 'View' && node.props.role === role).at(-1);
}

/** Everything sent to VoiceOver or TalkBack in this test, oldest first. */
export function listAnnouncements() {
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest.mocked(announce).mock.calls.map(([text]) => text);
}
