import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GeneratedReportPreview } from '@/components/reports/GeneratedReportPreview';
import {
  ReportFilePreview,
  SavedReportPreview,
  useTemporaryFile,
} from '@/components/reports/ReportFilePreview';
import { FormatSelector } from '@/components/reports/ReportWorkspace';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import { OUTPUTS } from '@/features/outputs/outputs';
import { useSettings } from '@/hooks/appContext';
import { t } from '@/i18n';
import type { RouteParams, ScreenProps } from '@/navigation/routes';

type PreviewParams = RouteParams['ReportPreview'];

function getTitles(params: PreviewParams): Pick<HeaderProps, 'title' | 'subtitle'> {
  if (params.kind === 'request') {
    const { request } = params;
    const subtitle =
      request.type === 'slide'
        ? compact([request.range, request.secondPassage?.range]).map(formatCitation).join('; ')
        : request.type === 'citeCheck'
          ? request.briefName
          : t('reports.facts.query', { query: request.query });
    return { title: t(`reports.titles.${request.type}`), subtitle };
  }
  const details = params.kind === 'saved' ? params.report : params.file;
  if (!details) return { title: t('reports.preview.title') };
  return { title: formatOutputTitle(details), subtitle: details.subject };
}

interface RequestPreviewProps {
  request: Extract<PreviewParams, { kind: 'request' }>['request'];
  onClose: () => void;
}

/** Generates an output that has no form, with a choice of format if it has several. */
function RequestPreview({ request, onClose }: RequestPreviewProps): ReactNode {
  const styles = useStyles();
  const [format, setFormat] = useState(useSettings((settings) => settings.defaultReportFormat));
  const requestWithFormat = useMemo(() => ({ ...request, format }), [request, format]);
  return (
    <>
      {OUTPUTS[request.type].formats.length > 1 && (
        <View style={styles.bar}>
          <View style={styles.selector}>
            <FormatSelector value={format} onChange={setFormat} />
          </View>
        </View>
      )}
      <GeneratedReportPreview request={requestWithFormat} onClose={onClose} />
    </>
  );
}

export function ReportPreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'ReportPreview'>): ReactNode {
  useTemporaryFile(params.kind === 'generated' ? params.file : null);
  return (
    <Screen>
      <Header {...getTitles(params)} />
      {params.kind === 'request' && (
        <RequestPreview request={params.request} onClose={() => navigation.goBack()} />
      )}
      {params.kind === 'saved' && <SavedReportPreview report={params.report} />}
      {params.kind === 'generated' && (
        <ReportFilePreview file={params.file} request={params.request} />
      )}
    </Screen>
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
