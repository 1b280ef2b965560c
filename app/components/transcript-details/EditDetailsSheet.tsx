import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { Transcript } from '@/data/core/entities';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createDetailsDraft, validateDetailsDraft } from '@/features/transcripts/detailsDraft';
import { updateTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';
import { useData } from '@/hooks/appContext';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TranscriptDetailsForm } from './TranscriptDetailsForm';

interface EditDetailsSheetProps {
  transcript: Transcript;
  onClose: () => void;
}

export function EditDetailsSheet({ transcript, onClose }: EditDetailsSheetProps): ReactNode {
  const data = useData();
  const transcripts = useQueryValue(useQuery(listTranscripts, transcript.caseId)) ?? [];
  const [draft, setDraft] = useState(() => createDetailsDraft(transcript));
  const { details } = validateDetailsDraft(draft);
  const submission = useSubmit(async () => {
    if (!details) return;
    await updateTranscriptDetails(data, transcript.id, details);
    onClose();
  });

  return (
    <FormSheet
      title={t('fileImport.details.editTitle')}
      subtitle={transcript.sourceFileName}
      submitLabel={t('common.save')}
      canSubmit={Boolean(details)}
      submission={submission}
      hasChanges={!isEqual(draft, createDetailsDraft(transcript))}
      onClose={onClose}
    >
      <TranscriptDetailsForm
        draft={draft}
        otherTranscripts={transcripts.filter(({ id }) => id !== transcript.id)}
        onChange={setDraft}
      />
    </FormSheet>
  );
}
