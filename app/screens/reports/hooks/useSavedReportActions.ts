import type { GestureResponderEvent } from 'react-native';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useReportExport } from '@/components/reports/useReportExport';
import type { Report } from '@/data/core/report';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import { deleteReport, openSavedReport, renameReport } from '@/features/reports/savedReports';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

/** Returns a function that shows the actions of a saved report. */
export function useSavedReportActions(): (
  report: Report,
  event: GestureResponderEvent,
) => Promise<void> {
  const data = useData();
  const { confirm, promptForText, showActions } = useDialogs();
  const { showToast } = useToast();
  const { shareReport, printReport } = useReportExport();

  async function confirmAndDelete(report: Report): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reports.saved.deleteTitle'),
      message: t('reports.saved.deleteMessage', {
        title: formatOutputTitle(report),
        subject: report.subject,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReport(data, report);
    showToast(t('reports.saved.deletedToast'));
  }

  return (report, event) =>
    showActions({
      title: formatOutputTitle(report),
      subtitle: report.subject,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('reports.preview.share'),
          icon: 'share-outline',
          run: async () => shareReport(await openSavedReport(data, report.id)),
        },
        {
          label: t('reports.preview.print'),
          icon: 'print-outline',
          run: async () => printReport(await openSavedReport(data, report.id)),
        },
        {
          label: t('common.rename'),
          icon: 'pencil-outline',
          run: () =>
            promptForText({
              title: t('reports.saved.renameTitle'),
              message: t('reports.saved.renameHint'),
              label: t('reports.saved.name'),
              initialText: report.title,
              confirmLabel: t('common.save'),
              onSubmit: (title) => renameReport(data, report.id, title),
            }),
        },
        {
          label: t('reports.saved.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDelete(report),
        },
      ],
    });
}
