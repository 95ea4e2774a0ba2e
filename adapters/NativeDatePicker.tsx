import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { DatePickerProps } from '@/services/datePicker';

export function NativeDatePicker({
  label,
  value,
  valueText,
  languageTag,
  onChange,
}: DatePickerProps) {
  const handleValueChange = (_: unknown, date: Date) => onChange(date);

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="plain"
        icon="calendar-outline"
        label={valueText}
        onPress={() =>
          DateTimePickerAndroid.open({ value, mode: 'date', onValueChange: handleValueChange })
        }
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      locale={languageTag}
      value={value}
      onValueChange={handleValueChange}
    />
  );
}
