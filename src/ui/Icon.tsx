import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorRole } from './theme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ glyph: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
