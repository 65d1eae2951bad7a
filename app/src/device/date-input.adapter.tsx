import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useToneColor } from '@/components/tone';
import { useFormat } from '@/lib/useFormat';
import type { DateInputProps } from './views';

/** iOS draws its own field, which opens the system's calendar. */
function IosDateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const accent = useToneColor('accent');
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-2 rounded-3xl bg-surface px-4 py-2.5">
      <Text>{label}</Text>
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

  function pickTime(day: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  const shown = hasTime ? format.dayAndTime(value.getTime()) : format.day(value.getTime());
  return (
    <RowGroup>
      <Row icon={CalendarDays} title={label} detail={shown} onPress={pickDate} />
    </RowGroup>
  );
}

export const DateInput = Platform.OS === 'ios' ? IosDateInput : AndroidDateInput;
