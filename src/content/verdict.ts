import type { CrashScore } from '../domain/crashScore';
import { ADULT_DAILY_LIMIT_MG } from '../domain/doseNotices';
import type { Formatter } from '../domain/formatter';
import type { QuizAnswers } from '../domain/profile';
import { BEDTIME_LIMIT_MG } from '../domain/sleep';

const MANY_WRECKED_MORNINGS = 4;

/** The Sergeant's one line on a Crash Score. It names the largest cost that is true of the answers. */
export function composeVerdict(
  answers: QuizAnswers,
  result: CrashScore,
  { formatMg, formatMoney }: Formatter,
): string {
  const dailyCost = formatMoney(answers.baselineCans * answers.pricePerCan, answers.currency);
  if (answers.baselineCans === 0) return 'Zero cans a day. Your whole job is to keep it there.';
  if (answers.wreckedMornings >= MANY_WRECKED_MORNINGS && result.yearlyCost > 0) {
    return `You pay ${dailyCost} a day and still wake up wrecked. Then you go back to the same fridge for the cure.`;
  }
  if (result.dailyMg > ADULT_DAILY_LIMIT_MG) {
    return `${formatMg(result.dailyMg)} a day, and it only gets you to normal. I know that deal. It ends here.`;
  }
  if (result.bedtimeMg > BEDTIME_LIMIT_MG) {
    return `You take ${formatMg(result.bedtimeMg)} to bed every night. Tomorrow's first can is paying for tonight's last.`;
  }
  return 'It could be worse, and mine got worse. Get out while the way is short.';
}
