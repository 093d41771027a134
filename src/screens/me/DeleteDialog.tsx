import type { ReactNode } from 'react';
import { deleteAllData, deleteDeviceData } from '../../state/deleteActions';
import { Dialog } from '../../ui/Dialog';
import { Message } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';

interface DeleteDialogProps {
  scope: 'all' | 'device';
  onCancel(): void;
  onDeleted?(): void;
}

export function DeleteDialog({ scope, onCancel, onDeleted }: DeleteDialogProps): ReactNode {
  const runtime = useRuntime();
  const { cloud, health, subscription } = runtime.services;
  const hasSynced = useAppState((state) => state.settings.cloudAccountId !== null);
  const wipesCloud = scope === 'all' && hasSynced;
  const remove = useAsyncAction(async () => {
    await (scope === 'all' ? deleteAllData(runtime) : deleteDeviceData(runtime));
    onDeleted?.();
  }, 'Not everything could be deleted. Try again.');

  return (
    <Dialog
      title="Delete all data?"
      confirm={{
        label: 'Delete all',
        variant: 'danger',
        isBusy: remove.isPending,
        onPress: remove.runAction,
      }}
      onCancel={onCancel}
    >
      <Text>
        This erases your logs, plan, streak, chat and reminders from this device
        {wipesCloud ? ', your data from the iCloud account it last synced with,' : ','} and the
        caffeine that the app wrote to {health.displayName}. It cannot be undone.
      </Text>
      <Text color="muted">
        It doesn’t cancel your subscription. You do that in {subscription.displayName}.
      </Text>
      {cloud && !hasSynced && (
        <Text color="muted">
          This device never synced, so iCloud is left alone. To erase a copy there, turn on iCloud
          sync first.
        </Text>
      )}
      <Message text={remove.error} />
    </Dialog>
  );
}
