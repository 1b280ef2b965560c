import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FormSection } from '@/components/ui/FormSection';
import { TextField } from '@/components/ui/TextField';
import { EXAMINATION_KINDS, type Examination, type Transcript } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import { formatCitation } from '@/data/ranges/lineRange';
import { listWitnesses } from '@/data/repositories/witnessRepository';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { saveExamination, type ExaminationDraft } from '@/features/witnesses/examinationActions';
import { useData } from '@/hooks/appContext';
import { useQuery, useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

/** About three rows of chips on a phone. */
const MAX_SUGGESTION_COUNT = 6;

interface ExaminationSheetProps {
  transcript: Transcript;
  /** Null for a new one. */
  examination: Examination | null;
  onClose: () => void;
}

function createDraft(
  { examinations }: Transcript,
  examination: Examination | null,
): ExaminationDraft {
  return {
    witnessName: examinations.find(({ id }) => id === examination?.id)?.witnessName ?? '',
    kind: examination?.kind ?? 'examination',
    examiner: examination?.examiner ?? '',
    rangeText: examination ? formatCitation(examination.range) : '',
  };
}

/** The opening words usually state the witness's name. */
function OpeningWords({ examination }: { examination: Examination }): ReactNode {
  const { transcriptId, range } = examination;
  return (
    <AppText variant="secondary" color="textSecondary" numberOfLines={5}>
      {useQueryValue(useTextQuery(loadExcerpt, transcriptId, range))}
    </AppText>
  );
}

export function ExaminationSheet({
  transcript,
  examination,
  onClose,
}: ExaminationSheetProps): ReactNode {
  const data = useData();
  const { showToast } = useToast();
  const witnesses = useQueryValue(useQuery(listWitnesses, transcript.caseId)) ?? [];
  const [initialDraft] = useState(() => createDraft(transcript, examination));
  const [draft, setDraft] = useState(initialDraft);
  const changeDraft = (changes: Partial<ExaminationDraft>): void =>
    setDraft({ ...draft, ...changes });
  const submission = useSubmit(async () => {
    const undo = await saveExamination(data, transcript.id, examination?.id ?? null, draft);
    onClose();
    showToast(t('witnesses.contents.saved'), { undo });
  });

  const typedKey = getWitnessKey(draft.witnessName);
  const suggestions = witnesses
    .filter(
      ({ name }) => getWitnessKey(name).includes(typedKey) && getWitnessKey(name) !== typedKey,
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <FormSheet
      title={t(examination ? 'witnesses.contents.editTitle' : 'witnesses.contents.add')}
      subtitle={formatTranscriptLabel(transcript)}
      submitLabel={t('common.save')}
      canSubmit={draft.rangeText.trim() !== ''}
      submission={submission}
      hasChanges={!isEqual(draft, initialDraft)}
      onClose={onClose}
    >
      {examination && <OpeningWords examination={examination} />}
      {transcript.proceeding !== 'deposition' && (
        <View>
          <TextField
            label={t('common.scope.witness')}
            autoCapitalize="words"
            autoCorrect={false}
            value={draft.witnessName}
            onChangeText={(witnessName) => changeDraft({ witnessName })}
          />
          <View style={styles.chips}>
            {suggestions.map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => changeDraft({ witnessName: name })} />
            ))}
          </View>
        </View>
      )}
      <FormSection title={t('witnesses.contents.kind')}>
        <View role="radiogroup" style={styles.chips}>
          {EXAMINATION_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`witnesses.kinds.${kind}`)}
              isChecked={kind === draft.kind}
              onPress={() => changeDraft({ kind })}
            />
          ))}
        </View>
      </FormSection>
      <TextField
        label={t('witnesses.contents.examiner')}
        placeholder={t('witnesses.contents.examinerExample')}
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.examiner}
        onChangeText={(examiner) => changeDraft({ examiner })}
      />
      <TextField
        label={t('witnesses.contents.range')}
        placeholder={t('witnesses.contents.rangeExample')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={draft.rangeText}
        onChangeText={(rangeText) => changeDraft({ rangeText })}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
