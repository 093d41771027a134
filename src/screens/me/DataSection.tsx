import { useState, type ReactNode } from 'react';
import { exportBackup, exportLogsCsv } from '../../state/backupActions';
import { List } from '../../ui/List';
import { ListRow, NavigationRow } from '../../ui/ListRow';
import { JobStatus } from '../components/JobStatus';
import { PendingWipeNotice } from '../components/PendingWipeNotice';
import { useJob } from '../hooks/useJob';
import { useRuntime } from '../hooks/useRuntime';
import { useFileRestore } from '../restore/useFileRestore';
import { DeleteDialog } from './DeleteDialog';
import { Section } from './Section';

/** Needs no navigator and no quit, so that the render error screen can show it too. */
export function DataSection({ onDeleted }: { onDeleted?(): void }): ReactNode {
  const runtime = useRuntime();
  const exportJob = useJob('The export failed. Check your phone’s storage and try again.');
  const restore = useFileRestore();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Section title="Your data">
      <List label="Your data">
        <NavigationRow
          title="Export backup"
          detail="A JSON file that you can restore. No chat or health flags."
          onPress={() => exportJob.runAction((onProgress) => exportBackup(runtime, onProgress))}
        />
        <NavigationRow
          title="Export logs as CSV"
          detail="For spreadsheets"
          onPress={() => exportJob.runAction((onProgress) => exportLogsCsv(runtime, onProgress))}
        />
        <NavigationRow
          title="Restore from a file"
          detail="Shows what it will add first"
          onPress={restore.pickFile}
        />
      </List>
      <JobStatus label="Exporting" job={exportJob} />
      {restore.feedback}
      <List label="Deleting">
        <ListRow title="Delete all data" titleColor="danger" onPress={() => setIsDeleting(true)} />
      </List>
      <PendingWipeNotice />
      {isDeleting && (
        <DeleteDialog scope="all" onCancel={() => setIsDeleting(false)} onDeleted={onDeleted} />
      )}
    </Section>
  );
}
