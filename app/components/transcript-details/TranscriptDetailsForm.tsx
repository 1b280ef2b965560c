import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProceedingKind } from '@/data/core/transcriptText';
import { SPACING } from '@/design/tokens';
import { validateDetailsDraft, type DetailsDraft } from '@/features/transcripts/detailsDraft';
import { suggestNames, type NamedProceeding } from '@/features/transcripts/witnessNames';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { FieldError, TextField } from '@/components/ui/TextField';
import { DateField } from './DateField';

const PROCEEDING_KINDS: ProceedingKind[] = ['deposition', 'trial', 'hearing'];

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
          placeholder={
            draft.proceeding ? t(`fileImport.details.nameExamples.${draft.proceeding}`) : undefined
          }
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
