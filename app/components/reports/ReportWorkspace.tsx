import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar } from '@/components/ui/FooterBar';
import { FormScrollView } from '@/components/ui/FormScrollView';
import type { ListingFormat } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import { LISTING_FORMATS, type DocumentRequest } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { GeneratedReportPreview } from './GeneratedReportPreview';
import { PreviewLayout, SIDEBAR_WIDTH, useHasPreviewPane } from './PreviewLayout';

interface FormatSelectorProps {
  value: ListingFormat;
  onChange: (format: ListingFormat) => void;
}

export function FormatSelector({ value, onChange }: FormatSelectorProps): ReactNode {
  const options = LISTING_FORMATS.map((format) => ({
    value: format,
    label: t(`reports.formats.${format}`),
  }));
  return (
    <ButtonGroup
      label={t('reports.form.format')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

interface ReportWorkspaceProps {
  /**
   * Must be memoized. A new object clears the preview, so that the displayed file always matches
   * the form. Null disables Generate.
   */
  request: DocumentRequest | null;
  /** The sections of the form. */
  children: ReactNode;
}

/** A report's form with Generate. The preview opens beside it or, on a phone, as a screen. */
export function ReportWorkspace({ request, children }: ReportWorkspaceProps): ReactNode {
  const data = useData();
  const { printer } = useServices();
  const navigation = useAppNavigation();
  const { runWithProgress } = useDialogs();
  const hasPreviewPane = useHasPreviewPane();
  const [generatedRequest, setGeneratedRequest] = useState<DocumentRequest | null>(null);
  const previewedRequest = generatedRequest === request ? request : null;

  const showPreview = useAction(async () => {
    if (!request) return;
    if (hasPreviewPane) return setGeneratedRequest(request);
    const file = await runWithProgress({ title: t('reports.preview.generating') }, (options) =>
      generateReport(data, printer, request, options),
    );
    navigation.navigate('ReportPreview', { kind: 'generated', file, request });
  });

  const preview = previewedRequest ? (
    <GeneratedReportPreview request={previewedRequest} onClose={() => setGeneratedRequest(null)} />
  ) : (
    <EmptyState
      icon="reader-outline"
      title={t('reports.preview.title')}
      message={t('reports.preview.idleHint')}
    />
  );
  const isPreviewed = hasPreviewPane && previewedRequest !== null;
  return (
    <PreviewLayout preview={preview}>
      <FormScrollView>{children}</FormScrollView>
      <FooterBar>
        <Button
          label={t('reports.form.generate')}
          icon="document-text-outline"
          disabled={!request || isPreviewed}
          onPress={() => showPreview()}
          style={hasPreviewPane ? styles.sidebarButton : styles.button}
        />
      </FooterBar>
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 160 },
  sidebarButton: { width: SIDEBAR_WIDTH - 2 * SPACING.lg - 1 },
});
