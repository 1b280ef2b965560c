import { useEffect, useState } from 'react';
import { generateReport } from '@/features/reports/generateReport';
import type { ReportDocumentBuilder, ReportFile } from '@/features/reports/reportDocument';
import { useData, useServices } from '@/hooks/appContext';

type GenerationState =
  | { status: 'running'; percentage: number }
  | { status: 'finished'; file: ReportFile | null }
  | { status: 'failed'; error: unknown };

const INITIAL_STATE: GenerationState = { status: 'running', percentage: 0 };

/** Generates a report. Unmounting or a new `buildDocument` cancels it and deletes its file. */
export function useGeneratedReport(buildDocument: ReportDocumentBuilder): {
  state: GenerationState;
  retry: () => void;
} {
  const data = useData();
  const { printer } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<GenerationState>(INITIAL_STATE);

  useEffect(() => {
    const controller = new AbortController();
    const updateState = (newState: GenerationState): void => {
      if (!controller.signal.aborted) setState(newState);
    };
    let lastPercentage = 0;
    const generation = generateReport(data, printer, buildDocument, {
      signal: controller.signal,
      onProgress: (fraction) => {
        const percentage = Math.round(fraction * 100);
        if (percentage !== lastPercentage) updateState({ status: 'running', percentage });
        lastPercentage = percentage;
      },
    }).then(
      (file) => {
        updateState({ status: 'finished', file });
        return file;
      },
      (error: unknown) => updateState({ status: 'failed', error }),
    );
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
      void generation.then((file) => file && data.files.discardFile(file.uri));
    };
  }, [data, printer, buildDocument, retryCount]);

  return { state, retry: () => setRetryCount((count) => count + 1) };
}
