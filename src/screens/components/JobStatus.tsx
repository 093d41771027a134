import type { ReactNode } from 'react';
import { Message } from '../../ui/Message';
import { ProgressBar } from '../../ui/Meter';

interface JobStatusProps {
  label: string;
  job: { fraction: number | null; error: string | null };
}

export function JobStatus({ label, job }: JobStatusProps): ReactNode {
  if (job.fraction !== null) return <ProgressBar label={label} fraction={job.fraction} />;
  return <Message text={job.error} />;
}
