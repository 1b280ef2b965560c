import type { ReactNode } from 'react';
import { useTheme } from '@/design/theme';
import { FONTS, RADIUS, SPACING } from '@/design/tokens';
import type { DatePickerProps } from '@/platform/services';

// While a year is being typed, the input reports years such as 0020.
const MIN_DATE = '1900-01-01';

export function BrowserDatePicker({ value, colorScheme, onChange }: DatePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value ?? ''}
      onChange={({ target }) => target.value >= MIN_DATE && onChange(target.value)}
      style={{
        colorScheme,
        height: 44,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.control,
        background: 'none',
        color: colors.text,
        fontFamily: FONTS.regular,
        fontSize: 16,
      }}
    />
  );
}
