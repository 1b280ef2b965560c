import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { FilterBar } from '@/components/trial/FilterBar';
import { SPACING } from '@/design/tokens';
import {
  isUnresolved,
  type ImportPreview,
  type PreviewRow,
  type PreviewSection,
} from '@/features/trial-designations/list-import/buildImportPreview';
import type { ImportTarget } from '@/features/trial-designations/list-import/importDesignationList';
import type {
  DesignationList,
  TitleRow,
} from '@/features/trial-designations/list-parser/designationList';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import type {
  Corrections,
  ImportPreviewState,
} from '@/screens/import-designation-list/hooks/useImportPreview';
import { CorrectionSheet } from './CorrectionSheet';
import { EntryRow } from './EntryRow';
import { ImportFilters } from './ImportFilters';
import { SectionAssignment } from './SectionAssignment';

const TABS = ['ranges', 'unsettled', 'titles'] as const;
type Tab = (typeof TABS)[number];

type Item =
  | { kind: 'section'; key: string; section: PreviewSection }
  | { kind: 'entry'; key: string; row: PreviewRow }
  | { kind: 'title'; key: string; titleRow: TitleRow };

function listItems(tab: Tab, preview: ImportPreview, { titleRows }: DesignationList): Item[] {
  if (tab === 'titles') {
    return titleRows.map((titleRow) => ({
      kind: 'title',
      key: `title ${titleRow.rowNumber}`,
      titleRow,
    }));
  }
  return preview.sections.flatMap((section): Item[] => {
    const rows = section.rows.filter((row) => tab === 'ranges' || isUnresolved(row));
    // Sections stay in the list once resolved, so that a wrong assignment can be seen and changed.
    return [
      { kind: 'section', key: `section ${section.section.id}`, section },
      ...rows.map((row): Item => ({ kind: 'entry', key: row.key, row })),
    ];
  });
}

interface PreviewListProps {
  target: ImportTarget;
  list: DesignationList;
  preview: ImportPreview;
  state: ImportPreviewState;
}

export function PreviewList({ target, list, preview, state }: PreviewListProps): ReactNode {
  const { issueCode, eligibleTranscripts: transcripts } = target;
  const openOverlay = useOverlay();
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const tab = chosenTab ?? (preview.unresolvedCount > 0 ? 'unsettled' : 'ranges');
  const counts: Record<Tab, number | null> = {
    ranges: null,
    unsettled: preview.unresolvedCount,
    titles: list.titleRows.length,
  };
  const tabOptions = TABS.map((value) => ({
    value,
    label: t(`trial.import.tabs.${value}`),
    count: counts[value],
  }));

  const correctRow = useAction(async (row: PreviewRow) => {
    const rows = preview.sections.flatMap((section) => section.rows);
    const corrections = await openOverlay<Corrections>((close) => (
      <CorrectionSheet row={row} allRows={rows} transcripts={transcripts} onClose={close} />
    ));
    if (corrections) state.correctEntries(corrections);
  });

  function renderItem(item: Item): ReactNode {
    if (item.kind === 'entry')
      return <EntryRow row={item.row} transcripts={transcripts} onPress={correctRow} />;
    if (item.kind === 'title') {
      const { text, rowNumber } = item.titleRow;
      return (
        <ListRow title={text} isSemibold={false} subtitle={t('trial.import.row', { rowNumber })} />
      );
    }
    return (
      <SectionAssignment
        previewSection={item.section}
        transcripts={transcripts}
        onAssign={state.assignSection}
      />
    );
  }

  const header =
    tab === 'titles' ? (
      <ListMessage
        text={t(list.titleRows.length > 0 ? 'trial.import.titlesHint' : 'trial.import.noTitles')}
      />
    ) : (
      <>
        <ImportFilters
          columns={preview.columns}
          parties={preview.parties}
          acceptsObjections={issueCode.trialSet !== null}
          choices={state.choices}
          onChange={state.updateChoices}
        />
        {tab === 'unsettled' && preview.unresolvedCount === 0 && (
          <Notice tone="success" message={t('trial.import.allSettled')} style={styles.notice} />
        )}
      </>
    );

  return (
    <>
      <FilterBar options={tabOptions} value={tab} onChange={setChosenTab} />
      <FlashList
        key={tab}
        data={listItems(tab, preview, list)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <>{renderItem(item)}</>}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACING.lg } });
