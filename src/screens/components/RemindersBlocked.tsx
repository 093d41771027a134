import type { ReactNode } from 'react';
import { Message } from '../../ui/Message';
import { TextButton } from '../../ui/TextButton';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';

export function RemindersBlocked(): ReactNode {
  const { links } = useRuntime().services;
  const openSettings = useAsyncAction(() => links.openSystemSettings(), 'Settings didn’t open.');
  return (
    <>
      <Message text="Reminders are blocked. Allow notifications for this app in Settings." />
      <TextButton label="Open Settings" onPress={openSettings.runAction} />
      <Message text={openSettings.error} />
    </>
  );
}
