import { useState, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { describeCrash } from '../../content/outlookText';
import { computeLoad } from '../../domain/caffeine';
import { sampleLoadCurve } from '../../domain/loadCurve';
import type { Outlook } from '../../domain/outlook';
import type { Quit } from '../../domain/quit';
import { Chart } from '../../ui/Chart';
import { useColors } from '../../ui/theme';
import { useFormatter } from '../hooks/useRuntime';
import { LoadAxes } from './LoadAxes';
import { CrashMarker, MARKER_RADIUS, ScrubMarker } from './LoadMarkers';
import { createCurvePath, createLoadPlot, HALF_SPAN_MS } from './loadPlot';

interface LoadChartProps {
  quit: Quit;
  /** The outlook with an unsaved log. It is drawn over the present curve. */
  preview?: Outlook;
  height: number;
}

export function LoadChart({ quit, preview, height }: LoadChartProps): ReactNode {
  const colors = useColors();
  const formatter = useFormatter();
  const [scrubFraction, setScrubFraction] = useState<number | null>(null);

  const { now } = quit;
  const { halfLifeHours } = quit.profile;
  const { recentLogs, crash, sleep, loadMg } = preview ?? quit.outlook;
  const start = now - HALF_SPAN_MS;
  const end = now + HALF_SPAN_MS;
  const past = sampleLoadCurve(recentLogs, start, now, halfLifeHours);
  const forecast = sampleLoadCurve(recentLogs, now, end, halfLifeHours);
  const present = preview
    ? sampleLoadCurve(quit.outlook.recentLogs, start, end, halfLifeHours)
    : [];
  const scrubAt = scrubFraction === null ? null : start + scrubFraction * (end - start);

  const description = [
    'Caffeine curve.',
    `Highest in the past 12 hours: ${formatter.formatMg(Math.max(...past.map((point) => point.loadMg)))}.`,
    `In 12 hours: ${formatter.formatMg(computeLoad(recentLogs, end, halfLifeHours))}.`,
    describeCrash(crash, formatter),
  ].join(' ');

  function renderPlot(width: number): ReactNode {
    const plot = createLoadPlot([...past, ...forecast, ...present], now, width, height);
    const pastPath = createCurvePath(plot, past);
    const stroke = { fill: 'none', stroke: colors.curve, strokeLinejoin: 'round' } as const;
    return (
      <>
        <LoadAxes plot={plot} now={now} sleep={sleep} />
        {preview && (
          <Path
            {...stroke}
            d={createCurvePath(plot, present)}
            stroke={colors.muted}
            strokeWidth={1.5}
          />
        )}
        <Path d={`${pastPath}V${plot.baseline}H0Z`} fill={colors.action} opacity={0.2} />
        <Path {...stroke} d={pastPath} strokeWidth={2.5} />
        <Path
          {...stroke}
          d={createCurvePath(plot, forecast)}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
        {crash.status === 'upcoming' && (
          <CrashMarker plot={plot} point={{ instant: crash.crashAt, loadMg: crash.loadMg }} />
        )}
        <Circle cx={width / 2} cy={plot.scaleY(loadMg)} r={MARKER_RADIUS} fill={colors.text} />
        {scrubAt !== null && (
          <ScrubMarker
            plot={plot}
            point={{ instant: scrubAt, loadMg: computeLoad(recentLogs, scrubAt, halfLifeHours) }}
          />
        )}
      </>
    );
  }

  return (
    <Chart description={description} height={height} onScrub={setScrubFraction}>
      {renderPlot}
    </Chart>
  );
}
