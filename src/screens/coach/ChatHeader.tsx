import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getModelProblemDetail, MODEL_BANNER_TITLE } from '../../content/replies/modelProblemText';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING, useColors } from '../../ui/theme';
import { useRuntime } from '../hooks/useRuntime';

export function ChatHeader(): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { chatState, services } = useRuntime();
  const problem = useStore(chatState, (state) => state.modelProblem);
  const bannerLines = [
    problem && MODEL_BANNER_TITLE,
    problem && getModelProblemDetail(problem),
    services.locale.languageTag.startsWith('en')
      ? null
      : 'He reads English only, symptoms included.',
  ];
  return (
    <View style={[styles.header, { borderColor: colors.line }]}>
      <Row isSpread isWrapping>
        <Heading>The Sergeant</Heading>
        <TextButton role="link" label="Urgent help" onPress={() => navigation.navigate('Help')} />
      </Row>
      {bannerLines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderBottomWidth: 1 },
});
