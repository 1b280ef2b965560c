import { FlashList } from '@shopify/flash-list';
import { intersection, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { FieldButton } from '@/components/ui/FieldButton';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Sheet } from '@/components/overlays/Sheet';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

interface IssueCodeChoices {
  issueCodes: readonly IssueCode[];
  transcripts: readonly Transcript[];
  /** Empty means every code. */
  selectedIds: readonly string[];
}

type IssueCodeFilterFieldProps = IssueCodeChoices & { onChange: (selectedIds: string[]) => void };

export function IssueCodeFilterField({
  onChange,
  ...choices
}: IssueCodeFilterFieldProps): ReactNode {
  const openOverlay = useOverlay();
  const names = choices.issueCodes
    .filter(({ id }) => choices.selectedIds.includes(id))
    .map(({ name }) => name);

  function formatSelection(): string {
    if (choices.selectedIds.length === 0) return t('reports.form.allIssueCodes');
    // The selection can consist of trial sets, which are not offered for an expert.
    if (names.length === 0) return t('reports.form.noIssueCodes');
    return t('reports.form.selectedIssueCodes', { count: names.length, names: names.join(', ') });
  }

  async function showSheet(): Promise<void> {
    const selectedIds = await openOverlay<string[]>((close) => (
      <IssueCodeFilterSheet {...choices} onClose={close} />
    ));
    if (selectedIds) onChange(selectedIds);
  }

  return (
    <FieldButton
      label={t('reports.facts.issueCodes')}
      text={formatSelection()}
      onPress={showSheet}
    />
  );
}

function IssueCodeFilterSheet({
  issueCodes,
  transcripts,
  selectedIds: initialIds,
  onClose,
}: IssueCodeChoices & { onClose: (selectedIds?: string[]) => void }): ReactNode {
  const [selectedIds, setSelectedIds] = useState(
    intersection(
      initialIds,
      issueCodes.map(({ id }) => id),
    ),
  );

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
