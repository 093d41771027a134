import type { ReactNode } from 'react';
import { getLocalDay, type Instant } from '../../domain/time';
import { forecastPeakDays } from '../../domain/withdrawal';
import { Text } from '../../ui/Text';
import { useAppState, useRuntime } from '../hooks/useRuntime';

export function PeakForecast({ lastDoseAt }: { lastDoseAt: Instant }): ReactNode {
  const { formatter, services } = useRuntime();
  const now = useAppState((state) => state.now);
  const { firstDay, lastDay } = forecastPeakDays(lastDoseAt, services.clock);
  if (lastDay < getLocalDay(now, services.clock)) return null;
  return (
    <Text>
      If withdrawal comes, the worst will probably fall from{' '}
      <Text variant="strong" color="danger">
        {formatter.formatDay(firstDay, 'medium')} to {formatter.formatDay(lastDay, 'medium')}
      </Text>
      . Move the date to aim it at days off.
    </Text>
  );
}
