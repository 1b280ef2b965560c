import { useState, type ReactNode } from 'react';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { FormSection } from '@/components/ui/FormSection';
import { TranscriptPicker } from '@/components/scope/TranscriptPicker';
import type { Transcript } from '@/data/core/entities';
import { t } from '@/i18n';

const SCOPE_KINDS = ['case', 'transcript'] as const;

interface ScopeChoiceProps {
  transcripts: readonly Transcript[];
  /** Null for the whole case. */
  transcriptId: string | null;
  onChange: (transcriptId: string | null) => void;
  /** Further controls for the chosen scope. */
  children: ReactNode;
}

export function ScopeChoice({
  transcripts,
  transcriptId,
  onChange,
  children,
}: ScopeChoiceProps): ReactNode {
  const [previousId, setPreviousId] = useState(transcriptId);
  const previousTranscript = transcripts.find(({ id }) => id === previousId) ?? transcripts[0];
  if (!previousTranscript) return null;
  const title = t('casePackage.export.scope.title');
  const kind = transcriptId === null ? 'case' : 'transcript';
  return (
    <FormSection title={title} hint={t(`casePackage.export.scope.${kind}Hint`)}>
      <ButtonGroup
        label={title}
        options={SCOPE_KINDS.map((value) => ({
          value,
          label: t(`casePackage.export.scope.${value}`),
        }))}
        value={kind}
        onChange={(newKind) => {
          const chosenId = transcriptId ?? previousTranscript.id;
          setPreviousId(chosenId);
          onChange(newKind === 'case' ? null : chosenId);
        }}
      />
      {transcriptId !== null && (
        <TranscriptPicker
          transcripts={transcripts}
          transcriptId={transcriptId}
          onChange={onChange}
        />
      )}
      {children}
    </FormSection>
  );
}
