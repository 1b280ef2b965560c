import type { ReactNode } from 'react';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { SavedReportPreview } from '@/components/reports/SavedReportPreview';
import { Screen } from '@/components/ui/Screen';
import { formatCitation } from '@/data/ranges/lineRange';
import type { ReportPreviewParams } from '@/features/reports/reportPreviewParams';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { SearchReportPreview } from './components/SearchReportPreview';
import { SlidePreview } from './components/SlidePreview';
import { TemporaryFilePreview } from './components/TemporaryFilePreview';

function getTitles(params: ReportPreviewParams): Pick<HeaderProps, 'title' | 'subtitle'> {
  switch (params.kind) {
    case 'slide':
      return { title: t('reports.titles.slide'), subtitle: formatCitation(params.range) };
    case 'searchResults':
      return {
        title: t('reports.titles.searchResults'),
        subtitle: t('reports.facts.query', { query: params.query }),
      };
    case 'saved':
      return { title: params.report.title, subtitle: params.report.subject };
    case 'generated':
      return {
        title: params.file?.title ?? t('reports.preview.title'),
        subtitle: params.file?.subject,
      };
  }
}

function renderPreview(params: ReportPreviewParams, onClose: () => void): ReactNode {
  switch (params.kind) {
    case 'slide':
      return (
        <SlidePreview transcriptId={params.transcriptId} range={params.range} onClose={onClose} />
      );
    case 'searchResults':
      return <SearchReportPreview request={params} onClose={onClose} />;
    case 'saved':
      return <SavedReportPreview reportId={params.report.id} />;
    case 'generated':
      return <TemporaryFilePreview file={params.file} />;
  }
}

export function ReportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportPreview'>): ReactNode {
  return (
    <Screen>
      <Header {...getTitles(route.params)} />
      {renderPreview(route.params, () => navigation.goBack())}
    </Screen>
  );
}
