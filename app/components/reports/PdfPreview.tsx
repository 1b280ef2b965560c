import { noop } from 'es-toolkit';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useServices } from '@/hooks/appContext';
import { t } from '@/i18n';
import { ErrorState, LoadingState } from '@/components/ui/QueryView';

const MAX_PAGE_WIDTH = 900;
/** On a phone in landscape, a page of the full width would show only a few lines. */
const MAX_SHORT_PAGE_WIDTH = 480;

// Memoized, because Android reloads the document on every update of the viewer's props.
export const PdfPreview = memo(function PdfPreview({ uri }: { uri: string }): ReactNode {
  const { PdfViewer } = useServices();
  const maxWidth = useSizeClass().isShort ? MAX_SHORT_PAGE_WIDTH : MAX_PAGE_WIDTH;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (status === 'failed') {
    return (
      <ErrorState
        message={t('reports.preview.viewerFailed')}
        onRetry={() => setStatus('loading')}
      />
    );
  }
  return (
    <View aria-label={t('reports.preview.title')} style={[styles.pages, { maxWidth }]}>
      <PdfViewer
        uri={uri}
        onLoad={() => setStatus('loaded')}
        onPageChange={noop}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pages: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
});
