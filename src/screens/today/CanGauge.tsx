import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayRecord } from '../../domain/dayRecords';
import { useColors } from '../../ui/theme';

const CAN_HEIGHT = 28;
const MAX_CAN_COUNT = 20;

/** A picture of the day's cans: an outline for each of the target's, filled as they are logged. */
export function CanGauge({ record: { cans, targetCans } }: { record: DayRecord }): ReactNode {
  const colors = useColors();
  const totalCans = Math.min(MAX_CAN_COUNT, Math.max(cans, targetCans));
  return (
    <View aria-hidden style={styles.gauge}>
      {Array.from({ length: Math.ceil(totalCans) }, (_, index) => {
        const size = Math.min(1, totalCans - index);
        const filledSize = Math.max(0, Math.min(1, cans - index));
        const isOver = index + filledSize > targetCans;
        const borderColor = isOver ? colors.danger : colors.curve;
        const backgroundColor = isOver ? colors.danger : colors.action;
        return (
          <View key={index} style={[styles.can, { height: size * CAN_HEIGHT, borderColor }]}>
            <View style={{ height: filledSize * CAN_HEIGHT, backgroundColor }} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  can: {
    width: 17,
    flexShrink: 1,
    justifyContent: 'flex-end',
    borderRadius: 5,
    borderWidth: 2,
    overflow: 'hidden',
  },
});
