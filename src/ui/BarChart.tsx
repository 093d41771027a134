import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { AXIS_HEIGHT, Chart, ChartLabel, createLinePath, createScale } from './Chart';
import { useColors, type ColorRole } from './theme';
import { useIsWide } from './useIsWide';

const CHART_HEIGHTS = { narrow: 150, wide: 220 };
const LEGEND_HEIGHT = 20;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_WIDTH = 64;

export interface BarSlot {
  /** Null leaves the slot without a bar. */
  bar: { value: number; color: ColorRole } | null;
  /** The height of the step line over this slot. */
  limit: number;
}

interface BarChartProps {
  description: string;
  slots: readonly BarSlot[];
  limitLabel: string;
  startLabel: string;
  endLabel: string;
  formatValue(value: number): string;
}

/** Bars under a step line, such as cans against their target. */
export function BarChart(props: BarChartProps): ReactNode {
  const { slots } = props;
  const colors = useColors();
  const height = CHART_HEIGHTS[useIsWide() ? 'wide' : 'narrow'];
  const baseline = height - AXIS_HEIGHT;
  const maxValue = Math.max(1, ...slots.map(({ bar, limit }) => Math.max(bar?.value ?? 0, limit)));
  const scaleY = createScale([0, maxValue], [baseline, LEGEND_HEIGHT]);

  function renderPlot(width: number): ReactNode {
    const slotWidth = width / slots.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.74);
    // One path a color keeps the number of native views constant.
    const pathsByColor = new Map<ColorRole, string>();
    slots.forEach(({ bar }, index) => {
      if (!bar) return;
      const left = (index + 0.5) * slotWidth - barWidth / 2;
      const top = Math.min(scaleY(bar.value), baseline - MIN_BAR_HEIGHT);
      const path = `M${left} ${baseline}V${top}h${barWidth}V${baseline}Z`;
      pathsByColor.set(bar.color, (pathsByColor.get(bar.color) ?? '') + path);
    });
    const limitPoints = slots.flatMap(({ limit }, index) =>
      [index, index + 1].map((edge) => [edge * slotWidth, scaleY(limit)] as const),
    );
    const legendY = LEGEND_HEIGHT - 7;
    const axisY = height - 4;

    return (
      <>
        <Line x1={0} x2={width} y1={LEGEND_HEIGHT} y2={LEGEND_HEIGHT} stroke={colors.line} />
        <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.line} />
        {[...pathsByColor].map(([color, path]) => (
          <Path key={color} d={path} fill={colors[color]} />
        ))}
        <Path d={createLinePath(limitPoints)} fill="none" stroke={colors.curve} strokeWidth={2} />
        <ChartLabel x={0} y={legendY} text={props.formatValue(maxValue)} />
        <ChartLabel
          x={width}
          y={legendY}
          anchor="end"
          color="caffeine"
          text={`— ${props.limitLabel}`}
        />
        <ChartLabel x={0} y={axisY} text={props.startLabel} />
        <ChartLabel x={width} y={axisY} anchor="end" text={props.endLabel} />
      </>
    );
  }

  return (
    <Chart description={props.description} height={height}>
      {renderPlot}
    </Chart>
  );
}
