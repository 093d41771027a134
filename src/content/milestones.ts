import type { Milestone, MilestoneMetric } from '../domain/milestones';

function createMilestone(
  metric: MilestoneMetric,
  threshold: number,
  title: string,
  remark: string,
): Milestone {
  return { id: `${metric}-${threshold}`, metric, threshold, title, remark };
}

/** From smallest to largest. When several are reached at once, the last one is celebrated. */
export const MILESTONES: readonly Milestone[] = [
  createMilestone('bestStreak', 1, 'First clean day', 'One day, on the record. Do it again.'),
  createMilestone(
    'cravingsHeld',
    1,
    'First craving held',
    'It came, it went, and you bought nothing. Remember how.',
  ),
  createMilestone('bestStreak', 3, '3 days in a row', 'Three is not luck. Keep the same routine.'),
  createMilestone(
    'cansAvoided',
    24,
    '24 cans avoided',
    'A whole case, still on the shelf. Leave it there.',
  ),
  createMilestone(
    'bestStreak',
    7,
    'A clean week',
    'You have now held every day of the week once. None of them is new anymore.',
  ),
  createMilestone(
    'cravingsHeld',
    10,
    '10 cravings held',
    'Ten times it said you had to. Ten times it was wrong.',
  ),
  createMilestone('bestStreak', 14, 'Two clean weeks', 'This is where I got cocky. Keep logging.'),
  createMilestone(
    'cansAvoided',
    100,
    '100 cans avoided',
    'Picture them stacked in your kitchen. Then spend the money on something you can keep.',
  ),
  createMilestone(
    'bestStreak',
    30,
    '30 days in a row',
    'A month. Tell one person who saw you at your worst.',
  ),
  createMilestone(
    'floor',
    1,
    'Down to half a can',
    'The stairs are behind you. One step is left, and you pick the day.',
  ),
  createMilestone(
    'bestStreak',
    60,
    '60 days in a row',
    'Two months. "Just one" is the only enemy left. Have your answer ready.',
  ),
  createMilestone(
    'bestStreak',
    100,
    '100 days in a row',
    'Three digits. You built that one dull day at a time.',
  ),
  createMilestone(
    'cansAvoided',
    500,
    '500 cans avoided',
    'Five hundred times the fridge did not get your money.',
  ),
  createMilestone(
    'bestStreak',
    365,
    'A clean year',
    'Every season, every deadline, every bad night. You held through all of them.',
  ),
  createMilestone(
    'done',
    1,
    'Taper finished',
    'Fourteen clean days at zero. You are off them. The streak keeps counting.',
  ),
];
