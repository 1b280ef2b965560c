import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormatSelector } from '@/components/reports/FormatSelector';
import { GeneratedReportPreview } from '@/components/reports/GeneratedReportPreview';
import type { ProgressOptions } from '@/data/core/progress';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { buildSearchReport } from '@/features/reports/buildSearchReport';
import type { SearchReportRequest } from '@/features/reports/reportPreviewParams';
import { useData, useSettings } from '@/hooks/appContext';

interface SearchReportPreviewProps {
  request: SearchReportRequest;
  onClose: () => void;
}

export function SearchReportPreview({ request, onClose }: SearchReportPreviewProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const [format, setFormat] = useState(useSettings((settings) => settings.defaultReportFormat));
  const buildDocument = useCallback(
    (options: ProgressOptions) => buildSearchReport(data, request, format, options),
    [data, request, format],
  );
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.selector}>
          <FormatSelector value={format} onChange={setFormat} />
        </View>
      </View>
      <GeneratedReportPreview buildDocument={buildDocument} onClose={onClose} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selector: { width: '100%', maxWidth: 420 },
}));
