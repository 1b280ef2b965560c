import {
  createExportCopy,
  createPrintableCopy,
  REPORT_MIME_TYPES,
} from '@/features/reports/exportReport';
import type { ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';

interface ReportExport {
  shareReport: (file: ReportFile) => Promise<void>;
  printReport: (file: ReportFile) => Promise<void>;
}

/** Neither announces success: the system does not say whether the user went through with it. */
export function useReportExport(): ReportExport {
  const data = useData();
  const { shareFile, printer } = useServices();
  const { runWithProgress } = useDialogs();
  return {
    async shareReport(file) {
      await shareFile(await createExportCopy(data, printer, file), REPORT_MIME_TYPES[file.format]);
    },
    async printReport(file) {
      const uri = await runWithProgress({ title: t('reports.preview.preparingPrint') }, (options) =>
        createPrintableCopy(data, printer, file, options),
      );
      await printer.printFile(uri);
    },
  };
}
