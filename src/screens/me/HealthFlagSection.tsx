import type { ReactNode } from 'react';
import type { HealthFlag } from '../../domain/doseNotices';
import { setHealthFlags } from '../../state/profileActions';
import { Message } from '../../ui/Message';
import { HealthFlagList } from '../components/HealthFlagList';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { Section } from './Section';

export function HealthFlagSection(): ReactNode {
  const runtime = useRuntime();
  const flags = useAppState((state) => state.privateSettings.healthFlags);
  const save = useAsyncAction((newFlags: HealthFlag[]) => setHealthFlags(runtime, newFlags));
  return (
    <Section title="Health flags">
      <HealthFlagList flags={flags} onChange={save.runAction} />
      <Message text={save.error} />
    </Section>
  );
}
