import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview';
import { BehaviorControls } from './BehaviorControls';
import { ClockControls } from './ClockControls';
import { EventControls } from './EventControls';
import { FakeOutputs } from './FakeOutputs';
import { ScenarioForm } from './ScenarioForm';

function PanelBody({ preview }: { preview: Preview }): ReactNode {
  useStore(preview.changeCount);
  return (
    <div className="dev-panel-body">
      <p>
        This is a browser preview of a phone app. SQLite is real. The store, Apple Health, iCloud,
        reminders, links, the time picker and the language model are stand-ins: nothing is charged,
        synced or dialed.
      </p>
      <ClockControls preview={preview} />
      <BehaviorControls preview={preview} />
      <FakeOutputs preview={preview} />
      <EventControls preview={preview} />
      <ScenarioForm />
    </div>
  );
}

export function DevPanel({ preview }: { preview: Preview }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <details onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
        <summary>Preview with stand-ins · Dev panel</summary>
        {isOpen && <PanelBody preview={preview} />}
      </details>
    </aside>
  );
}
