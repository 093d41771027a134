import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_MESSAGE_LENGTH, type UserInput } from '../../domain/coachMessages';
import { loadChat, sendMessage } from '../../state/chatActions';
import { Message } from '../../ui/Message';
import { ScreenFrame } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import { FloatingBar } from '../navigation/FloatingBar';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function Chat(): ReactNode {
  const runtime = useRuntime();
  const messages = useStore(runtime.chatState, (state) => state.messages);
  const [draft, setDraft] = useState('');
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const reloadChat = useCallback(() => {
    loadChat(runtime).then(
      () => setHasLoadFailed(false),
      () => setHasLoadFailed(true),
    );
  }, [runtime]);
  useFocusEffect(reloadChat);

  const send = useAsyncAction(async (input: UserInput, isDraft: boolean) => {
    if (isDraft) setDraft('');
    try {
      await sendMessage(runtime, input);
    } catch (error) {
      if (isDraft) setDraft((typedSince) => `${input.text} ${typedSince}`.trim());
      throw error;
    }
  });

  const text = draft.trim();
  const { formatNumber } = runtime.formatter;
  const lengthError =
    text.length > MAX_MESSAGE_LENGTH
      ? `That is ${formatNumber(text.length)} characters. The limit is ${formatNumber(MAX_MESSAGE_LENGTH)}.`
      : null;

  function sendDraft(): void {
    if (text !== '' && !lengthError) send.runAction({ text }, true);
  }

  return (
    <ScreenFrame hasBottomInset={false}>
      <View style={styles.column}>
        <ChatHeader />
        <Stack isFlexible style={styles.body}>
          {messages && (
            <MessageList
              messages={messages}
              onOption={({ label, intent }) => send.runAction({ text: label, intent }, false)}
            />
          )}
          {!messages && !hasLoadFailed && <ActivityIndicator aria-label="Loading the chat" />}
          {!messages && hasLoadFailed && (
            <TextButton label="The chat didn’t load. Try again" isCentered onPress={reloadChat} />
          )}
          <FloatingBar />
        </Stack>
        <Stack gap="sm" style={styles.footer}>
          <Message text={lengthError ?? send.error} />
          <Composer draft={draft} onChangeDraft={setDraft} onSend={sendDraft} />
        </Stack>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center' },
  body: { justifyContent: 'center' },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
