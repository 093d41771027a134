import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Quote } from '../../ui/Quote';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { RootScreenProps } from '../navigation/routes';
import { TaperIllustration } from './TaperIllustration';
import { WelcomeRestore } from './WelcomeRestore';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactNode {
  return (
    <Screen
      contentContainerStyle={styles.content}
      footer={
        <>
          <Button label="Get my Crash Score" onPress={() => navigation.navigate('Quiz')} />
          <WelcomeRestore />
        </>
      }
    >
      <Text variant="label" color="caffeine">
        Caffeine Quit Coach
      </Text>
      <TaperIllustration />
      <Stack>
        <Heading variant="display">{'Get off the cans.\nOn a real date.'}</Heading>
        <Quote text="I drank six a day, and I quit. Answer six questions and I will show you what yours cost." />
      </Stack>
      <Text variant="caption" color="muted">
        That is the Sergeant, your coach. He is a written character, not a real person or a doctor.
        There is no account, and your data stays with you.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: SPACING.xl } });
