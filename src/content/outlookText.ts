import { MIN_CRASH_PEAK_MG, type CrashForecast } from '../domain/caffeine';
import type { DoseNotice } from '../domain/doseNotices';
import type { Formatter } from '../domain/formatter';
import type { WithdrawalStage } from '../domain/withdrawal';

export function describeCrash(crash: CrashForecast, formatter: Formatter): string {
  switch (crash.status) {
    case 'noLoad':
      return 'No load. No crash.';
    case 'lowPeak':
      return `Peak under ${MIN_CRASH_PEAK_MG} mg. No crash expected.`;
    case 'passed':
      return 'The crash has passed.';
    case 'upcoming':
      return `Crash at about ${formatter.formatTime(crash.crashAt)}.`;
  }
}

export function describeDoseNotice(notice: DoseNotice, { formatMg }: Formatter): string {
  const total = formatMg(notice.caffeineMg);
  if (notice.level === 'acute') {
    return `${total} within 3 hours can be dangerous. Have no more. Open Get help now for the warning signs and who to call.`;
  }
  const limit = formatMg(notice.limitMg);
  switch (notice.group) {
    case 'adult':
      return `${total} today is over the ${limit} daily guideline for healthy adults.`;
    case 'pregnant':
      return `${total} today is over the ${limit} daily guideline for pregnancy and breastfeeding.`;
    case 'minor':
      return `${total} today is over ${limit}. Under 18, the advice is no energy drinks at all.`;
  }
}

export const WITHDRAWAL_TEXT: Record<WithdrawalStage, { title: string; advice: string }> = {
  deferred: {
    title: 'On hold',
    advice:
      'Your daily coffee, tea or cola restarts this clock and leaves your streak alone. While you keep it, expect less withdrawal.',
  },
  beforeOnset: {
    title: 'Before the onset',
    advice: 'Get ready now. Clear out the cans, fill a water bottle and plan an early night.',
  },
  onset: {
    title: 'In the onset window',
    advice: 'A headache or heavy eyelids may start. Eat, drink water, and do the hard tasks first.',
  },
  peak: {
    title: 'In the peak window',
    advice:
      'Water, food, rest. Check the label on any painkiller, since some contain caffeine. If you are sleepy, do not drive.',
  },
  fading: {
    title: 'Fading',
    advice: 'For most people the worst is over. Keep a fixed bedtime and get outside once a day.',
  },
};
