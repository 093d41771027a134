import { evaluateConditions, type ConditionName } from './coachConditions';
import { formatFigures, type FigureName } from './coachFigures';
import type { Formatter } from './formatter';
import type { Quit } from './quit';
import type { Instant } from './time';

export type FactName = ConditionName | FigureName;

/** The inputs of a reply. A figure is null in every state where stating it would be false. */
export type CoachFacts = Record<ConditionName, boolean> & Record<FigureName, string | null>;

export function computeCoachFacts(
  quit: Quit,
  formatter: Formatter,
  lastSymptomAt: Instant | null,
): CoachFacts {
  return { ...evaluateConditions(quit, lastSymptomAt), ...formatFigures(quit, formatter) };
}
