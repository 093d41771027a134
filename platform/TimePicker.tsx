import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { createFixedZone, getTimeOfDay } from '../src/domain/time';
import type { TimePickerProps } from '../src/services/timePicker';

const MIN_TOUCH_TARGET = 44;
const UTC_ZONE = createFixedZone(0);
/** Any UTC midnight except timestamp 0, which is the iOS view's value for an unset date. */
const REFERENCE_MIDNIGHT = Date.UTC(2001, 0, 1);

export function TimePicker({
  label,
  value,
  defaultValue,
  displayText,
  uses24HourClock,
  onChange,
  appearance,
}: TimePickerProps): ReactElement {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { colorScheme, textColor, fontFamily, fontSize, minHeight, ...fieldStyle } = appearance;

  // The picker runs in UTC, because the system's time zone can differ from the one Hermes cached.
  const pickerProps = {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(REFERENCE_MIDNIGHT + (value ?? defaultValue) * millisecondsInMinute),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date): void =>
      onChange(getTimeOfDay(date.getTime(), UTC_ZONE)),
  };

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock ?? undefined });
      return;
    }
    // The wheel reports only changes, so opening it selects the time that it shows.
    if (value === null) onChange(defaultValue);
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: displayText }}
        accessibilityState={Platform.OS === 'ios' ? { expanded: isWheelOpen } : undefined}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.field,
          fieldStyle,
          { minHeight: Math.max(minHeight, MIN_TOUCH_TARGET) },
          pressed && styles.pressed,
        ]}
      >
        <Text style={{ color: textColor, fontFamily, fontSize }}>{displayText}</Text>
      </Pressable>
      {isWheelOpen && (
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          themeVariant={colorScheme}
          textColor={textColor}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8 },
  pressed: { opacity: 0.7 },
  wheel: { alignSelf: 'center' },
});
