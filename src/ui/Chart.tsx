import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { FONTS, useColors, type ColorRole } from './theme';

/** The space below a chart's plot that its axis labels take. */
export const AXIS_HEIGHT = 22;

export type Scale = (value: number) => number;

/** Maps `domain` linearly onto `range`. */
export function createScale(domain: [number, number], range: [number, number]): Scale {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return (value) => range[0] + (value - domain[0]) * slope;
}

export function createLinePath(points: readonly (readonly [number, number])[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

interface ChartProps extends Omit<ViewProps, 'children'> {
  /** The chart's text equivalent. */
  description: string;
  height: number;
  /** Reports a drag's position, from 0 at the left edge to 1 at the right, and null at its end. */
  onScrub?(fraction: number | null): void;
  children(width: number): ReactNode;
}

/** An SVG canvas as wide as its parent. */
export function Chart({ description, height, onScrub, children }: ChartProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // Measuring before the first paint avoids a frame with an empty chart.
  useLayoutEffect(() => setWidth(viewRef.current?.offsetWidth ?? 0), []);

  const scrubProps: ViewProps | undefined = onScrub && {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => onScrub(getFraction(event.nativeEvent.locationX)),
    onResponderMove: (event) => onScrub(getFraction(event.nativeEvent.locationX)),
    onResponderRelease: () => onScrub(null),
    onResponderTerminate: () => onScrub(null),
  };

  function getFraction(x: number): number {
    return Math.min(1, Math.max(0, x / width));
  }

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={description}
      // A hidden screen reports a width of 0, which would only discard the drawing.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height }}
      {...scrubProps}
    >
      {width > 0 && (
        <View style={styles.canvas}>
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </View>
      )}
    </View>
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorRole;
}

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'start',
  color = 'muted',
}: ChartLabelProps): ReactNode {
  const colors = useColors();
  const fontFamily = color === 'muted' ? FONTS.body : FONTS.strong;
  return (
    <SvgText
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={11}
      textAnchor={anchor}
    >
      {text}
    </SvgText>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
