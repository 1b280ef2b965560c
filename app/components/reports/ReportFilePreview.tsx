import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import type { Report } from '@/data/core/report';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { formatOutputLegend } from '@/features/outputs/outputNames';
import type { DocumentRequest } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import type { ReportFile } from '@/features/reports/reportDocument';
import { openSavedReport } from '@/features/reports/savedReports';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { PdfPreview } from './PdfPreview';
import { ReportActionBar } from './ReportActionBar';
import { TextPreview } from './TextPreview';
import { describeRestrictedAmount } from './useReportExport';
import { WordPreview } from './WordPreview';
import { WorkbookPreview } from './WorkbookPreview';

/** Deletes `file` when the component unmounts or passes another file. */
export function useTemporaryFile(file: ReportFile | null | undefined): void {
  const { files } = useData();
  const uri = file?.uri;
  useEffect(() => {
    if (uri !== undefined) return () => void files.discardFile(uri);
  }, [files, uri]);
}

function renderContent(file: ReportFile | null): ReactNode {
  if (!file) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t('reports.preview.nothingToReport')}
        message={t('reports.preview.nothingToReportHint')}
      />
    );
  }
  if (file.wordContent)
    return <WordPreview content={file.wordContent} legend={formatOutputLegend(file)} />;
  if (file.worksheets) return <WorkbookPreview worksheets={file.worksheets} />;
  return file.format === 'pdf' ? <PdfPreview uri={file.uri} /> : <TextPreview uri={file.uri} />;
}

interface ReportFilePreviewProps {
  /** Null means that there is nothing to report. */
  file: ReportFile | null;
  /** What `file` was generated from. A saved report has none, and cannot be redacted. */
  request?: DocumentRequest;
}

interface Redaction {
  sourceId: string;
  /** Null if nothing remains to report. */
  file: ReportFile | null;
}

/**
 * Shows `file` above Save, Share and Print, and offers to redact a generated PDF or Word file that
 * has restricted testimony.
 */
export function ReportFilePreview({
  file: sourceFile,
  request,
}: ReportFilePreviewProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { printer } = useServices();
  const { runWithProgress } = useDialogs();
  const [redaction, setRedaction] = useState<Redaction | null>(null);
  const isRedacted = redaction !== null && redaction.sourceId === sourceFile?.id;
  const file = isRedacted ? redaction.file : sourceFile;
  useTemporaryFile(redaction?.file);

  const canRedact =
    request !== undefined &&
    (sourceFile?.format === 'pdf' || sourceFile?.format === 'docx') &&
    !isRedacted;
  const redact = useAction(async () => {
    if (!request || !sourceFile) return;
    const redactedFile = await runWithProgress(
      { title: t('testimony.disclosure.redacting') },
      (options) => generateReport(data, printer, { ...request, isRedacted: true }, options),
    );
    setRedaction({ sourceId: sourceFile.id, file: redactedFile });
  });

  const { level, restrictedLineCount: lineCount = 0 } = file?.quotedTestimony ?? {};
  return (
    <View key={file?.id} style={styles.preview}>
      {level && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={describeRestrictedAmount({ level, lineCount })}
          style={styles.notice}
        >
          {canRedact && (
            <Button
              label={t('testimony.disclosure.redact')}
              variant="plain"
              onPress={() => redact()}
            />
          )}
        </Notice>
      )}
      {isRedacted && (
        <Notice tone="success" message={t('testimony.disclosure.redacted')} style={styles.notice}>
          <Button
            label={t('testimony.disclosure.restore')}
            variant="plain"
            onPress={() => setRedaction(null)}
          />
        </Notice>
      )}
      <View style={styles.content}>{renderContent(file)}</View>
      <ReportActionBar file={file} onRedact={canRedact ? redact : undefined} />
    </View>
  );
}

export function SavedReportPreview({ report: { id, title } }: { report: Report }): ReactNode {
  const data = useData();
  // `title` is in the key, so that Share uses the new name after a rename.
  const fileQuery = useTask([id, title], () => openSavedReport(data, id));
  return <QueryView query={fileQuery}>{(file) => <ReportFilePreview file={file} />}</QueryView>;
}

const useStyles = createStyles(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.background },
  notice: {
    borderRadius: 0,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    minHeight: TOUCH_TARGET,
  },
  content: { flex: 1, backgroundColor: colors.surface },
}));
