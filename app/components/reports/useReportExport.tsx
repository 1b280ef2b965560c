import { compact } from 'es-toolkit';
import { Dialog } from '@/components/overlays/Dialog';
import { useDialogs } from '@/components/overlays/useDialogs';
import { reviewDisclosure, type RestrictedAmount } from '@/features/outputs/reviewDisclosure';
import {
  createExportCopy,
  createPrintableCopy,
  REPORT_MIME_TYPES,
} from '@/features/reports/exportReport';
import type { ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

interface ReportExport {
  shareReport: (file: ReportFile) => Promise<void>;
  printReport: (file: ReportFile) => Promise<void>;
}

export function describeRestrictedAmount({ level, lineCount }: RestrictedAmount): string {
  const lines = t('testimony.disclosure.lineCount', { count: lineCount });
  return t(`testimony.disclosure.amount.${level}`, { lines });
}

/**
 * Both functions ask before exporting restricted or uncorrected testimony, and offer `redact` if it
 * is given. Neither shows a toast, since the system does not report whether the user cancelled.
 */
export function useReportExport(redact?: () => Promise<void>): ReportExport {
  const data = useData();
  const { shareFile, printer } = useServices();
  const { runWithProgress } = useDialogs();
  const openOverlay = useOverlay();

  async function confirmDisclosure(file: ReportFile): Promise<boolean> {
    const disclosure = await reviewDisclosure(data.database, file);
    // Only a file with work product is certain to be for the team, which may read all testimony.
    const restrictedTestimony = file.hasWorkProduct ? null : disclosure.restricted;
    const count = disclosure.laterErratumCount;
    if (!restrictedTestimony && count === 0) return true;

    const sentences = compact([
      restrictedTestimony && describeRestrictedAmount(restrictedTestimony),
      restrictedTestimony && t('testimony.disclosure.warning'),
      restrictedTestimony && !redact && t('testimony.disclosure.savedHint'),
      count > 0 && t('testimony.disclosure.errata', { count }),
      disclosure.isEstimate && t('testimony.disclosure.estimate'),
    ]);
    const choice = await openOverlay<'include' | 'redact'>((close) => (
      <Dialog
        title={t(`testimony.disclosure.${restrictedTestimony ? 'title' : 'errataTitle'}`)}
        message={sentences.join(' ')}
        onDismiss={() => close()}
        buttons={compact([
          restrictedTestimony &&
            redact && { label: t('testimony.disclosure.redact'), onPress: () => close('redact') },
          {
            label: t(`testimony.disclosure.${restrictedTestimony ? 'include' : 'sendAnyway'}`),
            variant: 'secondary',
            onPress: () => close('include'),
          },
          { label: t('common.cancel'), variant: 'secondary', onPress: () => close() },
        ])}
      />
    ));
    if (choice === 'redact') await redact?.();
    return choice === 'include';
  }

  return {
    async shareReport(file) {
      if (!(await confirmDisclosure(file))) return;
      await shareFile(await createExportCopy(data, printer, file), REPORT_MIME_TYPES[file.format]);
    },
    async printReport(file) {
      if (!(await confirmDisclosure(file))) return;
      const uri = await runWithProgress({ title: t('reports.preview.preparingPrint') }, (options) =>
        createPrintableCopy(data, printer, file, options),
      );
      await printer.printFile(uri);
    },
  };
}
