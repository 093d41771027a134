import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { Fragment, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import type { SleepForecast } from '../../domain/sleep';
import { getTimeOfDay, type Instant, type TimeZone } from '../../domain/time';
import { ChartLabel } from '../../ui/Chart';
import { useColors } from '../../ui/theme';
import { useRuntime } from '../hooks/useRuntime';
import type { LoadPlot } from './loadPlot';

const MIN_WIDTH_FOR_FOUR_TICKS = 320;
const MIN_WIDTH_FOR_BED_LABEL = 30;

/** Whole local hours, spaced so that their labels clear each other and the "Now" label. */
function listTicks(now: Instant, zone: TimeZone, width: number): Instant[] {
  const offsetsHours = width >= MIN_WIDTH_FOR_FOUR_TICKS ? [-9.4, -4.4, 4.4, 9.4] : [-7, 7];
  return offsetsHours.map((hours) => {
    const halfHourLater = now + (hours + 0.5) * minutesInHour * millisecondsInMinute;
    const minutesPastHour = getTimeOfDay(halfHourLater, zone) % minutesInHour;
    return halfHourLater - minutesPastHour * millisecondsInMinute;
  });
}

interface LoadAxesProps {
  plot: LoadPlot;
  now: Instant;
  sleep: SleepForecast;
}

/** Everything behind the curve: the night, the mg grid, the now line and the time axis. */
export function LoadAxes({ plot, now, sleep }: LoadAxesProps): ReactNode {
  const { formatter, services } = useRuntime();
  const colors = useColors();
  const { width, baseline, scaleX, scaleY } = plot;
  const axisY = baseline + 17;
  const nightX = Math.max(0, scaleX(sleep.bedtimeAt));
  const nightWidth = Math.min(width, scaleX(sleep.wakeAt)) - nightX;

  return (
    <>
      {nightWidth > 0 && (
        <Rect x={nightX} width={nightWidth} height={baseline} fill={colors.sleep} opacity={0.12} />
      )}
      {nightWidth >= MIN_WIDTH_FOR_BED_LABEL && (
        <ChartLabel x={nightX + 5} y={14} text="Bed" color="sleep" />
      )}
      {plot.gridLinesMg.map((loadMg) => (
        <Fragment key={loadMg}>
          <Line x1={0} x2={width} y1={scaleY(loadMg)} y2={scaleY(loadMg)} stroke={colors.line} />
          <ChartLabel x={0} y={scaleY(loadMg) - 4} text={formatter.formatNumber(loadMg)} />
        </Fragment>
      ))}
      <Line x1={width / 2} x2={width / 2} y1={0} y2={baseline} stroke={colors.muted} />
      <ChartLabel x={width / 2} y={axisY} anchor="middle" text="Now" />
      {listTicks(now, services.clock, width).map((instant, index) => (
        <ChartLabel
          key={index}
          x={scaleX(instant)}
          y={axisY}
          anchor="middle"
          text={formatter.formatTime(instant)}
        />
      ))}
    </>
  );
}
