import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { TimePickerProps } from '../../src/services/timePicker';

/** `throws` shows how the app recovers from a screen that fails to render. */
export const TIME_PICKER_BEHAVIORS = ['working', 'throws'] as const;

export interface TimePickerState {
  behavior: (typeof TIME_PICKER_BEHAVIORS)[number];
}

export function formatInputTime(time: number): string {
  return new Date(time * millisecondsInMinute).toISOString().slice(11, 16);
}

function TimeInput({ label, value, onChange, appearance }: TimePickerProps): ReactNode {
  const { textColor, borderColor, ...style } = appearance;
  // A partly typed time has an empty value, which must not be replaced by the last whole one.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      type="time"
      aria-label={label}
      value={value === null || isIncomplete ? '' : formatInputTime(value)}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value !== '') onChange(target.valueAsNumber / millisecondsInMinute);
      }}
      onBlur={() => setIsIncomplete(false)}
      style={{
        ...style,
        color: textColor,
        border: `1px solid ${borderColor}`,
        boxSizing: 'border-box',
        width: '100%',
        padding: '0 16px',
      }}
    />
  );
}

/** The phones' picker renders nothing in a browser, so the preview uses the browser's own. */
export function createBrowserTimePicker(state: TimePickerState): ComponentType<TimePickerProps> {
  return function BrowserTimePicker(props) {
    if (state.behavior === 'throws') throw new Error('The time picker behavior is "throws"');
    return <TimeInput {...props} />;
  };
}
