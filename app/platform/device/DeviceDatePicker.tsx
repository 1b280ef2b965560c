import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/platform/services';

/** An inline calendar on iOS. On Android, mounting it opens the system dialog. */
export function DeviceDatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  const date = value === null ? new Date() : parseISO(value);
  const handleValueChange = (_event: unknown, newDate: Date): void =>
    onChange(format(newDate, 'yyyy-MM-dd'));
  const openAndroidDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: date,
      mode: 'date',
      onValueChange: (event, newDate) => {
        handleValueChange(event, newDate);
        onDismiss();
      },
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    if (Platform.OS === 'android') openAndroidDialog();
  }, []);

  if (Platform.OS === 'android') return null;
  return (
    <DateTimePicker
      value={date}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={handleValueChange}
    />
  );
}
