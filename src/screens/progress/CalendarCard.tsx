import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDayStatus } from '../../content/labels';
import { getMonthStart, listCalendarWeeks } from '../../domain/calendarMonth';
import type { DayRecord } from '../../domain/dayRecords';
import type { Day } from '../../domain/days';
import { findDayRecord, type Progress } from '../../domain/progress';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormatter, useRuntime } from '../hooks/useRuntime';
import { DaySheet } from './DaySheet';

interface DayCellProps {
  day: Day;
  progress: Progress;
  onPress(record: DayRecord): void;
}

/** A clean day is filled, and any other closed day is outlined and struck through. */
function DayCell({ day, progress, onPress }: DayCellProps): ReactNode {
  const colors = useColors();
  const { formatDay } = useFormatter();
  const record = findDayRecord(progress, day);
  const dayOfMonth = Number(day.slice(-2));
  if (!record) {
    return (
      <View style={styles.cell}>
        <Text variant="tab" color="muted">
          {dayOfMonth}
        </Text>
      </View>
    );
  }

  const isToday = record === progress.today;
  const isFilled = record.isClean && !isToday;
  const outlineColor = record.isClean ? 'text' : 'danger';
  return (
    <Touchable
      aria-label={`${formatDay(day, 'long')}: ${describeDayStatus(record, isToday)}`}
      onPress={() => onPress(record)}
      style={styles.cell}
    >
      <View
        style={[
          styles.mark,
          isFilled
            ? { backgroundColor: colors.clean, borderColor: colors.clean }
            : { borderColor: colors[outlineColor] },
        ]}
      >
        <Text
          variant="unit"
          color={isFilled ? 'card' : outlineColor}
          style={!record.isClean && styles.struck}
        >
          {dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
}

export function CalendarCard({ progress }: { progress: Progress }): ReactNode {
  const { formatter, services } = useRuntime();
  const currentMonth = getMonthStart(progress.today.day);
  const [month, setMonth] = useState(currentMonth);
  const [openRecord, setOpenRecord] = useState<DayRecord | null>(null);
  const weeks = listCalendarWeeks(month, services.locale.firstWeekdayIndex);

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          disabled={month <= progress.rules.profile.startDate}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <Heading>{formatter.formatDay(month, 'month')}</Heading>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          disabled={month >= currentMonth}
          onPress={() => setMonth(getMonthStart(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="tab" color="muted" isCentered style={styles.weekday}>
            {formatter.formatDay(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      <View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              getMonthStart(day) === month ? (
                <DayCell key={day} day={day} progress={progress} onPress={setOpenRecord} />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" isCentered>
        Filled days were clean. Struck days were not. Tap one for its logs.
      </Text>
      {openRecord && (
        <DaySheet
          record={openRecord}
          isToday={openRecord.day === progress.today.day}
          onClose={() => setOpenRecord(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
  struck: { textDecorationLine: 'line-through' },
});
