import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors, type ColorRole } from './theme';

interface MeterProps extends ViewProps {
  /** Each segment's width is its share of the summed weights. */
  segments: readonly { weight: number; color: ColorRole }[];
}

export function Meter({ segments, ...props }: MeterProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.meter} {...props}>
      {segments.map(
        ({ weight, color }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={[styles.segment, { flexGrow: weight, backgroundColor: colors[color] }]}
            />
          ),
      )}
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

export function ProgressBar({ label, fraction, color = 'curve' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Meter
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      segments={[
        { weight: percent, color },
        { weight: 100 - percent, color: 'line' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { height: 9, borderRadius: 3 },
});
