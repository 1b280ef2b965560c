import { useEffect, type ReactNode } from 'react';
import { ReportFilePreview } from '@/components/reports/ReportFilePreview';
import type { ReportFile } from '@/features/reports/reportDocument';
import { useData } from '@/hooks/appContext';

/** Shows a file that the previous screen generated, and deletes it when the user leaves. */
export function TemporaryFilePreview({ file }: { file: ReportFile | null }): ReactNode {
  const { files } = useData();
  useEffect(() => () => void (file && files.discardFile(file.uri)), [files, file]);
  return <ReportFilePreview file={file} />;
}
