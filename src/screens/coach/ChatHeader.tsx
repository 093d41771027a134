import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getModelProblemDetail, MODEL_BANNER_TITLE } from '../../content/replies/modelProblemText';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { useRuntime } from '../hooks/useRuntime';

export function ChatHeader(): ReactNode {
  const colors = useColors();
  const problem = useStore(useRuntime().chatState, (state) => state.modelProblem);
  const bannerLines = problem ? [MODEL_BANNER_TITLE, getModelProblemDetail(problem)] : [];
  return (
    <Stack gap="xs" style={[styles.header, { borderColor: colors.line }]}>
      <Heading>The Sergeant</Heading>
      {bannerLines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderBottomWidth: 1 },
});
