import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { PANIC_DURATION_MS } from '../../domain/panic';
import { Announcement } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useFormatter } from '../hooks/useRuntime';

const SIZE_RANGE = { min: 120, max: 250 };
const MIN_SIZE_FOR_LARGE_TEXT = 190;
/** The height that the title, the move and the buttons need. The ring takes what is left. */
const RESERVED_HEIGHT = 470;
const STROKE_WIDTH = 12;

export function CountdownRing({ remainingMs }: { remainingMs: number }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const colors = useColors();
  const { formatCount } = useFormatter();
  const preferredSize = useWindowDimensions().height - RESERVED_HEIGHT;

  const size = Math.min(SIZE_RANGE.max, Math.max(SIZE_RANGE.min, preferredSize));
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE_WIDTH) / 2 };
  const circumference = 2 * Math.PI * ring.r;
  const seconds = Math.ceil(remainingMs / millisecondsInSecond);
  const clockText = `${Math.floor(seconds / secondsInMinute)}:${String(seconds % secondsInMinute).padStart(2, '0')}`;

  return (
    <View style={[styles.frame, { minWidth: size, minHeight: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} fill="none" strokeWidth={STROKE_WIDTH}>
          <Circle {...ring} stroke={colors.line} />
          <Circle
            {...ring}
            stroke={colors.danger}
            strokeLinecap="round"
            strokeDasharray={[(circumference * remainingMs) / PANIC_DURATION_MS, circumference]}
          />
        </Svg>
      </View>
      <Text
        role="timer"
        maxFontSizeMultiplier={1}
        variant={size >= MIN_SIZE_FOR_LARGE_TEXT ? 'timer' : 'figure'}
      >
        {clockText}
      </Text>
      <Announcement text={`${formatCount(Math.ceil(seconds / secondsInMinute), 'minute')} left`} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
