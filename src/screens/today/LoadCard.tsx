import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { describeCrash } from '../../content/outlookText';
import type { Quit } from '../../domain/quit';
import { Card } from '../../ui/Card';
import { Figure, Phrase } from '../../ui/Figure';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/useIsWide';
import { useFormatter } from '../hooks/useRuntime';
import { LoadChart } from '../loadChart/LoadChart';

/** The chart follows the window's height, so that a short phone still shows the log buttons. */
const CHART_HEIGHT_RATIOS = { narrow: 0.19, wide: 0.36 };
const MIN_CHART_HEIGHT = 110;

export function LoadCard({ quit }: { quit: Quit }): ReactNode {
  const formatter = useFormatter();
  const windowHeight = useWindowDimensions().height;
  const heightRatio = CHART_HEIGHT_RATIOS[useIsWide() ? 'wide' : 'narrow'];
  const { loadMg, crash, sleep, sleepCutoff } = quit.outlook;
  const bedtimeText = `${formatter.formatMg(sleep.bedtimeMg)} at bedtime`;

  return (
    <Card>
      <Row isSpread isWrapping>
        <Figure value={formatter.formatNumber(Math.round(loadMg))} unit="mg now" />
        <Phrase label={bedtimeText}>
          <Text variant="caption" color="sleep">
            {bedtimeText}
          </Text>
        </Phrase>
      </Row>
      <LoadChart
        quit={quit}
        height={Math.max(MIN_CHART_HEIGHT, Math.round(windowHeight * heightRatio))}
      />
      {/* One shared row, so that a log does not move the buttons below it. */}
      <Row isSpread isWrapping gap="xs">
        <Text variant="caption" color="muted">
          {describeCrash(crash, formatter)}
        </Text>
        {sleepCutoff && (
          <Phrase
            label={`Sleep cutoff for ${sleepCutoff.count < 1 ? 'half a can' : 'a usual can'}: ${formatter.formatTime(sleepCutoff.latestAt)}`}
          >
            <Text variant="caption" color="sleep">
              {sleepCutoff.count < 1 ? 'Not even half' : 'No can'} after{' '}
              {formatter.formatTime(sleepCutoff.latestAt)}
            </Text>
          </Phrase>
        )}
      </Row>
    </Card>
  );
}
