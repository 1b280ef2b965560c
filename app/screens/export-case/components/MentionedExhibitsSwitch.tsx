import { useMemo, type ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Transcript } from '@/data/core/entities';
import type { CaseContents } from '@/features/case-package/caseContents';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

interface MentionedExhibitsSwitchProps {
  contents: CaseContents;
  transcript: Transcript;
  isOn: boolean;
  onChange: (addedExhibitIds: string[]) => void;
}

/** Offers the case-wide exhibits that `transcript` mentions. It renders nothing if there are none. */
export function MentionedExhibitsSwitch({
  contents,
  transcript,
  isOn,
  onChange,
}: MentionedExhibitsSwitchProps): ReactNode {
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
      value={isOn}
      onChange={(isChecked) => onChange(isChecked ? exhibitIds : [])}
    />
  );
}
