import type { ReactNode } from 'react';
import { listQuitProfiles, type Quit } from '../../domain/quit';
import { listRollCallDays } from '../../domain/rollCall';
import { useAppState } from '../hooks/useRuntime';
import { CloudDecisionCard } from '../me/CloudDecisionCard';
import { AcuteDoseCard } from './AcuteDoseCard';
import { MilestoneCard } from './MilestoneCard';
import { QuitConflictCard } from './QuitConflictCard';
import { RollCallCard } from './RollCallCard';

/** At most one card that needs an answer. A milestone waits until the streak behind it is certain. */
export function TodayPrompt({ quit }: { quit: Quit }): ReactNode {
  const absences = useAppState((state) => state.settings.absences);
  const lastOpenedDay = useAppState((state) => state.settings.lastOpenedDay);
  const cloudDecisionReason = useAppState(({ cloudStatus }) =>
    cloudStatus.type === 'needsDecision' ? cloudStatus.reason : null,
  );

  const { doseNotice } = quit.outlook;
  if (doseNotice?.level === 'acute') return <AcuteDoseCard notice={doseNotice} />;
  if (cloudDecisionReason) return <CloudDecisionCard reason={cloudDecisionReason} />;

  const profiles = listQuitProfiles(quit.records);
  if (profiles.length > 1) return <QuitConflictCard profiles={profiles} />;

  const days = listRollCallDays(absences, quit.records.logsByDay, quit.progress.rules.slipDays);
  if (days.length > 0) return <RollCallCard days={days} />;

  // Until today's visit is stored, `absences` may lack the days that just ended.
  return lastOpenedDay === quit.progress.today.day && <MilestoneCard quit={quit} />;
}
