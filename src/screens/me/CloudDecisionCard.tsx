import { useState, type ReactNode } from 'react';
import { approveCloudUpload, setCloudSyncEnabled } from '../../state/cloudActions';
import type { CloudDecisionReason, CloudProblem } from '../../state/cloudStatus';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Message } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import { CLOUD_DECISION_TEXT, CLOUD_PROBLEM_TEXT } from './cloudText';
import { DeleteDialog } from './DeleteDialog';

export function CloudDecisionCard({ reason }: { reason: CloudDecisionReason }): ReactNode {
  const runtime = useRuntime();
  const [problem, setProblem] = useState<CloudProblem | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const keepLocal = useAsyncAction(() => setCloudSyncEnabled(runtime, false));
  const upload = useAsyncAction(async () => {
    const result = await approveCloudUpload(runtime);
    setProblem(result.ok ? null : result.problem);
  });

  return (
    <Card accent="caffeine">
      <Text>{CLOUD_DECISION_TEXT[reason]}</Text>
      <Text variant="strong">What should happen to the data on this device?</Text>
      <Button label="Keep it here only" onPress={keepLocal.runAction} />
      <Button
        label="Upload it to iCloud"
        variant="secondary"
        isBusy={upload.isPending}
        onPress={upload.runAction}
      />
      <TextButton
        label="Delete it from this device"
        color="danger"
        isCentered
        onPress={() => setIsDeleting(true)}
      />
      <Message text={keepLocal.error ?? upload.error ?? (problem && CLOUD_PROBLEM_TEXT[problem])} />
      {isDeleting && <DeleteDialog scope="device" onCancel={() => setIsDeleting(false)} />}
    </Card>
  );
}
