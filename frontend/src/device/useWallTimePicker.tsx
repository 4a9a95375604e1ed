import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import type { WallTimePickerOptions } from './wallTimePicker.types';

// The pickers run in UTC so that they show a bare clock reading, untouched by the phone's own zone.
const timeZoneName = 'UTC';
const toWall = (date: Date): string => date.toISOString().slice(0, 16);

export function useWallTimePicker({
  label,
  caption,
  value,
  onChange,
  testID,
  box,
}: WallTimePickerOptions): ReactElement {
  const shown = new Date(`${value || `${toWall(new Date()).slice(0, 10)}T10:00`}:00Z`);

  // Android has no picker for both, so it asks for the day and then the time.
  function askAndroid(mode: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode,
      value: from,
      timeZoneName,
      is24Hour: true,
      onChange(event, picked) {
        if (event.type !== 'set' || !picked) return;
        if (mode === 'date') askAndroid('time', picked);
        else onChange(toWall(picked));
      },
    });
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        testID={testID}
        accessibilityLabel={label}
        mode="datetime"
        timeZoneName={timeZoneName}
        value={shown}
        onChange={(_event, picked) => picked && onChange(toWall(picked))}
      />
    );
  }
  const { color, fontSize, ...frame } = box;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${caption}`}
      testID={testID}
      style={[frame, { flex: 1 }]}
      onPress={() => (Platform.OS === 'ios' ? onChange(toWall(shown)) : askAndroid('date', shown))}
    >
      <Text style={{ color, fontSize }}>{caption}</Text>
    </Pressable>
  );
}
