import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getUserMessage, isDiskFullError, UserFacingError } from '@/data/core/errors';
import { SPACING } from '@/design/tokens';
import type { DocumentRequest } from '@/features/outputs/outputs';
import { t } from '@/i18n';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ErrorState } from '@/components/ui/QueryView';
import { ReportFilePreview } from './ReportFilePreview';
import { useGeneratedReport } from './useGeneratedReport';

interface GeneratedReportPreviewProps {
  /** Must be memoized: a new object generates the report again. */
  request: DocumentRequest;
  /** Must unmount this component, which stops the generation. */
  onClose: () => void;
}

/** Generates a report when it mounts, and shows its progress, its failure or its preview. */
export function GeneratedReportPreview({
  request,
  onClose,
}: GeneratedReportPreviewProps): ReactNode {
  const { state, retry } = useGeneratedReport(request);
  if (state.status === 'finished') return <ReportFilePreview file={state.file} />;

  if (state.status === 'running') {
    const title = t('reports.preview.generating');
    return (
      <EmptyState icon="reader-outline" title={title} message={t('reports.preview.generatingHint')}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={state.percentage / 100} />
        </View>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }

  const { error } = state;
  const title = t('reports.preview.failed');
  const message = getUserMessage(error);
  // A refused request would be refused again.
  if (error instanceof UserFacingError && !isDiskFullError(error)) {
    return (
      <EmptyState icon="warning-outline" iconColor="warning" title={title} message={message}>
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }
  return <ErrorState title={title} message={message} onRetry={retry} />;
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACING.md } });
