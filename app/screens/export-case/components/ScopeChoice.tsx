import { useMemo, useState, type ReactNode } from 'react';
import { TranscriptPicker } from '@/components/scope/ScopeSelector';
import { ChoiceSection } from '@/components/ui/FormSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Transcript } from '@/data/core/entities';
import type { CaseContents } from '@/features/case-package/caseContents';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

const SCOPE_KINDS = ['case', 'transcript'] as const;

interface Scope {
  /** Null for the whole case. */
  transcriptId: string | null;
  addedExhibitIds: readonly string[];
}

interface ScopeChoiceProps extends Scope {
  contents: CaseContents;
  onChange: (scope: Scope) => void;
}

export function ScopeChoice(props: ScopeChoiceProps): ReactNode {
  const { contents, transcriptId, onChange } = props;
  const { transcripts } = contents;
  const [previousId, setPreviousId] = useState(transcriptId);
  const transcript =
    transcripts.find(({ id }) => id === (transcriptId ?? previousId)) ?? transcripts[0];
  if (!transcript) return null;
  const title = t('casePackage.export.scope.title');
  const kind = transcriptId === null ? 'case' : 'transcript';
  const selectTranscript = (id: string | null): void =>
    onChange({ transcriptId: id, addedExhibitIds: [] });
  return (
    <ChoiceSection
      title={title}
      hint={t(`casePackage.export.scope.${kind}Hint`)}
      values={SCOPE_KINDS}
      getLabel={(value) => t(`casePackage.export.scope.${value}`)}
      value={kind}
      onChange={(newKind) => {
        setPreviousId(transcript.id);
        selectTranscript(newKind === 'case' ? null : transcript.id);
      }}
    >
      {transcriptId !== null && (
        <>
          <TranscriptPicker
            transcripts={transcripts}
            transcriptId={transcriptId}
            onChange={selectTranscript}
          />
          <MentionedExhibitsSwitch {...props} transcript={transcript} />
        </>
      )}
    </ChoiceSection>
  );
}

/** Offers the case-wide exhibits that `transcript` mentions. It renders nothing if there are none. */
function MentionedExhibitsSwitch({
  contents,
  transcript,
  addedExhibitIds,
  onChange,
}: ScopeChoiceProps & { transcript: Transcript }): ReactNode {
  const mentions = useQueryValue(useTextQuery(listExhibitMentions, transcript.id));
  const exhibitIds = useMemo(() => {
    const rangesByExhibitId = groupMentionRanges(transcript, mentions ?? [], contents);
    return contents.exhibits
      .filter(({ id, transcriptId }) => transcriptId === null && rangesByExhibitId.has(id))
      .map(({ id }) => id);
  }, [contents, transcript, mentions]);
  if (exhibitIds.length === 0) return null;
  return (
    <SwitchRow
      label={t('casePackage.export.exhibits.mentioned')}
      hint={t('casePackage.export.exhibits.mentionedHint', { count: exhibitIds.length })}
      value={addedExhibitIds.length > 0}
      onChange={(isChecked) =>
        onChange({ transcriptId: transcript.id, addedExhibitIds: isChecked ? exhibitIds : [] })
      }
    />
  );
}
