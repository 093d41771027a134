import type { ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import type { CurvePoint } from '../../domain/loadCurve';
import { ChartLabel } from '../../ui/Chart';
import { useColors } from '../../ui/theme';
import { useFormatter } from '../hooks/useRuntime';
import type { LoadPlot } from './loadPlot';

export const MARKER_RADIUS = 5;
const CRASH_LABEL_WIDTH = 88;
const READOUT_SIZE = { width: 136, height: 24 };

interface MarkerProps {
  plot: LoadPlot;
  point: CurvePoint;
}

export function CrashMarker({ plot, point }: MarkerProps): ReactNode {
  const colors = useColors();
  const { formatTime } = useFormatter();
  const x = plot.scaleX(point.instant);
  const y = plot.scaleY(point.loadMg);
  return (
    <>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={colors.danger} />
      <ChartLabel
        x={Math.min(x + 4, plot.width - CRASH_LABEL_WIDTH)}
        y={y - 11}
        color="danger"
        text={`Crash ${formatTime(point.instant)}`}
      />
    </>
  );
}

/** The time and load under the user's finger. */
export function ScrubMarker({ plot, point }: MarkerProps): ReactNode {
  const colors = useColors();
  const { formatTime, formatMg } = useFormatter();
  const x = plot.scaleX(point.instant);
  const left = Math.min(plot.width - READOUT_SIZE.width, Math.max(0, x - READOUT_SIZE.width / 2));
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={plot.baseline} stroke={colors.text} />
      <Circle cx={x} cy={plot.scaleY(point.loadMg)} r={MARKER_RADIUS} fill={colors.text} />
      <Rect x={left} rx={6} fill={colors.text} {...READOUT_SIZE} />
      <ChartLabel
        x={left + READOUT_SIZE.width / 2}
        y={16}
        anchor="middle"
        color="background"
        text={`${formatTime(point.instant)} · ${formatMg(point.loadMg)}`}
      />
    </>
  );
}
