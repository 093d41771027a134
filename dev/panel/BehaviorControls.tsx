import type { ReactNode } from 'react';
import { DATABASE_BEHAVIORS } from '../browser/browserDatabases';
import { TIME_PICKER_BEHAVIORS } from '../browser/browserTimePicker';
import { CLOUD_BEHAVIORS } from '../fakes/fakeCloud';
import { COACH_MODEL_BEHAVIORS } from '../fakes/fakeCoachModel';
import { HEALTH_BEHAVIORS } from '../fakes/fakeHealth';
import { REMINDER_BEHAVIORS } from '../fakes/fakeReminders';
import { SUBSCRIPTION_BEHAVIORS } from '../fakes/fakeSubscription';
import type { Preview } from '../preview';

const CONTROLS = [
  { key: 'subscription', label: 'Store', behaviors: SUBSCRIPTION_BEHAVIORS },
  { key: 'health', label: 'Health store', behaviors: HEALTH_BEHAVIORS },
  { key: 'cloud', label: 'iCloud', behaviors: CLOUD_BEHAVIORS },
  { key: 'reminders', label: 'Notifications', behaviors: REMINDER_BEHAVIORS },
  { key: 'coachModel', label: 'Language model', behaviors: COACH_MODEL_BEHAVIORS },
  { key: 'database', label: 'Database', behaviors: DATABASE_BEHAVIORS },
  { key: 'timePicker', label: 'Time picker', behaviors: TIME_PICKER_BEHAVIORS },
] as const;

function setBehavior(
  preview: Preview,
  key: (typeof CONTROLS)[number]['key'],
  behavior: string,
): void {
  Object.assign(preview.state[key], { behavior });
  preview.applyChange(key);
}

export function BehaviorControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <fieldset>
      <legend>Behavior</legend>
      {CONTROLS.map(({ key, label, behaviors }) => (
        <label key={key}>
          {label}
          <select
            value={preview.state[key].behavior}
            onChange={({ target }) => setBehavior(preview, key, target.value)}
          >
            {behaviors.map((behavior) => (
              <option key={behavior}>{behavior}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  );
}
