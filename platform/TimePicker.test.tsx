import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DEFAULT_TIME = 16 * 60;

function renderPicker(value) {
  const onChange = jest.fn();
  render(
    <TimePicker
      label="Bedtime"
      value={value}
      defaultValue={DEFAULT_TIME}
      displayText="Choose a time"
      uses24HourClock={null}
      onChange={onChange}
      appearance={{ colorScheme: 'dark', minHeight: 20 }}
    />,
  );
  return onChange;
}

/** Returns the props that the platform's dialog or wheel received. */
function openPicker() {
  fireEvent.press(screen.getByRole('button', { name: 'Bedtime' }));
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

test('the field is at least 44 pt high', () => {
  renderPicker(null);
  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44 });
});

test('opens at midnight UTC for the value 0', () => {
  renderPicker(0);
  expect(openPicker()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T00:00Z') });
});

test('reports the selected UTC time in minutes', () => {
  const onChange = renderPicker(0);
  openPicker().onValueChange({}, new Date('2001-01-01T23:30Z'));
  expect(onChange.mock.calls).toEqual([[23 * 60 + 30]]);
});

test('a null value can be confirmed as the default without changing the time', () => {
  const onChange = renderPicker(null);
  const { value, onValueChange } = openPicker();
  // Android's OK button reports the unchanged time. The iOS wheel reports nothing.
  if (Platform.OS === 'android') onValueChange({}, value);
  expect(onChange.mock.calls).toEqual([[DEFAULT_TIME]]);
});
