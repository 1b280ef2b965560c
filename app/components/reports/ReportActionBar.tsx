import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import type { SqlReader } from '@/data/database/Database';
import { findReport } from '@/data/repositories/reportRepository';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { formatFileSummary } from '@/features/outputs/outputNames';
import type { ReportFile } from '@/features/reports/reportDocument';
import { saveReport } from '@/features/reports/savedReports';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useReportExport } from './useReportExport';

async function isReportSaved(sql: SqlReader, reportId: string | null): Promise<boolean> {
  return reportId !== null && (await findReport(sql, reportId)) !== null;
}

interface ReportActionBarProps {
  file: ReportFile | null;
  /** Replaces `file` with a redacted one. */
  onRedact?: () => Promise<void>;
}

/** Save, Share and Print. Without a file they are disabled. */
export function ReportActionBar({ file, onRedact }: ReportActionBarProps): ReactNode {
  const data = useData();
  const { isCompact } = useSizeClass();
  const { showToast } = useToast();
  const { shareReport, printReport } = useReportExport(onRedact);
  const isSaved = useQueryValue(useQuery(isReportSaved, file?.id ?? null)) ?? false;

  // One at a time, because iOS cannot present the print dialog over the share sheet.
  const runAction = useAction(async (action: (actionFile: ReportFile) => Promise<void>) => {
    if (file) await action(file);
  });

  async function saveToCase(actionFile: ReportFile): Promise<void> {
    await saveReport(data, actionFile);
    showToast(t('reports.preview.savedToast'));
  }

  const style = isCompact && styles.compactButton;
  return (
    <FooterBar status={file ? formatFileSummary(file) : undefined}>
      <Button
        label={t(isSaved ? 'reports.preview.saved' : 'common.save')}
        icon={isSaved ? 'checkmark' : 'bookmark-outline'}
        variant="secondary"
        disabled={!file || isSaved}
        onPress={() => runAction(saveToCase)}
        style={style}
      />
      <Button
        label={t('reports.preview.print')}
        icon="print-outline"
        variant="secondary"
        disabled={!file}
        onPress={() => runAction(printReport)}
        style={style}
      />
      <Button
        label={t('reports.preview.share')}
        icon="share-outline"
        disabled={!file}
        onPress={() => runAction(shareReport)}
        style={style}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  compactButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
