import { countCravings } from './cravings';
import type { Quit } from './quit';

export type MilestoneMetric = 'bestStreak' | 'cansAvoided' | 'cravingsHeld' | 'floor' | 'done';

export interface Milestone {
  id: string;
  metric: MilestoneMetric;
  threshold: number;
  title: string;
  /** What the Sergeant says, once, when it is reached. */
  remark: string;
}

/** `floor` and `done` are 1 once the current taper has got that far. */
export function measureMilestones({ progress, records }: Quit): Record<MilestoneMetric, number> {
  const { totals, planState, rules } = progress;
  const hasSteppedDown = rules.schedule.latest.steps.length > 1;
  return {
    bestStreak: totals.bestStreak,
    cansAvoided: Math.max(0, totals.cansAvoided),
    cravingsHeld: countCravings(records.craving.values()).heldCount,
    floor: hasSteppedDown && planState !== 'active' ? 1 : 0,
    done: planState === 'done' ? 1 : 0,
  };
}

export function listReachedMilestones(milestones: readonly Milestone[], quit: Quit): Milestone[] {
  const values = measureMilestones(quit);
  return milestones.filter(({ metric, threshold }) => values[metric] >= threshold);
}
