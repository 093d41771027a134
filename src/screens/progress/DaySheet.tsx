import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeDayStatus } from '../../content/labels';
import type { DayRecord } from '../../domain/dayRecords';
import { List } from '../../ui/List';
import { ModalSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LogRow } from '../components/LogRow';
import { useFormatter } from '../hooks/useRuntime';

interface DaySheetProps {
  record: DayRecord;
  isToday: boolean;
  onClose(): void;
}

export function DaySheet({ record, isToday, onClose }: DaySheetProps): ReactNode {
  const { formatDay, formatCans, formatNumber, formatMg } = useFormatter();
  return (
    <ModalSheet title={formatDay(record.day, 'long')} onClose={onClose}>
      <View>
        <Text variant="lead" color={record.isClean ? 'clean' : 'danger'}>
          {describeDayStatus(record, isToday)}
        </Text>
        <Text color="muted">
          {formatCans(record.cans)} against a target of {formatNumber(record.targetCans)} ·{' '}
          {formatMg(record.caffeineMg)}
        </Text>
      </View>
      {record.logs.length > 0 ? (
        <List label="Logs">
          {record.logs.map((log) => (
            <LogRow key={log.id} log={log} />
          ))}
        </List>
      ) : (
        <Text color="muted">Nothing logged.</Text>
      )}
    </ModalSheet>
  );
}
