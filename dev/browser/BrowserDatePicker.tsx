import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../app/platform/services';

export function BrowserDatePicker({ value, colorScheme, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value ?? ''}
      onChange={({ target }) => target.value >= '1900' && onChange(target.value)}
      style={{ colorScheme, height: 44, fontSize: 16 }}
    />
  );
}
