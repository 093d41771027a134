import type { ModelProblem } from '../../domain/modelProblem';
import type { Clock } from '../../services/clock';
import type { CoachModel } from '../../services/coachModel';
import { applyTimeout } from '../../services/timeout';

const AVAILABILITY_TIMEOUT_MS = 2000;

/** Returns null when the model can answer. Never rejects. */
export async function checkModelAvailability(
  model: CoachModel,
  clock: Clock,
): Promise<ModelProblem | null> {
  try {
    const availability = await applyTimeout(
      model.getAvailability(),
      AVAILABILITY_TIMEOUT_MS,
      clock,
    );
    if (availability === 'available') return null;
    return availability === 'deviceNotEligible' ? 'unsupportedDevice' : availability;
  } catch {
    return 'failed';
  }
}
