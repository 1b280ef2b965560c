import { useCallback, useEffect } from 'react';
import type { ProgressOptions } from '@/data/core/progress';
import type { DocumentRequest } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import type { ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';
import { getFunctionId } from '@/hooks/queryClient';
import { useTask } from '@/hooks/useTask';

type GenerationState =
  | { status: 'running'; percentage: number }
  | { status: 'finished'; file: ReportFile | null }
  | { status: 'failed'; error: unknown };

/** Generates a report. Unmounting or a new `request` cancels it and deletes its file. */
export function useGeneratedReport(request: DocumentRequest): {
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

  const fileUri = value?.status === 'finished' ? value.file?.uri : undefined;
  useEffect(() => {
    if (fileUri !== undefined) return () => void data.files.discardFile(fileUri);
  }, [data, fileUri]);

  if (error !== undefined && !isRunning) return { state: { status: 'failed', error }, retry };
  return { state: value ?? { status: 'running', percentage: 0 }, retry };
}
