import type { ReactNode } from 'react';
import { HEALTH_FLAG_TEXT } from '../../content/safetyText';
import { Message } from '../../ui/Message';
import { useAppState } from '../hooks/useRuntime';

/** Repeats the advice for the user's health flags where a plan is about to change. */
export function HealthFlagAdvice(): ReactNode {
  const flags = useAppState((state) => state.privateSettings.healthFlags);
  return flags.map((flag) => (
    <Message key={flag} tone="info" text={HEALTH_FLAG_TEXT[flag].advice} />
  ));
}
