import type { ReactNode } from 'react';
import { DROWSY_DRIVING_WARNING } from '../../content/safetyText';
import type { Day } from '../../domain/days';
import { computeSteps, type PlanChoice } from '../../domain/plans';
import type { Instant } from '../../domain/time';
import { Card } from '../../ui/Card';
import { Heading, Text } from '../../ui/Text';
import { PeakForecast } from '../plan/PeakForecast';
import { PlanDate } from '../plan/PlanDate';
import { StepTable } from '../plan/StepTable';

interface PlanPreviewProps {
  choice: PlanChoice;
  today: Day;
  /** The expected last can before a full stop. Null for someone who drinks none. */
  lastDoseAt: Instant | null;
  /** Shown above the step table, which can be 40 rows long. */
  children: ReactNode;
}

export function PlanPreview({ choice, today, lastDoseAt, children }: PlanPreviewProps): ReactNode {
  const steps = computeSteps(choice);
  const floorDate = steps.at(-1)?.weekStart;
  return (
    <>
      <Card>
        <PlanDate
          caption={floorDate ? 'Half a can a day on' : 'Zero cans from'}
          day={floorDate ?? choice.startDate}
          today={today}
        />
        {!floorDate && lastDoseAt !== null && <PeakForecast lastDoseAt={lastDoseAt} />}
      </Card>
      <Text color="muted">{DROWSY_DRIVING_WARNING}</Text>
      {children}
      {floorDate && (
        <>
          <Heading>Week by week</Heading>
          <StepTable steps={steps} />
        </>
      )}
    </>
  );
}
