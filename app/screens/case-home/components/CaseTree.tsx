import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListToolbar } from '@/components/ui/ListToolbar';
import { SearchField } from '@/components/ui/SearchField';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { listPlayableTranscriptIds } from '@/data/repositories/recordingRepository';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import {
  getShareKey,
  type CaseOverview,
  type ReadingProgress,
} from '@/features/cases/loadCaseOverview';
import {
  buildCaseTree,
  filterCaseTree,
  listTreeRows,
  type TreeRow,
} from '@/features/folders/caseTree';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useFolderActions } from '@/screens/case-home/hooks/useFolderActions';
import { useTranscriptActions } from '@/screens/case-home/hooks/useTranscriptActions';
import { useWitnessActions } from '@/screens/case-home/hooks/useWitnessActions';
import type { SectionName } from '@/screens/case-home/sections';
import { CaseShortcuts } from './CaseShortcuts';
import { getIndent, GroupRow, WitnessRow } from './GroupRow';
import { TranscriptRow } from './TranscriptRow';
import { WitnessQuestions } from './WitnessQuestions';

/** Fewer transcripts than this fit on about two screens of a phone, and need no filter field. */
const MIN_FILTERED_TRANSCRIPT_COUNT = 12;

function ContinueReadingCard({ transcript, position, excerpt }: ReadingProgress): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('caseHome.continueReading', { deponent: transcript.deponent })}
      subtitle={[formatLinePosition(position), excerpt].filter(Boolean).join(' · ')}
      leading={<Icon name="book-outline" size={26} color="primary" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => navigation.navigate('Reader', { transcriptId: transcript.id })}
      style={styles.readingCard}
    />
  );
}

interface CaseTreeProps {
  overview: CaseOverview;
  /** The top-level folder that was just created. The list scrolls to it. */
  newFolderId: string | undefined;
  /** The groups that the user has toggled. */
  expansionByKey: Readonly<Record<string, boolean>>;
  onExpandedChange: (key: string, isExpanded: boolean) => void;
  onOpenSection: (section: SectionName) => void;
}

export function CaseTree({
  overview,
  newFolderId,
  expansionByKey,
  onExpandedChange,
  onOpenSection,
}: CaseTreeProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isCompact, isWide } = useTextSizeClass();
  const showFolderActions = useFolderActions(overview.folders, (key) =>
    onExpandedChange(key, true),
  );
  const showTranscriptActions = useTranscriptActions(overview);
  const { showWitnessActions } = useWitnessActions(overview);
  const playableIds = useQueryValue(useQuery(listPlayableTranscriptIds, overview.case.id));
  const [filterText, setFilterText] = useState('');
  const isFiltering = filterText.trim() !== '';
  // A group that was collapsed earlier must not hide a match, so `expansionByKey` has
  // separate keys for each `filterText`.
  const keyPrefix = isFiltering ? `${filterText}/` : '';

  const { transcripts, folders, readingProgress } = overview;
  const tree = useMemo(() => buildCaseTree(overview), [overview]);
  const rows = useMemo(
    () =>
      listTreeRows(
        isFiltering ? filterCaseTree(tree, filterText) : tree,
        ({ key, kind }) => expansionByKey[keyPrefix + key] ?? (isFiltering || kind !== 'folder'),
      ),
    [tree, expansionByKey, filterText, isFiltering, keyPrefix],
  );

  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const listedNewFolderId = folders.find(({ id }) => id === newFolderId)?.id;
  useEffect(() => {
    // A new folder is the last row, which is off screen in a case with many witnesses.
    if (listedNewFolderId) listRef.current?.scrollToEnd();
  }, [listedNewFolderId]);

  function renderRow({ item: row }: { item: TreeRow }): ReactElement {
    const levelWidth = isCompact ? SPACING.md : 20;
    if (row.kind === 'transcript') {
      const shareKey = getShareKey(row.transcript.id, (row.ranges && row.witnessId) ?? undefined);
      return (
        <TranscriptRow
          node={row}
          issueShares={overview.issueSharesByKey.get(shareKey) ?? []}
          hasVideo={playableIds?.includes(row.transcript.id) ?? false}
          indent={row.witnessId ? 0 : getIndent(row.depth - 1, levelWidth)}
          hasSeparator={row.isLastChild || row.witnessId === null}
          onShowActions={(event) => showTranscriptActions(row, event)}
        />
      );
    }
    const { folder, witness, isExpanded } = row;
    const onToggle = (): void => onExpandedChange(keyPrefix + row.key, !isExpanded);
    return witness ? (
      <WitnessRow
        group={row}
        isExpanded={isExpanded}
        onToggle={onToggle}
        onShowActions={(event) => showWitnessActions(witness, event)}
      />
    ) : (
      <GroupRow
        group={row}
        isExpanded={isExpanded}
        isTopLevel={row.depth === 0}
        indent={getIndent(row.depth, levelWidth)}
        onToggle={onToggle}
        onShowActions={folder && ((event) => showFolderActions(folder, event))}
      />
    );
  }

  const header = !isFiltering && (
    <>
      <WitnessQuestions overview={overview} />
      {(readingProgress || !isWide) && (
        <View style={styles.header}>
          {readingProgress && <ContinueReadingCard {...readingProgress} />}
          {!isWide && <CaseShortcuts overview={overview} onOpenSection={onOpenSection} />}
        </View>
      )}
    </>
  );
  const footer = transcripts.length === 0 && (
    <View style={styles.emptyState}>
      <EmptyState
        icon="document-text-outline"
        title={t('caseHome.emptyTitle')}
        message={t('caseHome.emptyMessage')}
      >
        <Button
          label={t('caseHome.importFirstTranscripts')}
          onPress={() =>
            navigation.navigate('Import', { caseId: overview.case.id, kind: 'transcript' })
          }
        />
      </EmptyState>
    </View>
  );

  return (
    <>
      {(transcripts.length >= MIN_FILTERED_TRANSCRIPT_COUNT || filterText !== '') && (
        <ListToolbar>
          <SearchField
            label={t('caseHome.filter')}
            returnKeyType="done"
            value={filterText}
            onChangeText={setFilterText}
          />
        </ListToolbar>
      )}
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<ListMessage text={t('caseHome.noMatches', { filterText })} />}
        // The first import resets the scroll offset, so that questions about witnesses are in view.
        key={String(overview.transcripts.length === 0)}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header || null}
        ListFooterComponent={footer || null}
      />
    </>
  );
}

const useStyles = createStyles(({ borders }) => ({
  header: { ...borders.bottom, gap: SPACING.md, paddingVertical: SPACING.md },
  emptyState: { marginTop: SPACING.xl },
  readingCard: {
    ...borders.all,
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.overlay,
  },
}));
