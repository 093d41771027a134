import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { SPACING } from './theme';

const TONES = {
  error: { role: 'alert', color: 'danger', glyph: CircleAlert },
  info: { role: 'status', color: 'text', glyph: Info },
} as const;

export interface MessageProps {
  /** Nothing is rendered without it. */
  text: string | null | undefined;
  tone?: keyof typeof TONES;
}

/** An announced error or outcome, placed beside the control that it concerns. */
export function Message({ text, tone = 'error' }: MessageProps): ReactNode {
  if (!text) return null;
  const { role, color, glyph } = TONES[tone];
  return (
    <LiveRegion announcement={text} role={role} style={styles.message}>
      <Icon glyph={glyph} color={color} size={20} />
      <Text color={color}>{text}</Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ message: { flexDirection: 'row', gap: SPACING.sm } });
