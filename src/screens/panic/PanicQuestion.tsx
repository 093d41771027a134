import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PanicSession } from '../../domain/panic';
import { answerPanic } from '../../state/panicActions';
import { Button } from '../../ui/Button';
import { LiveRegion } from '../../ui/LiveRegion';
import { Message } from '../../ui/Message';
import { Quote } from '../../ui/Quote';
import { Row, Stack } from '../../ui/Stack';
import { Heading } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { TriggerPicker } from '../components/TriggerPicker';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import { PanicLayout } from './PanicLayout';

interface PanicQuestionProps {
  session: PanicSession;
  /** Called once the craving is saved as not held. */
  onNotHeld(): void;
  /** Returns to a countdown that was ended early. */
  onResume(): void;
  onClose(): void;
}

export function PanicQuestion({
  session,
  onNotHeld,
  onResume,
  onClose,
}: PanicQuestionProps): ReactNode {
  const runtime = useRuntime();
  const [hasHeld, setHasHeld] = useState(false);
  const answer = useAsyncAction(async (held: boolean) => {
    await answerPanic(runtime, session, held);
    if (!held) return onNotHeld();
    runtime.services.playConfirmHaptic();
    setHasHeld(true);
  });

  const title = hasHeld ? 'You held' : 'Did you hold?';
  const actions = hasHeld ? (
    <Button label="Back to it" variant="inverse" onPress={onClose} />
  ) : (
    <Row isWrapping>
      <Button label="No" variant="secondary" isInRow onPress={() => answer.runAction(false)} />
      <Button label="Yes" variant="inverse" isInRow onPress={() => answer.runAction(true)} />
    </Row>
  );

  return (
    <PanicLayout
      onClose={onClose}
      footer={
        <>
          <Message text={answer.error} />
          {actions}
          {/* This takes the position of Done, so that a double tap on Done does not answer No. */}
          {!hasHeld && session.endsAt === 0 && (
            <TextButton label="Return to the timer" isCentered onPress={onResume} />
          )}
        </>
      }
    >
      <Stack gap="xl" style={styles.content}>
        <LiveRegion announcement={title}>
          <Heading variant="display">{title}</Heading>
        </LiveRegion>
        <Quote
          accent={hasHeld ? 'clean' : 'danger'}
          text={
            hasHeld
              ? 'That one is on the record. Name what set it off, and you will see the next one coming.'
              : 'Straight answer. I can work with either one.'
          }
        />
        {hasHeld && <TriggerPicker cravingId={session.id} />}
      </Stack>
    </PanicLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
