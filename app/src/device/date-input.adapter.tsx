import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToneColor } from '@/components/tone';
import { useFormat } from '@/lib/useFormat';
import type { DateInputProps } from './views';

/** iOS draws its own field, which opens the system's calendar. */
function IosDateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const accent = useToneColor('accent');
  return (
    <View className="min-h-13 flex-row items-center">
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        accentColor={accent}
        onValueChange={(_event, picked) => onChange(picked)}
      />
    </View>
  );
}

/** Android has a dialog for a date and another for a time, and none for both. */
function AndroidDateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const format = useFormat();
  const hasTime = mode === 'datetime';

  function pickDate(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, day) => (hasTime ? pickTime(day) : onChange(day)),
    });
  }

  /** The time dialog keeps the date of the value that it is opened with. */
  function pickTime(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  const shown = hasTime ? format.dayAndTime(value.getTime()) : format.day(value.getTime());
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={pickDate}
      className="min-h-13 flex-row items-center gap-3 rounded-2xl bg-default px-4 py-2 active:opacity-70"
    >
      <Text className="flex-1">{shown}</Text>
      <Icon icon={CalendarDays} tone="muted" />
    </Pressable>
  );
}

export const DateInput = Platform.OS === 'ios' ? IosDateInput : AndroidDateInput;
