import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { PreviewLayout, useHasPreviewPane } from '@/components/reports/PreviewLayout';
import { SavedReportPreview } from '@/components/reports/ReportFilePreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ReportFormat } from '@/data/core/entities';
import type { Report } from '@/data/core/report';
import { formatFileSummary, formatOutputTitle } from '@/features/outputs/outputNames';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useSavedReportActions } from '@/screens/reports/hooks/useSavedReportActions';

const FORMAT_ICONS: Record<ReportFormat, IconName> = {
  pdf: 'reader-outline',
  txt: 'text-outline',
  xlsx: 'grid-outline',
  docx: 'document-text-outline',
};

// Enough for the longest title, so that the work product suffix at its end is never truncated.
const MAX_TITLE_LINE_COUNT = 8;

interface SavedReportsPanelProps {
  reports: readonly Report[];
  onCreateReport: () => void;
}

export function SavedReportsPanel({ reports, onCreateReport }: SavedReportsPanelProps): ReactNode {
  const navigation = useAppNavigation();
  const hasPreviewPane = useHasPreviewPane();
  const showReportActions = useSavedReportActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReport = reports.find(({ id }) => id === selectedId) ?? reports[0];

  if (!selectedReport) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('reports.saved.emptyTitle')}
        message={t('reports.saved.emptyMessage')}
      >
        <Button label={t('reports.saved.create')} icon="add" onPress={onCreateReport} />
      </EmptyState>
    );
  }

  function openReport(report: Report): void {
    if (hasPreviewPane) setSelectedId(report.id);
    else navigation.navigate('ReportPreview', { kind: 'saved', report });
  }

  return (
    <PreviewLayout preview={<SavedReportPreview report={selectedReport} />}>
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: report }) => (
          <ListRow
            title={formatOutputTitle(report)}
            titleLineCount={MAX_TITLE_LINE_COUNT}
            subtitle={report.subject}
            leading={<IconTile icon={FORMAT_ICONS[report.format]} />}
            isSelected={hasPreviewPane && report === selectedReport}
            onPress={() => openReport(report)}
            onShowActions={(event) => showReportActions(report, event)}
          >
            <AppText variant="caption" color="textSecondary">
              {`${format(report.createdAt, 'MMM d, yyyy, h:mm a')} · ${formatFileSummary(report)}`}
            </AppText>
          </ListRow>
        )}
      />
    </PreviewLayout>
  );
}
