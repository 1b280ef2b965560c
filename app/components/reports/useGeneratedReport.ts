import { useEffect } from 'react';
import { generateReport } from '@/features/reports/generateReport';
import type { ReportDocumentBuilder, ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';
import { getFunctionId } from '@/hooks/queryClient';
import { useTask } from '@/hooks/useTask';

type GenerationState =
  | { status: 'running'; percentage: number }
  | { status: 'finished'; file: ReportFile | null }
  | { status: 'failed'; error: unknown };

/** Generates a report. Unmounting or a new `buildDocument` cancels it and deletes its file. */
export function useGeneratedReport(buildDocument: ReportDocumentBuilder): {
  state: GenerationState;
  retry: () => void;
} {
  const data = useData();
  const { printer } = useServices();
  const { value, error, retry, isRunning } = useTask<GenerationState>(
    getFunctionId(buildDocument),
    async (signal, publishState) => {
      let lastPercentage = 0;
      publishState({ status: 'running', percentage: 0 });
      const file = await generateReport(data, printer, buildDocument, {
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
