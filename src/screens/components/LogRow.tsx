import type { ReactNode } from 'react';
import { describeAmount } from '../../content/labels';
import type { CanLog } from '../../domain/logs';
import { createFixedZone, getTimeOfDay } from '../../domain/time';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useFormatter } from '../hooks/useRuntime';
import { MgValue } from './MgValue';

interface LogRowProps extends Partial<ListRowProps> {
  log: CanLog;
  note?: string;
}

export function LogRow({ log, note, ...rowProps }: LogRowProps): ReactNode {
  const formatter = useFormatter();
  // The stored offset keeps the time that the clock showed where the can was drunk.
  const time = getTimeOfDay(log.loggedAt, createFixedZone(log.utcOffsetMinutes));
  const details = [formatter.formatTimeOfDay(time), describeAmount(log, formatter), note];
  return (
    <ListRow
      title={log.drink.name}
      detail={details.filter(Boolean).join(' · ')}
      value={<MgValue caffeineMg={log.caffeineMg} />}
      {...rowProps}
    />
  );
}
