import type { ReactNode } from 'react';
import { Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { useQuit } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';
import { CalendarCard } from './CalendarCard';
import { CravingsCard } from './CravingsCard';
import { DangerHourCard } from './DangerHourCard';
import { MilestoneList } from './MilestoneList';
import { TotalsGrid } from './TotalsGrid';
import { DailyMgCard, WeeklyCansCard } from './TrendCards';

export function ProgressScreen({ navigation }: RootScreenProps<'Progress'>): ReactNode {
  const quit = useQuit();
  return (
    <Screen
      width="wide"
      onBack={navigation.goBack}
      header={<Heading variant="title">Progress</Heading>}
    >
      <Columns
        left={
          <>
            <TotalsGrid quit={quit} />
            <CalendarCard progress={quit.progress} />
            <DangerHourCard dangerHour={quit.dangerHour} />
          </>
        }
        right={
          <>
            <WeeklyCansCard quit={quit} />
            <DailyMgCard quit={quit} />
            <CravingsCard cravings={quit.records.craving} />
            <MilestoneList quit={quit} />
          </>
        }
      />
    </Screen>
  );
}
