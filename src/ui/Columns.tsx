import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { useIsWide } from './useIsWide';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Two columns in a wide window. In a narrow one, `right` follows `left`. */
export function Columns({ left, right }: ColumnsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'lg' : 'md'} style={isWide && styles.wide}>
      <Stack isFlexible={isWide}>{left}</Stack>
      <Stack isFlexible={isWide}>{right}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'flex-start' },
});
