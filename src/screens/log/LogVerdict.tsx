import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { describeDoseNotice } from '../../content/outlookText';
import { isCountedAsCan } from '../../domain/dayRecords';
import type { LogPreview } from '../../domain/logPreview';
import type { CanLog } from '../../domain/logs';
import type { Quit } from '../../domain/quit';
import { Message } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useFormatter } from '../hooks/useRuntime';

/** The verdict is pinned above Save, where large text would otherwise leave the form no room. */
const MAX_HEIGHT_RATIO = 0.19;

interface LogVerdictProps {
  quit: Quit;
  log: CanLog;
  preview: LogPreview;
  offersPanic: boolean;
}

/** What saving the log does to its day's target and dose. */
export function LogVerdict({ quit, log, preview, offersPanic }: LogVerdictProps): ReactNode {
  const formatter = useFormatter();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { outlook, breaksDay } = preview;
  const record = isCountedAsCan(log, quit.progress.rules) ? preview.dayRecord : undefined;

  function describeDay(): string {
    if (!record) return `${log.drink.name} counts as caffeine, not against your target.`;
    const dayName =
      record.day === quit.progress.today.day
        ? 'the day'
        : formatter.formatDay(record.day, 'weekday');
    const tally = `${formatter.formatCans(record.cans)} against ${formatter.formatNumber(record.targetCans)}`;
    if (breaksDay) return `${log.drink.name} breaks ${dayName}: ${tally}.`;
    return record.isClean
      ? `${log.drink.name} keeps ${dayName} clean: ${tally}.`
      : `${log.drink.name} takes ${dayName} further over: ${tally}.`;
  }

  return (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow: 0, maxHeight }}
      contentContainerStyle={{ gap: SPACING.xs }}
    >
      {outlook.doseNotice && <Message text={describeDoseNotice(outlook.doseNotice, formatter)} />}
      <Text variant="strong" color={record?.isClean === false ? 'danger' : 'text'}>
        {describeDay()}
      </Text>
      {offersPanic && (
        <Text variant="caption" color="muted">
          Not opened yet? Give me ten minutes first.
        </Text>
      )}
    </ScrollView>
  );
}
