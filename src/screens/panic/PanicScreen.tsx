import { useEffect, useState, type ReactNode } from 'react';
import { getOpenPanic, PANIC_DURATION_MS } from '../../domain/panic';
import {
  advancePanic,
  discardPanic,
  resumeOrCreatePanic,
  savePanic,
} from '../../state/panicActions';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PaletteContext } from '../../ui/theme';
import { ToggleRow } from '../../ui/ToggleRow';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';
import { CountdownRing } from './CountdownRing';
import { MoveCard } from './MoveCard';
import { PanicLayout } from './PanicLayout';
import { PanicQuestion } from './PanicQuestion';
import { useRemainingMs } from './useRemainingMs';

export function PanicScreen({ navigation }: RootScreenProps<'Panic'>): ReactNode {
  const runtime = useRuntime();
  // The screen owns the session and stores it afterwards, so that Panic works with a full disk.
  const [session, setSession] = useState(() => resumeOrCreatePanic(runtime));
  const [isDiscreet, setIsDiscreet] = useState(runtime.state.getState().settings.isPanicDiscreet);
  const [isStored, setIsStored] = useState(true);
  const hasLapsed = useAppState(({ now }) => getOpenPanic(session, now) === null);
  const remainingMs = useRemainingMs(session.endsAt);

  useEffect(() => {
    savePanic(runtime, session, isDiscreet).then(
      () => setIsStored(true),
      () => setIsStored(false),
    );
  }, [runtime, session, isDiscreet]);

  // A session that could not be discarded lapses by itself.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => discardPanic(runtime).catch(() => undefined)),
    [navigation, runtime],
  );

  useEffect(() => {
    if (hasLapsed) navigation.popToTop();
  }, [hasLapsed, navigation]);

  function handleDiscreetChange(isOn: boolean): void {
    setIsDiscreet(isOn);
    if (isOn) setSession(advancePanic(runtime, session, true));
  }

  const footer = (
    <Row isWrapping>
      <Button
        label="Done"
        variant="secondary"
        isInRow
        onPress={() => setSession({ ...session, endsAt: 0 })}
      />
      <Button
        label="Next"
        variant="inverse"
        isInRow
        onPress={() => setSession(advancePanic(runtime, session, isDiscreet))}
      />
    </Row>
  );

  return (
    <PaletteContext value="panic">
      {remainingMs > 0 ? (
        <PanicLayout onClose={navigation.goBack} footer={footer}>
          <CountdownRing remainingMs={remainingMs} />
          <MoveCard moveIds={session.moveIds} />
          <List label="Move options">
            <ToggleRow
              title="Discreet moves"
              detail="For work or class"
              isOn={isDiscreet}
              onChange={handleDiscreetChange}
            />
          </List>
          <Text variant="caption" color="muted" isCentered>
            Driving? Pull over first.
          </Text>
          {!isStored && <Message text="The timer could not be saved. Keep the app open." />}
        </PanicLayout>
      ) : (
        <PanicQuestion
          session={session}
          onResume={() => setSession({ ...session, endsAt: session.startedAt + PANIC_DURATION_MS })}
          onNotHeld={() => navigation.replace('Log', { cravingId: session.id })}
          onClose={navigation.goBack}
        />
      )}
    </PaletteContext>
  );
}
