import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import type { ReportFile } from '@/features/reports/reportDocument';
import { t } from '@/i18n';
import { EmptyState } from '@/components/ui/EmptyState';
import { PdfPreview } from './PdfPreview';
import { ReportActionBar } from './ReportActionBar';
import { WorkbookPreview } from './WorkbookPreview';
import { TextPreview } from './TextPreview';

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
  if (file.worksheets) return <WorkbookPreview worksheets={file.worksheets} />;
  return file.format === 'pdf' ? <PdfPreview uri={file.uri} /> : <TextPreview uri={file.uri} />;
}

/** Shows the file itself above Save, Share and Print. Null means that there is nothing to report. */
export function ReportFilePreview({ file }: { file: ReportFile | null }): ReactNode {
  const styles = useStyles();
  return (
    <View key={file?.id} style={styles.preview}>
      <View style={styles.content}>{renderContent(file)}</View>
      <ReportActionBar file={file} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, backgroundColor: colors.surface },
}));
