import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Input } from '../../ui/TextField';
import { CONTROL_HEIGHT, RADIUS, useColors } from '../../ui/theme';

interface ComposerProps {
  draft: string;
  onChangeDraft(draft: string): void;
  onSend(): void;
}

export function Composer({ draft, onChangeDraft, onSend }: ComposerProps): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.composer}>
      <Input
        label="Message"
        placeholder="Tell the Sergeant"
        value={draft}
        onChangeText={onChangeDraft}
        multiline
        // Return sends, and closes the keyboard so that the whole reply is in view.
        blurOnSubmit
        enterKeyHint="send"
        onSubmitEditing={onSend}
        style={styles.input}
      />
      <IconButton
        label="Send"
        icon={ArrowUp}
        color="onAction"
        onPress={onSend}
        style={[styles.send, { backgroundColor: colors.action }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  input: { flex: 1, maxHeight: 130, paddingTop: 14, paddingBottom: 14 },
  send: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.control },
});
