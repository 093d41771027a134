import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { STARTERS } from '../../content/replies/options';
import type { CoachMessage, ReplyOption } from '../../domain/coachMessages';
import { Chip } from '../../ui/Chip';
import { LiveRegion } from '../../ui/LiveRegion';
import { Quote } from '../../ui/Quote';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { useRuntime } from '../hooks/useRuntime';
import { TabScrollArea } from '../navigation/TabScreen';
import { MessageBubble } from './MessageBubble';

const INITIAL_MESSAGE_COUNT = 12;
const EARLIER_MESSAGE_COUNT = 40;

interface MessageListProps {
  messages: readonly CoachMessage[];
  onOption(option: ReplyOption): void;
}

/** Opens on the last few messages, so that its cost does not grow with the history. */
export function MessageList({ messages, onOption }: MessageListProps): ReactNode {
  const isReplying = useStore(useRuntime().chatState, (state) => state.isReplying);
  const scrollRef = useRef<ScrollView>(null);
  const isPagingRef = useRef(false);
  const lastMessage = messages.at(-1);
  const [lastMessageAtMount] = useState(lastMessage);
  const [firstShownId, setFirstShownId] = useState(messages.at(-INITIAL_MESSAGE_COUNT)?.id);

  const firstIndex = Math.max(
    0,
    messages.findIndex(({ id }) => id === firstShownId),
  );
  const options = lastMessage ? (lastMessage.options ?? []) : STARTERS;
  const isNewReply = lastMessage?.role === 'coach' && lastMessage !== lastMessageAtMount;

  function showEarlierMessages(): void {
    isPagingRef.current = true;
    setFirstShownId(messages[firstIndex - EARLIER_MESSAGE_COUNT]?.id);
  }

  function scrollToLatest(): void {
    if (!isPagingRef.current) scrollRef.current?.scrollToEnd({ animated: false });
    isPagingRef.current = false;
  }

  return (
    <TabScrollArea ref={scrollRef} onContentSizeChange={scrollToLatest} onLayout={scrollToLatest}>
      {firstIndex > 0 && (
        <TextButton label="Show earlier messages" isCentered onPress={showEarlierMessages} />
      )}
      {!lastMessage && (
        <Quote text="Tell me what is going on, in your own words. I know your numbers, and nothing you say leaves this phone." />
      )}
      <LiveRegion
        role="log"
        aria-label="Conversation"
        announcement={isNewReply ? lastMessage.text : null}
        style={styles.messages}
      >
        {messages.slice(firstIndex).map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
      </LiveRegion>
      {isReplying && lastMessage?.role === 'user' ? (
        <Text color="muted">The Sergeant is thinking…</Text>
      ) : (
        <Row isWrapping>
          {options.map((option) => (
            <Chip key={option.label} label={option.label} onPress={() => onOption(option)} />
          ))}
        </Row>
      )}
    </TabScrollArea>
  );
}

const styles = StyleSheet.create({ messages: { gap: SPACING.lg } });
