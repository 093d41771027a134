import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { getHelpLines, type HelpLine } from '../../content/helpLines';
import { WARNING_SIGNS } from '../../content/safetyText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { Sheet } from '../../ui/Sheet';
import { Heading, Text } from '../../ui/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';

const CHANNELS = {
  call: { scheme: 'tel', verb: 'Call', glyph: Phone },
  text: { scheme: 'sms', verb: 'Text', glyph: MessageSquare },
};

export function HelpScreen({ navigation }: RootScreenProps<'Help'>): ReactNode {
  const { links, locale } = useRuntime().services;
  const { emergency, poison, crisis } = getHelpLines(locale.regionCode);
  const otherLines = [...poison, ...crisis];
  const dial = useAsyncAction(
    ({ channel, number }: HelpLine) =>
      links.openUrl(`${CHANNELS[channel].scheme}:${number.replace(/\D/g, '')}`),
    'This device could not dial. Use any phone to reach the number shown.',
  );

  return (
    <Sheet
      title="Get help"
      onClose={navigation.goBack}
      footer={dial.error ? <Message text={dial.error} /> : undefined}
    >
      <Text variant="lead">
        Chest pain, trouble breathing or feeling faint? Call{' '}
        {emergency?.number ?? 'your local emergency number'} now.
      </Text>
      {emergency && (
        <Button
          label={`Call ${emergency.number}`}
          variant="danger"
          icon={Phone}
          onPress={() => dial.runAction(emergency)}
        />
      )}
      {otherLines.length > 0 && (
        <List label="Poison and crisis lines">
          {otherLines.map((line) => (
            <ListRow
              key={line.name}
              title={`${CHANNELS[line.channel].verb} ${line.number}`}
              detail={[line.name, line.note].filter(Boolean).join('. ')}
              trailing={<Icon glyph={CHANNELS[line.channel].glyph} color="danger" />}
              onPress={() => dial.runAction(line)}
            />
          ))}
        </List>
      )}
      {emergency && (
        <Text variant="caption" color="muted">
          These numbers follow your device’s region, {locale.regionCode}. Anywhere else, use the
          local ones.
        </Text>
      )}
      <Heading>Warning signs</Heading>
      <List label="Warning signs">
        {WARNING_SIGNS.map(({ sign, action }) => (
          <ListRow key={sign} title={sign} detail={action} />
        ))}
      </List>
    </Sheet>
  );
}
