import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Chip } from '@/components/ui/Chip';
import { FieldButton } from '@/components/ui/FieldButton';
import { Icon } from '@/components/ui/Icon';
import { FieldError, TextField } from '@/components/ui/TextField';
import { PROCEEDING_KINDS } from '@/data/core/transcriptText';
import { useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  suggestNames,
  validateDetailsDraft,
  type DetailsDraft,
  type NamedProceeding,
} from '@/features/transcripts/detailsDraft';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { useServices } from '@/hooks/appContext';
import { t } from '@/i18n';

interface DateFieldProps {
  /** Calendar date, `YYYY-MM-DD`. */
  value: string | null;
  errorMessage: string | undefined;
  onChange: (value: string) => void;
}

/** Shows a date and opens the system's date picker. */
function DateField({ value, errorMessage, onChange }: DateFieldProps): ReactNode {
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

interface TranscriptDetailsFormProps {
  draft: DetailsDraft;
  /** The other transcripts of the case, whose names are suggested. */
  otherTranscripts: readonly NamedProceeding[];
  onChange: (draft: DetailsDraft) => void;
}

export function TranscriptDetailsForm({
  draft,
  otherTranscripts,
  onChange,
}: TranscriptDetailsFormProps): ReactNode {
  const { errors } = validateDetailsDraft(draft);
  const suggestedNames = suggestNames(otherTranscripts, draft);
  const isDeposition = draft.proceeding === 'deposition';
  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <ButtonGroup
          label={t('fileImport.details.proceeding')}
          options={PROCEEDING_KINDS.map((value) => ({
            value,
            label: t(`fileImport.details.kinds.${value}`),
          }))}
          value={draft.proceeding}
          onChange={(proceeding) => onChange({ ...draft, proceeding })}
        />
        <FieldError message={errors.proceeding} />
      </View>
      <View>
        <TextField
          label={t(isDeposition ? 'fileImport.details.deponent' : 'common.name')}
          placeholder={t(`fileImport.details.nameExamples.${draft.proceeding ?? 'trial'}`)}
          autoCapitalize={isDeposition ? 'words' : 'sentences'}
          autoCorrect={false}
          returnKeyType="done"
          value={draft.deponent}
          errorMessage={errors.deponent}
          onChangeText={(deponent) => onChange({ ...draft, deponent })}
        />
        <View style={styles.suggestions}>
          {suggestedNames.map((deponent) => (
            <Chip
              key={deponent}
              label={deponent}
              aria-label={t('fileImport.details.useName', { name: deponent })}
              leading={
                isDeposition && <Icon name="person-outline" size={15} color="textSecondary" />
              }
              onPress={() => onChange({ ...draft, deponent })}
            />
          ))}
        </View>
      </View>
      <DateField
        value={draft.date}
        errorMessage={errors.date}
        onChange={(date) => onChange({ ...draft, date })}
      />
      <TextField
        label={t('fileImport.details.volume')}
        placeholder={t('fileImport.details.optional')}
        inputMode="numeric"
        returnKeyType="done"
        value={draft.volume}
        errorMessage={errors.volume}
        onChangeText={(volume) => onChange({ ...draft, volume })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  field: { gap: 6 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
