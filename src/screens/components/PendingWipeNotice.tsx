import type { ReactNode } from 'react';
import { Message } from '../../ui/Message';
import { useAppState, useRuntime } from '../hooks/useRuntime';

/** Says what Delete all has not been able to remove yet. */
export function PendingWipeNotice(): ReactNode {
  const { health } = useRuntime().services;
  const { isHealthWipePending, pendingCloudWipeAccountIds } = useAppState(
    (state) => state.settings,
  );
  const storeNames = [
    pendingCloudWipeAccountIds.length > 0 && 'iCloud',
    isHealthWipePending && health.displayName,
  ].filter(Boolean);
  if (storeNames.length === 0) return null;
  return (
    <Message
      tone="info"
      text={`Your old data is not yet deleted from ${storeNames.join(' and ')}. The app does that as soon as it has access.`}
    />
  );
}
