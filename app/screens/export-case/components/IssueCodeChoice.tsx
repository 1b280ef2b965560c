import { countBy, xor } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { FormSection } from '@/components/ui/FormSection';
import type { CaseContents } from '@/features/case-package/caseContents';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

// Enough for a name of the maximum length on a phone: the user must see all that is sent.
const MAX_NAME_LINE_COUNT = 4;

interface IssueCodeChoiceProps {
  contents: CaseContents;
  excludedIds: ReadonlySet<string>;
  onChange: (excludedIds: ReadonlySet<string>) => void;
}

/** Lists the code names that an expert receives, on the form itself so that the user reviews each. */
export function IssueCodeChoice({
  contents,
  excludedIds,
  onChange,
}: IssueCodeChoiceProps): ReactNode {
  const { issueCodes, designations, transcripts } = contents;
  const countByCodeId = useMemo(
    () => countBy(designations, ({ issueCodeId }) => issueCodeId),
    [designations],
  );
  if (issueCodes.length === 0) return null;
  return (
    <FormSection
      title={t('casePackage.export.issueCodes.title')}
      hint={t('casePackage.export.issueCodes.hint')}
    >
      <Card>
        {issueCodes.map(({ id, name, color, transcriptId }, index) => {
          const count = t('common.designationCount', { count: countByCodeId[id] ?? 0 });
          // Codes of different transcripts can share a name.
          const owner = transcripts.find((transcript) => transcript.id === transcriptId);
          return (
            <ChoiceRow
              key={id}
              title={name}
              titleLineCount={MAX_NAME_LINE_COUNT}
              subtitle={owner ? `${count} · ${formatDeponentAndVolume(owner)}` : count}
              leading={<ColorDot color={color} />}
              hasSeparator={index < issueCodes.length - 1}
              isChecked={!excludedIds.has(id)}
              onPress={() => onChange(new Set(xor([...excludedIds], [id])))}
            />
          );
        })}
      </Card>
    </FormSection>
  );
}
