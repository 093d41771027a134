import type { ReactNode } from 'react';
import { PRIVACY_POLICY, TERMS_OF_USE } from '../../content/legal';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import type { RootScreenProps } from '../navigation/routes';

const DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>): ReactNode {
  const { title, sections } = DOCUMENTS[route.params.document];
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      {sections.map(({ heading, body }) => (
        <Stack key={heading} gap="xs">
          <Heading variant="lead">{heading}</Heading>
          <Text color="muted">{body}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
