import type { ReactNode } from 'react';
import { formatInputTime } from '../browser/browserTimePicker';
import type { Preview } from '../preview';

function listOutputs({ state, services }: Preview): Record<string, string> {
  const samples = [...state.health.samplesByLogId.values()];
  const sampleMg = samples.reduce((sum, sample) => sum + sample.caffeineMg, 0);
  const zone = state.cloudServer.zonesByAccountId.get(state.cloud.accountId);
  const reminders = [...state.reminders.remindersById.values()].map(({ id, trigger }) =>
    trigger.type === 'daily' ? `${id} ${formatInputTime(trigger.time)}` : id,
  );
  return {
    'Health samples': `${samples.length} (${sampleMg} mg)`,
    'iCloud records': String(zone?.recordsByName.size ?? 0),
    'Scheduled reminders': reminders.sort().join(', ') || 'none',
    'Last opened link': services.links.openedUrls.at(-1) ?? 'none',
  };
}

export function FakeOutputs({ preview }: { preview: Preview }): ReactNode {
  return (
    <fieldset>
      <legend>What the stand-ins hold</legend>
      {Object.entries(listOutputs(preview)).map(([label, value]) => (
        <label key={label}>
          {label} <output aria-label={label}>{value}</output>
        </label>
      ))}
    </fieldset>
  );
}
