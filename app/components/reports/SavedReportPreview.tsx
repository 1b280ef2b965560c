import type { ReactNode } from 'react';
import type { Report } from '@/data/core/report';
import { openSavedReport } from '@/features/reports/savedReports';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import { QueryView } from '@/components/ui/QueryView';
import { ReportFilePreview } from './ReportFilePreview';

export function SavedReportPreview({ report: { id, title } }: { report: Report }): ReactNode {
  const data = useData();
  // `title` is in the key, so that Share uses the new name after a rename.
  const fileQuery = useTask([id, title], () => openSavedReport(data, id));
  return <QueryView query={fileQuery}>{(file) => <ReportFilePreview file={file} />}</QueryView>;
}
