import type { ReactNode } from 'react';
import type { Transcript } from '@/data/core/entities';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { FormSection } from '@/components/ui/FormSection';
import { FieldError } from '@/components/ui/TextField';
import { TranscriptPicker } from '@/components/scope/TranscriptPicker';

interface IssueCodeScopeFieldProps {
  /** The transcripts to which the code can be limited. */
  transcripts: readonly Transcript[];
  transcriptId: string | null;
  errorMessage: string | null;
  /** Called for One transcript. The caller chooses which one. */
  onLimit: () => void;
  onChange: (transcriptId: string | null) => void;
}

export function IssueCodeScopeField({
  transcripts,
  transcriptId,
  errorMessage,
  onLimit,
  onChange,
}: IssueCodeScopeFieldProps): ReactNode {
  if (transcripts.length === 0) return null;
  const hasChoice = transcripts.length > 1;
  return (
    <FormSection title={t('issueCodes.form.scope')}>
      <ButtonGroup
        label={t('issueCodes.form.scope')}
        options={[
          { value: 'case', label: t('issueCodes.caseWide') },
          {
            value: 'transcript',
            label: t(
              hasChoice ? 'issueCodes.form.oneTranscript' : 'issueCodes.form.thisTranscript',
            ),
          },
        ]}
        value={transcriptId === null ? 'case' : 'transcript'}
        onChange={(kind) => (kind === 'case' ? onChange(null) : onLimit())}
      />
      {hasChoice && transcriptId !== null && (
        <TranscriptPicker
          transcripts={transcripts}
          transcriptId={transcriptId}
          onChange={onChange}
        />
      )}
      <FieldError message={errorMessage} />
    </FormSection>
  );
}
