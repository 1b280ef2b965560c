import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Sheet } from '@/components/overlays/Sheet';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

export interface IssueCodeChoices {
  issueCodes: readonly IssueCode[];
  transcripts: readonly Transcript[];
  /** Empty means every code. */
  selectedIds: readonly string[];
}

export function IssueCodeFilterSheet({
  issueCodes,
  transcripts,
  selectedIds: initialIds,
  onClose,
}: IssueCodeChoices & { onClose: (selectedIds?: string[]) => void }): ReactNode {
  const [selectedIds, setSelectedIds] = useState([...initialIds]);

  // Codes of different transcripts can share a name.
  function formatScope({ transcriptId }: IssueCode): string | undefined {
    const transcript = transcripts.find(({ id }) => id === transcriptId);
    return transcript && formatTranscriptLabel(transcript);
  }

  return (
    <Sheet
      title={t('reports.form.filterTitle')}
      size="tall"
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton label={t('common.done')} onPress={() => onClose(selectedIds)} />
        </FooterBar>
      }
    >
      <FlashList
        data={issueCodes}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <ChoiceRow
            title={t('reports.form.allIssueCodes')}
            isSemibold
            isChecked={selectedIds.length === 0}
            onPress={() => setSelectedIds([])}
          />
        }
        renderItem={({ item: issueCode }) => (
          <ChoiceRow
            title={issueCode.name}
            subtitle={formatScope(issueCode)}
            isSemibold={false}
            leading={<ColorDot color={issueCode.color} />}
            isChecked={selectedIds.includes(issueCode.id)}
            onPress={() => setSelectedIds((lastIds) => xor(lastIds, [issueCode.id]))}
          />
        )}
      />
    </Sheet>
  );
}
