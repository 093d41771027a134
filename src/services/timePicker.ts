import type { TimeOfDay } from '../domain/time';

/** The props of the platform's own control for choosing a clock time. */
export interface TimePickerProps {
  /** The accessible name. The caller draws the visible label. */
  label: string;
  /** Null until the user has chosen a time. */
  value: TimeOfDay | null;
  /** Where the picker opens while `value` is null. */
  defaultValue: TimeOfDay;
  /** `value` in the device's format, or a prompt while it is null. */
  displayText: string;
  uses24HourClock: boolean | null;
  onChange(value: TimeOfDay): void;
  appearance: {
    colorScheme: 'light' | 'dark';
    textColor: string;
    backgroundColor: string;
    borderColor: string;
    borderRadius: number;
    fontFamily: string;
    fontSize: number;
    minHeight: number;
  };
}
