import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TextField } from '@/components/ui/TextField';
import type { Transcript } from '@/data/core/entities';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createDetailsDraft, validateDetailsDraft } from '@/features/transcripts/detailsDraft';
import {
  parseBriefExhibit,
  updateTranscriptDetails,
} from '@/features/transcripts/updateTranscriptDetails';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { TranscriptDetailsForm } from './TranscriptDetailsForm';

/** Enough for a label with its prefix, such as `Exhibit AA-12`. */
const MAX_EXHIBIT_TEXT_LENGTH = 20;

interface EditDetailsSheetProps {
  transcript: Transcript;
  onClose: () => void;
}

function EditDetailsSheet({ transcript, onClose }: EditDetailsSheetProps): ReactNode {
  const data = useData();
  const transcripts = useQueryValue(useQuery(listTranscripts, transcript.caseId)) ?? [];
  const [draft, setDraft] = useState(() => createDetailsDraft(transcript));
  const [exhibitText, setExhibitText] = useState(transcript.briefExhibit ?? '');
  const briefExhibit = parseBriefExhibit(exhibitText);
  const { details } = validateDetailsDraft(draft);
  const submission = useSubmit(async () => {
    if (!details) return;
    await updateTranscriptDetails(data, transcript.id, { ...details, briefExhibit });
    onClose();
  });

  return (
    <FormSheet
      title={t('fileImport.details.editTitle')}
      subtitle={transcript.sourceFileName}
      submitLabel={t('common.save')}
      canSubmit={Boolean(details)}
      submission={submission}
      hasChanges={
        !isEqual(draft, createDetailsDraft(transcript)) || briefExhibit !== transcript.briefExhibit
      }
      onClose={onClose}
    >
      <TranscriptDetailsForm
        draft={draft}
        otherTranscripts={transcripts.filter(({ id }) => id !== transcript.id)}
        onChange={setDraft}
      />
      <TextField
        label={t('outlines.briefExhibit.label')}
        placeholder={t('outlines.briefExhibit.placeholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_EXHIBIT_TEXT_LENGTH}
        value={exhibitText}
        onChangeText={setExhibitText}
      />
    </FormSheet>
  );
}

/** Returns the function that shows the form for a transcript's name, date, volume and kind. */
export function useEditTranscriptDetails(): (transcript: Transcript) => Promise<void> {
  const openOverlay = useOverlay();
  return (transcript) =>
    openOverlay((close) => <EditDetailsSheet transcript={transcript} onClose={close} />);
}
