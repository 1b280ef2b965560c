import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '@/design/theme';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { useServices } from '@/hooks/appContext';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldError } from '@/components/ui/TextField';

interface DateFieldProps {
  /** Calendar date, `YYYY-MM-DD`. */
  value: string | null;
  errorMessage: string | undefined;
  onChange: (value: string) => void;
}

/** Shows a date and opens the system's date picker. */
export function DateField({ value, errorMessage, onChange }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <AppText variant="secondary" isSemibold color="textSecondary" aria-hidden>
        {t('fileImport.details.date')}
      </AppText>
      <FieldButton
        label={t('fileImport.details.date')}
        text={value && formatCalendarDate(value)}
        placeholder={t('fileImport.details.noDate')}
        icon={isOpen ? 'chevron-up' : 'calendar-outline'}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={errorMessage !== undefined && { borderColor: colors.danger }}
      />
      <FieldError message={errorMessage} />
      {isOpen && (
        <DatePicker
          value={value}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {/* Without a value, iOS's calendar shows today as selected and reports no tap on it. */}
      {isOpen && value === null && (
        <Button
          label={t('fileImport.details.useToday')}
          variant="plain"
          onPress={() => onChange(format(new Date(), 'yyyy-MM-dd'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
