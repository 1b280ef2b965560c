import { useCallback, type ReactNode } from 'react';
import { GeneratedReportPreview } from '@/components/reports/GeneratedReportPreview';
import type { LineRange } from '@/data/ranges/lineRange';
import { buildSlide } from '@/features/reports/buildSlide';
import { useData } from '@/hooks/appContext';

interface SlidePreviewProps {
  transcriptId: string;
  range: LineRange;
  onClose: () => void;
}

export function SlidePreview({ transcriptId, range, onClose }: SlidePreviewProps): ReactNode {
  const data = useData();
  const buildDocument = useCallback(
    () => buildSlide(data, transcriptId, range),
    [data, transcriptId, range],
  );
  return <GeneratedReportPreview buildDocument={buildDocument} onClose={onClose} />;
}
