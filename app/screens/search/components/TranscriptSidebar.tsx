import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { CountLabel } from '@/components/ui/SectionHeader';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import type { TranscriptRow } from '@/screens/search/resultRows';

interface TranscriptSidebarProps {
  rows: readonly TranscriptRow[];
  selectedId: string | undefined;
  onSelect: (row: TranscriptRow) => void;
}

/** The transcripts that have hits, as a table of contents for the results. */
export function TranscriptSidebar({
  rows,
  selectedId,
  onSelect,
}: TranscriptSidebarProps): ReactNode {
  return (
    <FlashList
      data={rows}
      extraData={selectedId}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: row }) => (
        <ListRow
          title={row.transcript.deponent}
          subtitle={formatDateAndVolume(row.transcript)}
          trailing={<CountLabel count={row.hitCount} />}
          isSelected={row.transcript.id === selectedId}
          aria-selected={row.transcript.id === selectedId}
          accessibilityHint={t('search.groupHint')}
          onPress={() => onSelect(row)}
        />
      )}
    />
  );
}
