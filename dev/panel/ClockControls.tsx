import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import type { ReactNode } from 'react';
import type { Preview } from '../preview';

const CLOCK_STEPS_MS = {
  '+10 minutes': 10 * millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+1 week': millisecondsInWeek,
  '−1 day': -millisecondsInDay,
};

function moveClock(preview: Preview, stepMs: number): void {
  preview.state.clock.offsetMs += stepMs;
  preview.applyChange('clock');
}

export function ClockControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <fieldset>
      <legend>Clock: {new Date(preview.services.clock.getNow()).toLocaleString()}</legend>
      {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
        <button key={label} onClick={() => moveClock(preview, stepMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => moveClock(preview, -preview.state.clock.offsetMs)}>Reset clock</button>
    </fieldset>
  );
}
