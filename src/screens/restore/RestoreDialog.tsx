import type { ReactNode } from 'react';
import type { RecordKind } from '../../domain/recordKinds';
import { restoreBackup, type RestorePreview } from '../../state/backupActions';
import { Dialog } from '../../ui/Dialog';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { JobStatus } from '../components/JobStatus';
import { useJob } from '../hooks/useJob';
import { useRuntime } from '../hooks/useRuntime';

const KIND_NOUNS: readonly (readonly [RecordKind, string])[] = [
  ['profile', 'quit'],
  ['plan', 'plan'],
  ['log', 'log'],
  ['drink', 'custom drink'],
  ['craving', 'craving'],
  ['hold', 'held week'],
  ['slip', 'slipped day'],
  ['lessonRead', 'lesson read mark'],
];

interface RestoreDialogProps {
  preview: RestorePreview;
  onRestored(): void;
  onCancel(): void;
}

export function RestoreDialog({ preview, onRestored, onCancel }: RestoreDialogProps): ReactNode {
  const runtime = useRuntime();
  const { formatCount, formatDay } = runtime.formatter;
  const job = useJob('The restore failed, and nothing was changed. Try again.');
  const effects = [
    ...KIND_NOUNS.map(([kind, noun]) => ({
      verb: 'Adds',
      noun,
      count: preview.addedCounts[kind] ?? 0,
    })),
    { verb: 'Updates', noun: 'item', count: preview.updatedCount },
    { verb: 'Applies', noun: 'later deletion', count: preview.deletedCount },
  ].filter(({ count }) => count > 0);

  function startRestore(): void {
    job.runAction((onProgress) => restoreBackup(runtime, preview, onProgress).then(onRestored));
  }

  return (
    <Dialog
      title="Restore this backup?"
      confirm={{ label: 'Restore', isBusy: job.isPending, onPress: startRestore }}
      onCancel={() => {
        if (!job.isPending) onCancel();
      }}
    >
      <Text color="muted">
        {preview.fileName}, exported {formatDay(preview.exportedOn, 'withYear')}. It is merged with
        what is on this device.
      </Text>
      <List label="What the restore does">
        {effects.map(({ verb, noun, count }) => (
          <ListRow key={noun} title={`${verb} ${formatCount(count, noun)}`} />
        ))}
      </List>
      <JobStatus label="Restoring" job={job} />
    </Dialog>
  );
}
