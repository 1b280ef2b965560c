import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { filterByIssueCodes, hasNoteOrFlag } from '@/features/annotations/annotationFilters';
import type { Annotation } from '@/features/annotations/annotations';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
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

export function AnnotationList({ tab, onJump }: AnnotationListProps): ReactNode {
  const { viewport, panels } = useReaderStores();
  const { showError } = useToast();
  const annotationIndex = useContent((content) => content.annotationIndex);
  const filterCodeIds = usePanels((state) => state.filterCodeIds);
  const annotations = useMemo(() => {
    const items =
      tab === 'notes'
        ? annotationIndex.annotations.filter(hasNoteOrFlag)
        : annotationIndex.designations;
    return filterByIssueCodes<Annotation>(items, filterCodeIds);
  }, [annotationIndex, filterCodeIds, tab]);

  function jumpToAnnotation({ range }: Annotation): void {
    pauseHandsFree(panels);
    viewport.getState().jumpToRange(range).catch(showError);
    onJump?.();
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
      renderItem={({ item }) => <AnnotationRow annotation={item} onPress={jumpToAnnotation} />}
    />
  );
}
