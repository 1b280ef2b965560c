import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ErrorState } from '@/components/ui/QueryView';
import { getUserMessage, isDiskFullError, UserFacingError } from '@/data/core/errors';
import type { ProgressOptions } from '@/data/core/progress';
import { SPACING } from '@/design/tokens';
import type { DocumentRequest } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import type { ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';
import { getFunctionId } from '@/hooks/queryClient';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { ReportFilePreview, useTemporaryFile } from './ReportFilePreview';

type GenerationState =
  | { status: 'running'; percentage: number }
  | { status: 'finished'; file: ReportFile | null }
  | { status: 'failed'; error: unknown };

/** Generates a report. Unmounting or a new `request` cancels it and deletes its file. */
function useGeneratedReport(request: DocumentRequest): {
  state: GenerationState;
  retry: () => void;
} {
  const data = useData();
  const { printer } = useServices();
  // The task is keyed by this function, since a request can hold thousands of search hits.
  const generateFile = useCallback(
    (options: ProgressOptions) => generateReport(data, printer, request, options),
    [data, printer, request],
  );
  const { value, error, retry, isRunning } = useTask<GenerationState>(
    getFunctionId(generateFile),
    async (signal, publishState) => {
      let lastPercentage = 0;
      publishState({ status: 'running', percentage: 0 });
      const file = await generateFile({
        signal,
        onProgress: (fraction) => {
          const percentage = Math.round(fraction * 100);
          if (percentage !== lastPercentage) publishState({ status: 'running', percentage });
          lastPercentage = percentage;
        },
      });
      if (file && signal.aborted) await data.files.discardFile(file.uri);
      return { status: 'finished', file };
    },
  );

  useTemporaryFile(value?.status === 'finished' ? value.file : null);

  if (error !== undefined && !isRunning) return { state: { status: 'failed', error }, retry };
  return { state: value ?? { status: 'running', percentage: 0 }, retry };
}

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
  if (state.status === 'finished') return <ReportFilePreview file={state.file} request={request} />;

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
  // A UserFacingError would recur for the same `request`, so Retry is not offered.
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
