import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Heading color="muted">{title}</Heading>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.sm } });
