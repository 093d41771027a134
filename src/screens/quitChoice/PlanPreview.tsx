import type { ReactNode } from 'react';
import { DROWSY_DRIVING_WARNING } from '../../content/safetyText';
import type { Day } from '../../domain/days';
import { computeSteps, type PlanChoice } from '../../domain/plans';
import type { Instant } from '../../domain/time';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { PeakForecast } from '../plan/PeakForecast';
import { PlanDate } from '../plan/PlanDate';
import { StepTable } from '../plan/StepTable';

interface PlanPreviewProps {
  choice: PlanChoice;
  today: Day;
  /** The expected last can before a full stop. Null for someone who drinks none. */
  lastDoseAt: Instant | null;
}

export function PlanPreview({ choice, today, lastDoseAt }: PlanPreviewProps): ReactNode {
  const steps = computeSteps(choice);
  const floorDate = steps.at(-1)?.weekStart;
  return (
    <>
      {floorDate ? (
        <>
          <Card>
            <PlanDate caption="Half a can a day on" day={floorDate} today={today} />
          </Card>
          <StepTable steps={steps} />
        </>
      ) : (
        <Card>
          <PlanDate caption="Zero cans from" day={choice.startDate} today={today} />
          {lastDoseAt !== null && <PeakForecast lastDoseAt={lastDoseAt} />}
        </Card>
      )}
      <Text color="muted">{DROWSY_DRIVING_WARNING}</Text>
    </>
  );
}
