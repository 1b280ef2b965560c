import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { buildCaseTree, listTreeRows, type TreeRow } from '@/features/folders/caseTree';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { getIndent } from '@/screens/case-home/getIndent';
import { useFolderActions } from '@/screens/case-home/hooks/useFolderActions';
import { useTranscriptActions } from '@/screens/case-home/hooks/useTranscriptActions';
import type { SectionName } from '@/screens/case-home/sections';
import { CaseShortcuts } from './CaseShortcuts';
import { ContinueReadingCard } from './ContinueReadingCard';
import { GroupRow } from './GroupRow';
import { TranscriptRow } from './TranscriptRow';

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

  const { transcripts, folders, folderItems, readingProgress } = overview;
  const tree = useMemo(
    () => buildCaseTree(transcripts, folders, folderItems),
    [transcripts, folders, folderItems],
  );
  const rows = useMemo(() => listTreeRows(tree, expansionByKey), [tree, expansionByKey]);

  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const listedNewFolderId = folders.find(({ id }) => id === newFolderId)?.id;
  useEffect(() => {
    // A new folder is the last row, which is off screen in a case with many witnesses.
    if (listedNewFolderId) listRef.current?.scrollToEnd();
  }, [listedNewFolderId]);

  function renderRow({ item: row }: { item: TreeRow }): ReactElement {
    const indent = getIndent(row.depth, isCompact ? SPACING.md : 20);
    if (row.kind === 'transcript') {
      return (
        <TranscriptRow
          transcript={row.transcript}
          issueShares={overview.issueSharesByTranscriptId.get(row.transcript.id) ?? []}
          indent={indent}
          onShowActions={(event) => showTranscriptActions(row, event)}
        />
      );
    }
    const { folder } = row;
    return (
      <GroupRow
        group={row}
        isExpanded={row.isExpanded}
        isTopLevel={row.depth === 0}
        indent={indent}
        onToggle={() => onExpandedChange(row.key, !row.isExpanded)}
        onShowActions={folder && ((event) => showFolderActions(folder, event))}
      />
    );
  }

  const header = (readingProgress || !isWide) && (
    <View style={styles.header}>
      {readingProgress && <ContinueReadingCard {...readingProgress} />}
      {!isWide && <CaseShortcuts overview={overview} onOpenSection={onOpenSection} />}
    </View>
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
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  emptyState: { marginTop: SPACING.xl },
}));
