import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countDaysBetween, type Day } from '../../domain/days';
import { Phrase } from '../../ui/Figure';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFormatter } from '../hooks/useRuntime';

/** A date further from today than this is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

interface PlanDateProps {
  caption: string;
  day: Day;
  today: Day;
}

/** The date that a plan is heading for, with the days left until it. */
export function PlanDate({ caption, day, today }: PlanDateProps): ReactNode {
  const { formatDay, formatCount } = useFormatter();
  const dayCount = countDaysBetween(today, day);
  const date = formatDay(day, Math.abs(dayCount) > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'long');
  const remaining = dayCount > 0 ? `in ${formatCount(dayCount, 'day')}` : '';
  return (
    <Phrase label={`${caption} ${date} ${remaining}`.trim()}>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Row isWrapping style={styles.date}>
        <Text variant="title">{date}</Text>
        <Text variant="unit" color="muted">
          {remaining}
        </Text>
      </Row>
    </Phrase>
  );
}

const styles = StyleSheet.create({ date: { alignItems: 'baseline', rowGap: 0 } });
