import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import type { Exhibit } from '@/data/core/entities';
import { groupExhibits, loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ExhibitList } from './ExhibitList';

function describeExhibit({ addedAt }: Exhibit): string {
  return t('exhibits.added', { date: formatCalendarDate(format(addedAt, 'yyyy-MM-dd')) });
}

/** The exhibits of a case, without a header. */
export function ExhibitsPanel({ caseId }: { caseId: string }): ReactNode {
  const navigation = useAppNavigation();
  const exhibitsQuery = useQuery(loadCaseExhibits, caseId);
  return (
    <QueryView query={exhibitsQuery}>
      {(caseExhibits) =>
        caseExhibits.exhibits.length === 0 ? (
          <EmptyState
            icon="documents-outline"
            title={t('exhibits.emptyTitle')}
            message={t('exhibits.emptyMessage')}
          >
            <Button
              label={t('exhibits.import')}
              onPress={() => navigation.navigate('Import', { caseId, kind: 'exhibit' })}
            />
          </EmptyState>
        ) : (
          <ExhibitList
            groups={groupExhibits(caseExhibits)}
            describeExhibit={describeExhibit}
            onOpen={({ id }) => navigation.navigate('ExhibitViewer', { exhibitId: id })}
          />
        )
      }
    </QueryView>
  );
}
