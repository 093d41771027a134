import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Quit } from '../../domain/quit';
import { Card } from '../../ui/Card';
import { Phrase } from '../../ui/Figure';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ColorRole } from '../../ui/theme';
import { useFormatter } from '../hooks/useRuntime';

const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.2;

interface TotalProps {
  value: string;
  caption: string;
  /** The accessible name, where it is not the value followed by the caption. */
  label?: string;
  color?: ColorRole;
}

function Total({ value, caption, label, color }: TotalProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={fontScale > MAX_FONT_SCALE_FOR_TWO_COLUMNS ? styles.fullCard : styles.halfCard}>
      <Phrase label={label ?? `${value} ${caption}`}>
        <Text variant="figure" color={color}>
          {value}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Phrase>
    </Card>
  );
}

export function TotalsGrid({ quit }: { quit: Quit }): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const { totals, closedDays } = quit.progress;
  return (
    <Row gap="md" isWrapping style={styles.grid}>
      <Total
        value={String(totals.bestStreak)}
        caption="best streak"
        label={`Best streak ${totals.bestStreak}`}
        color="clean"
      />
      <Total value={`${totals.cleanDayCount} of ${closedDays.length}`} caption="days clean" />
      <Total
        value={formatMoney(Math.max(0, totals.moneySaved), quit.profile.currency)}
        caption="saved"
        color="caffeine"
      />
      <Total value={formatNumber(Math.max(0, totals.cansAvoided))} caption="cans avoided" />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  fullCard: { width: '100%' },
  halfCard: { flexGrow: 1, flexBasis: '40%' },
});
