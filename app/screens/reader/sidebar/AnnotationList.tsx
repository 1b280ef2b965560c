import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorFilter } from '@/components/authors/AuthorFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { filterByIssueCodes, hasNoteOrFlag } from '@/features/annotations/annotationFilters';
import type { Annotation } from '@/features/annotations/annotations';
import { filterByAuthor } from '@/features/merging/authors';
import { t } from '@/i18n';
import {
  useContent,
  useJumpToRange,
  usePanels,
  useReaderStores,
} from '@/screens/reader/stores/readerStores';
import { AnnotationRow } from './AnnotationRow';

const EMPTY_ICONS = {
  designations: 'pricetag-outline',
  notes: 'chatbox-outline',
  filtered: 'funnel-outline',
} as const;

interface AnnotationListProps {
  tab: 'designations' | 'notes';
  onJump?: () => void;
}

/** The designations or notes, below a filter by author if the case has several. */
export function AnnotationList(props: AnnotationListProps): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const { authors } = useContent((content) => content.authorIndex);
  const filterKey = usePanels((state) => state.filterAuthorKey);
  // Undoing a merge can remove the chosen author.
  const authorKey =
    authors.length > 1 && authors.some(({ key }) => key === filterKey) ? filterKey : null;
  return (
    <>
      {authors.length > 1 && (
        <View style={styles.filter}>
          <AuthorFilter
            authors={authors}
            authorKey={authorKey}
            onChange={(filterAuthorKey) => panels.setState({ filterAuthorKey })}
            contentStyle={styles.filterContent}
          />
        </View>
      )}
      <FilteredList {...props} authorKey={authorKey} />
    </>
  );
}

function FilteredList({
  tab,
  onJump,
  authorKey,
}: AnnotationListProps & { authorKey: string | null }): ReactNode {
  const jumpToRange = useJumpToRange(onJump);
  const tabAnnotations = useContent((content) =>
    tab === 'notes' ? content.annotations : content.designations,
  );
  const authorIndex = useContent((content) => content.authorIndex);
  const filterCodeIds = usePanels((state) => state.filterCodeIds);
  const annotations = useMemo(() => {
    const items = tab === 'notes' ? tabAnnotations.filter(hasNoteOrFlag) : tabAnnotations;
    return filterByAuthor(
      filterByIssueCodes<Annotation>(items, filterCodeIds),
      authorIndex,
      authorKey,
    );
  }, [tabAnnotations, authorIndex, authorKey, filterCodeIds, tab]);

  if (annotations.length === 0 && authorKey !== null) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('merging.authors.empty.title')}
        message={t('merging.authors.empty.message')}
      />
    );
  }
  if (annotations.length === 0) {
    const reason = filterCodeIds.length > 0 ? 'filtered' : tab;
    return (
      <EmptyState
        icon={EMPTY_ICONS[reason]}
        title={t(`reader.sidebar.empty.${reason}.title`)}
        message={t(`reader.sidebar.empty.${reason}.message`)}
      />
    );
  }
  return (
    <FlashList
      testID="sidebar-list"
      data={annotations}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <AnnotationRow annotation={item} onPress={jumpToRange} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  filter: { borderBottomWidth: 1, borderBottomColor: colors.border },
  filterContent: { paddingHorizontal: SPACING.md },
}));
