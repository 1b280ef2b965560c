import type { ReactNode } from 'react';
import type { Exhibit, Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import type { CaseExhibits } from '@/features/exhibits/caseExhibits';
import type { Query } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { ExhibitList } from './ExhibitList';
import { PaneHeader } from './PaneHeader';

interface ExhibitDrawerProps {
  transcript: Transcript;
  exhibitsQuery: Query<CaseExhibits>;
  /** Null until the transcript has been scanned. */
  rangesByExhibitId: ReadonlyMap<string, LineRange[]> | null;
  onSelectExhibit: (exhibitId: string) => void;
  onClose: () => void;
}

/** Lists a transcript's own exhibits and the case-wide ones. */
export function ExhibitDrawer({
  transcript: { id: transcriptId, caseId },
  exhibitsQuery,
  rangesByExhibitId,
  onSelectExhibit,
  onClose,
}: ExhibitDrawerProps): ReactNode {
  const navigation = useAppNavigation();
  const openImport = (): void =>
    navigation.navigate('Import', { caseId, kind: 'exhibit', transcriptId });

  function describeExhibit({ id }: Exhibit): string | null {
    const count = rangesByExhibitId?.get(id)?.length;
    return count ? t('exhibits.pane.mentionCount', { count }) : null;
  }

  function renderExhibits({ exhibits }: CaseExhibits): ReactNode {
    const ownExhibits = exhibits.filter((exhibit) => exhibit.transcriptId === transcriptId);
    const caseExhibits = exhibits.filter((exhibit) => exhibit.transcriptId === null);
    if (ownExhibits.length + caseExhibits.length === 0) {
      return (
        <EmptyState
          icon="documents-outline"
          title={t('exhibits.pane.emptyTitle')}
          message={t('exhibits.emptyMessage')}
        >
          <Button label={t('exhibits.import')} onPress={openImport} />
        </EmptyState>
      );
    }
    return (
      <ExhibitList
        groups={[
          { key: 'transcript', title: t('exhibits.pane.thisTranscript'), exhibits: ownExhibits },
          { key: 'case', title: t('exhibits.wholeCase'), exhibits: caseExhibits },
        ]}
        describeExhibit={describeExhibit}
        onOpen={({ id }) => onSelectExhibit(id)}
      />
    );
  }

  return (
    <>
      <PaneHeader title={t('exhibits.title')} onClose={onClose}>
        <IconButton icon="download-outline" label={t('exhibits.add')} onPress={openImport} />
      </PaneHeader>
      <QueryView query={exhibitsQuery}>{renderExhibits}</QueryView>
    </>
  );
}
