import { useState, type ReactNode } from 'react';
import { pickBackup, type RestorePreview } from '../../state/backupActions';
import { Message, type MessageProps } from '../../ui/Message';
import { JobStatus } from '../components/JobStatus';
import { useJob } from '../hooks/useJob';
import { useRuntime } from '../hooks/useRuntime';
import { RestoreDialog } from './RestoreDialog';

interface FileRestore {
  pickFile(): void;
  /** The progress, the outcome and the preview dialog, to render beside the control. */
  feedback: ReactNode;
}

export function useFileRestore(): FileRestore {
  const runtime = useRuntime();
  const job = useJob('That file could not be opened. Nothing was changed.');
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [message, setMessage] = useState<MessageProps>({ text: null });

  async function readBackup(onProgress: (fraction: number) => void): Promise<void> {
    setMessage({ text: null });
    const result = await pickBackup(runtime, onProgress);
    if (!result) return;
    if (!result.ok) setMessage({ text: result.message });
    else if (result.value.envelopes.length > 0) setPreview(result.value);
    else
      setMessage({
        tone: 'info',
        text: 'Nothing to add. This device is up to date with that backup.',
      });
  }

  function handleRestored(): void {
    setPreview(null);
    setMessage({ tone: 'info', text: 'Backup restored.' });
  }

  return {
    pickFile: () => job.runAction(readBackup),
    feedback: (
      <>
        <JobStatus label="Reading the backup" job={job} />
        <Message {...message} />
        {preview && (
          <RestoreDialog
            preview={preview}
            onRestored={handleRestored}
            onCancel={() => setPreview(null)}
          />
        )}
      </>
    ),
  };
}
