import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Transcript } from '../../data/core/entities';
import { listTranscripts } from '../../data/repositories/transcriptRepository';
import { SPACING } from '../../design/tokens';
import { createDetailsDraft, validateDetailsDraft } from '../../features/transcripts/detailsDraft';
import { updateTranscriptDetails } from '../../features/transcripts/updateTranscriptDetails';
import { useData } from '../../hooks/appContext';
import { useQuery } from '../../hooks/useQuery';
import { useSubmit } from '../../hooks/useSubmit';
import { t } from '../../i18n';
import { Button } from '../Button';
import { FooterBar } from '../FooterBar';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useDialogs } from '../overlays/useDialogs';
import { TranscriptDetailsForm } from './TranscriptDetailsForm';

interface EditDetailsSheetProps {
  transcript: Transcript;
  onClose: () => void;
}

export function EditDetailsSheet({ transcript, onClose }: EditDetailsSheetProps): ReactNode {
  const data = useData();
  const { confirmDiscard } = useDialogs();
  const transcripts = useQuery(listTranscripts, transcript.caseId).value ?? [];
  const [draft, setDraft] = useState(() => createDetailsDraft(transcript));
  const { details } = validateDetailsDraft(draft);
  const { submit, isPending, errorMessage } = useSubmit(async () => {
    if (!details) return;
    await updateTranscriptDetails(data, transcript.id, details);
    onClose();
  });

  async function dismiss(): Promise<void> {
    if (isEqual(draft, createDetailsDraft(transcript)) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('fileImport.details.editTitle')}
      subtitle={transcript.sourceFileName}
      onDismiss={dismiss}
      footer={
        <>
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} style={styles.notice} />
          )}
          <FooterBar>
            <Button
              label={t('common.save')}
              disabled={!details}
              isPending={isPending}
              onPress={submit}
              style={styles.saveButton}
            />
          </FooterBar>
        </>
      }
    >
      <View style={styles.form}>
        <TranscriptDetailsForm
          draft={draft}
          otherTranscripts={transcripts.filter(({ id }) => id !== transcript.id)}
          onChange={setDraft}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  saveButton: { flexGrow: 1, minWidth: 120 },
});
