import { useState, type ReactNode } from 'react';
import { isCountedAsCan } from '../../domain/dayRecords';
import { addDays } from '../../domain/days';
import { isInEditWindow, listLogsAfterDay, type CanLog } from '../../domain/logs';
import type { Quit } from '../../domain/quit';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useFormatter } from '../hooks/useRuntime';
import { EditableLogRow } from './EditableLogRow';

/** A clock that is set years back puts the whole history in the future. */
const MAX_FUTURE_LOG_COUNT = 20;

/** Today's logs, the earlier ones that can still be edited, and any dated in the future. */
export function RecentLogs({ quit }: { quit: Quit }): ReactNode {
  const { formatDay, formatCount } = useFormatter();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { today, rules } = quit.progress;
  const yesterday = addDays(today.day, -1);
  const earlierLogs = quit.outlook.recentLogs.filter(
    ({ day, loggedAt }) =>
      day === yesterday || (day < yesterday && isInEditWindow(loggedAt, quit.now)),
  );
  const futureLogs = listLogsAfterDay(quit.records.logsByDay, today.day);

  function getNote(log: CanLog): string | undefined {
    if (log.day > today.day) return formatDay(log.day, 'withYear');
    if (log.day < today.day) return formatDay(log.day, 'medium');
    return log.drink.kind === 'energy' && !isCountedAsCan(log, rules)
      ? 'before you quit'
      : undefined;
  }

  function renderLogs(label: string, logs: readonly CanLog[]): ReactNode {
    return (
      <List label={label}>
        {logs.map((log) => <EditableLogRow key={log.id} log={log} note={getNote(log)} />).reverse()}
      </List>
    );
  }

  return (
    <>
      {today.logs.length > 0 ? (
        renderLogs('Today’s logs', today.logs)
      ) : (
        <Text color="muted">
          Nothing logged today. Log coffee and tea too: they count as caffeine, never as cans.
        </Text>
      )}
      {earlierLogs.length > 0 && (
        <>
          <TextButton
            label={showsEarlier ? 'Hide yesterday’s logs' : 'Show yesterday’s logs'}
            onPress={() => setShowsEarlier(!showsEarlier)}
          />
          {showsEarlier && renderLogs('Earlier logs', earlierLogs)}
        </>
      )}
      {futureLogs.length > 0 && (
        <>
          <Text color="muted">
            {formatCount(futureLogs.length, 'log')} dated after today. Unless you traveled or moved
            your day end, check this device’s clock.
          </Text>
          {renderLogs('Logs dated in the future', futureLogs.slice(-MAX_FUTURE_LOG_COUNT))}
        </>
      )}
    </>
  );
}
