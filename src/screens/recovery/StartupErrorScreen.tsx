import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';

const EXPLANATIONS = {
  newerDatabase: 'It was saved by a newer version of the app. Update the app to open it.',
  unreadable:
    'The file is damaged, or the phone is out of storage. Free some space and try again. If that fails, reinstall the app and restore from iCloud or a backup file.',
};

interface StartupErrorScreenProps {
  cause: keyof typeof EXPLANATIONS;
  onRetry(): void;
}

export function StartupErrorScreen({ cause, onRetry }: StartupErrorScreenProps): ReactNode {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <Heading variant="display">Your data didn’t open</Heading>
      <Message text={EXPLANATIONS[cause]} />
      <Text color="muted">The app has left it untouched.</Text>
    </Screen>
  );
}
