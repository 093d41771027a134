import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPlanName } from '../../content/labels';
import { DAYS_TO_FINISH, type Progress } from '../../domain/progress';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Figure } from '../../ui/Figure';
import { ProgressBar } from '../../ui/Meter';
import { Quote } from '../../ui/Quote';
import { Heading, Text } from '../../ui/Text';
import { WithdrawalCard } from '../components/WithdrawalCard';
import { usePaidAction } from '../hooks/useAccess';
import { useFormatter, useQuit } from '../hooks/useRuntime';
import { TabScreen } from '../navigation/TabScreen';
import { CutTailCard } from './CutTailCard';
import { PlanDate } from './PlanDate';
import { StepChart } from './StepChart';
import { StepTable } from './StepTable';
import { SwitchPlanSheet } from './SwitchPlanSheet';

function TailProgressCard({ progress }: { progress: Progress }): ReactNode {
  const isDone = progress.planState === 'done';
  return (
    <Card accent={isDone ? 'clean' : undefined}>
      <Heading color="clean">{isDone ? 'Taper done' : 'Tail cut'}</Heading>
      <Figure
        value={String(progress.tailCleanDayCount)}
        unit={`of ${DAYS_TO_FINISH} clean days at zero`}
      />
      <ProgressBar
        label="Finishing the taper"
        color="clean"
        fraction={progress.tailCleanDayCount / DAYS_TO_FINISH}
      />
      {isDone && <Text>You are off them. The target stays at zero, and the streak goes on.</Text>}
    </Card>
  );
}

export function PlanScreen(): ReactNode {
  const { progress, outlook } = useQuit();
  const { formatDay, formatCans } = useFormatter();
  const runPaidAction = usePaidAction();
  const [isSwitching, setIsSwitching] = useState(false);
  const { plan, steps, floorDate, stopDate } = progress.rules.schedule.latest;
  const { day: today, targetCans } = progress.today;
  const floorCaption =
    progress.planState === 'active' ? 'Half a can a day on' : 'Half a can a day since';

  return (
    <TabScreen>
      <Heading variant="display">{getPlanName(plan)}</Heading>
      {plan.startDate > today && (
        <Quote
          text={`This plan starts ${formatDay(plan.startDate, 'medium')}. Today’s target is still ${formatCans(targetCans)}.`}
        />
      )}
      <Columns
        left={
          <>
            {progress.planState === 'atFloor' && <CutTailCard />}
            {plan.tailStopDate !== null && <TailProgressCard progress={progress} />}
            <Card>
              <PlanDate
                caption={stopDate ? 'Zero cans from' : floorCaption}
                day={stopDate ?? floorDate ?? today}
                today={today}
              />
              <StepChart progress={progress} />
            </Card>
          </>
        }
        right={
          <>
            {plan.mode === 'taper' && <StepTable key={plan.id} steps={steps} progress={progress} />}
            {plan.mode === 'cold' && outlook.withdrawal && (
              <WithdrawalCard withdrawal={outlook.withdrawal} />
            )}
            <Button
              label="Switch plan"
              variant="secondary"
              onPress={() => runPaidAction(() => setIsSwitching(true))}
              style={styles.switchButton}
            />
          </>
        }
      />
      {isSwitching && <SwitchPlanSheet onClose={() => setIsSwitching(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ switchButton: { alignSelf: 'flex-start', minWidth: '55%' } });
