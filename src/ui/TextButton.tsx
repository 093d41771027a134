import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import type { ColorRole } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'link';
  color?: ColorRole;
  isCentered?: boolean;
}

export function TextButton({
  label,
  onPress,
  role,
  color = 'muted',
  isCentered = false,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      role={role}
      onPress={() => onPress()}
      style={[styles.button, isCentered && styles.centered]}
    >
      <Text color={color} isCentered={isCentered} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
  centered: { alignSelf: 'center' },
  label: { textDecorationLine: 'underline' },
});
