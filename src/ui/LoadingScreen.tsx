import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from './theme';

export function LoadingScreen(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.muted}
      style={[styles.screen, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
