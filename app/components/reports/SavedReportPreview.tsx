import type { ReactNode } from 'react';
import { openSavedReport } from '@/features/reports/savedReports';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import { QueryView } from '@/components/ui/QueryView';
import { ReportFilePreview } from './ReportFilePreview';

export function SavedReportPreview({ reportId }: { reportId: string }): ReactNode {
  const data = useData();
  const fileQuery = useTask(reportId, () => openSavedReport(data, reportId));
  return <QueryView query={fileQuery}>{(file) => <ReportFilePreview file={file} />}</QueryView>;
}
