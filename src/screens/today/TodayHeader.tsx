import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Quit } from '../../domain/quit';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../hooks/useRuntime';

export function TodayHeader({ quit }: { quit: Quit }): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { streak, moneySaved } = quit.progress.totals;
  const dayLabel = `Day ${quit.progress.dayNumber}`;
  const streakLabel = `Streak ${streak}`;
  const savings = `${formatMoney(Math.max(0, moneySaved), quit.profile.currency)} saved`;

  return (
    <Row isSpread isWrapping>
      <Heading variant="display" aria-label={dayLabel}>
        {dayLabel}
      </Heading>
      <Touchable
        aria-label={streakLabel}
        accessibilityHint={`${savings}. Opens Progress.`}
        onPress={() => navigation.navigate('Progress')}
        style={styles.streak}
      >
        <Text variant="label" color={streak > 0 && quit.progress.today.isClean ? 'clean' : 'muted'}>
          {streakLabel}
        </Text>
        <Text variant="caption" color="muted">
          {savings} ›
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({ streak: { alignItems: 'flex-end', marginStart: 'auto' } });
