import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { ColorRole } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  label: string;
  icon: LucideIcon;
  color?: ColorRole;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  color,
  onPress,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
