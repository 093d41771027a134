import type { ReactNode } from 'react';
import { composeTodayLine } from '../../content/todayLine';
import { Columns } from '../../ui/Columns';
import { Quote } from '../../ui/Quote';
import { useIsWide } from '../../ui/useIsWide';
import { HelpLink } from '../components/HelpLink';
import { WithdrawalCard } from '../components/WithdrawalCard';
import { useFormatter, useQuit } from '../hooks/useRuntime';
import { TabScreen } from '../navigation/TabScreen';
import { CansCard } from './CansCard';
import { LoadCard } from './LoadCard';
import { NextSteps } from './NextSteps';
import { RecentLogs } from './RecentLogs';
import { TodayHeader } from './TodayHeader';
import { TodayPrompt } from './TodayPrompt';

export function TodayScreen(): ReactNode {
  const quit = useQuit();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const { withdrawal } = quit.outlook;
  const withdrawalCard = withdrawal && <WithdrawalCard withdrawal={withdrawal} />;

  return (
    <TabScreen>
      <TodayHeader quit={quit} />
      <Quote
        text={composeTodayLine(quit, formatter)}
        accent={quit.progress.today.isClean ? 'curve' : 'danger'}
      />
      <TodayPrompt quit={quit} />
      <Columns
        left={
          <>
            <LoadCard quit={quit} />
            {isWide && withdrawalCard}
          </>
        }
        right={
          <>
            <CansCard quit={quit} />
            <RecentLogs quit={quit} />
            {!isWide && withdrawalCard}
            <NextSteps />
            <HelpLink />
          </>
        }
      />
    </TabScreen>
  );
}
